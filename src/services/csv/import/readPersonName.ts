import { MAX_TEXT_LENGTH } from "../../../models/fields";
import { normalizeSearchText } from "../../../models/search";
import type { StudentName } from "../../../models/studentName";
import { InvalidRowError } from "./importErrors";
import type { ImportSettings } from "./importSettings";
import type { RowReader } from "./RowReader";
import { splitFullName } from "./splitFullName";

function listWords(name: string): string[] {
  return name.split(/[\s,]+/).filter(Boolean);
}

/** The words of `name` less one occurrence of each word of `otherName`, ignoring case and accents. */
function subtractWords(name: string, otherName: string): string[] {
  const words = listWords(name);
  for (const otherWord of listWords(normalizeSearchText(otherName))) {
    const index = words.findIndex((word) => normalizeSearchText(word) === otherWord);
    if (index >= 0) words.splice(index, 1);
  }
  return words;
}

/** A full name beside a first-name or last-name column supplies the other part. */
export function readStudentName(
  row: RowReader,
  { nameOrder, language }: ImportSettings,
): StudentName {
  const fullName = row.readName("fullName");
  const firstName = row.readName("firstName");
  const lastName = row.readName("lastName");
  const splitName = () => splitFullName(fullName, nameOrder, language);

  let name = { firstName, lastName };
  if (fullName && !firstName && !lastName) {
    name = splitName();
  } else if (fullName && !firstName) {
    name.firstName = subtractWords(fullName, lastName).join(" ") || fullName;
  } else if (fullName && !lastName) {
    const words = subtractWords(fullName, firstName);
    // Beside a nickname, the full name has a first name of its own.
    const hasOtherFirstName = words.length > 1 && words.length === listWords(fullName).length;
    name.lastName = hasOtherFirstName ? splitName().lastName : words.join(" ");
  }

  if (!name.firstName) throw new InvalidRowError("missingName");
  return name;
}

/** The name of a contact, or of the guardian whose targets end in `suffix`. */
export function readFullName(row: RowReader, suffix: "" | `/${number}` = ""): string {
  const fullName = row.readName(`fullName${suffix}`);
  if (!fullName) return row.readName(`firstName${suffix}`, `lastName${suffix}`);
  // Beside a last-name column, a heading such as "Mother" can hold only the first name.
  const name = [fullName, ...subtractWords(row.readName(`lastName${suffix}`), fullName)].join(" ");
  if (name.length > MAX_TEXT_LENGTH) throw new InvalidRowError("textTooLong");
  return name;
}
