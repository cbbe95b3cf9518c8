import { partition } from "es-toolkit";

import type { Language } from "../../../models/deviceSettings";
import type { StudentName } from "../../../models/studentName";
import type { NameOrder } from "../../../models/teacherSettings";

const PARTICLE = /^(d[aeiou]|d[ao]s|de[lnrs]|dell[ao]|dalla|l[aeo]|l[ao]s|v[ao]n|zu|ter?|ten|y)$/i;
const COMMA_BEFORE_FIRST_NAME = /,(?!\s*(jr|sr|ii|iii)\b)/i;
const MIN_CAPITALIZED_NAME_LENGTH = 2;

function isUpperCase(word: string): boolean {
  return word === word.toUpperCase() && word !== word.toLowerCase();
}

/** "LE GOFF Anne": initials such as "J." do not count as capitals. */
function splitByCapitals(words: string[]): StudentName | null {
  const [lastWords, firstWords] = partition(
    words,
    (word, index) =>
      (isUpperCase(word) && word.length >= MIN_CAPITALIZED_NAME_LENGTH && !word.includes(".")) ||
      (PARTICLE.test(word) && isUpperCase(words[index + 1] ?? "")),
  );
  if (lastWords.length === 0 || firstWords.length === 0) return null;
  return { firstName: firstWords.join(" "), lastName: lastWords.join(" ") };
}

/** Attaches each particle to the word after it: ["Jan", "van der Berg"]. */
function groupParticles(words: string[]): string[] {
  const parts: string[] = [];
  words.forEach((word, index) => {
    const followsParticle = PARTICLE.test(words[index - 1] ?? "");
    parts.push(followsParticle ? `${parts.pop()} ${word}` : word);
  });
  return parts;
}

/** Returns the name if a comma or capitals mark the last name, otherwise null. */
export function splitMarkedName(fullName: string): StudentName | null {
  const commaIndex = fullName.search(COMMA_BEFORE_FIRST_NAME);
  if (commaIndex < 0) return splitByCapitals(fullName.split(/\s+/));
  return {
    firstName: fullName.slice(commaIndex + 1).trim(),
    lastName: fullName.slice(0, commaIndex).trim(),
  };
}

/** `nameOrder` names the part that comes first where nothing marks the last name. */
export function splitFullName(
  fullName: string,
  nameOrder: NameOrder,
  language: Language,
): StudentName {
  const markedName = splitMarkedName(fullName);
  if (markedName) return markedName;

  const parts = groupParticles(fullName.split(/\s+/));
  const lastNamePartCount = Math.min(language === "es" ? 2 : 1, parts.length - 1);
  const lastNameIndex = nameOrder === "lastName" ? 0 : parts.length - lastNamePartCount;
  const lastNameParts = parts.splice(lastNameIndex, lastNamePartCount);
  return { firstName: parts.join(" "), lastName: lastNameParts.join(" ") };
}
