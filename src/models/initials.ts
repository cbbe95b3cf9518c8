import type { StudentName } from "./studentName";

/** A last name's particles are skipped: "Ana de la Vega" gives "AV". */
export function getInitials({ firstName, lastName }: StudentName): string {
  const capitalizedWord = lastName.split(/\s+/).find((word) => /^\p{Lu}/u.test(word));
  return getFirstLetter(firstName) + getFirstLetter(capitalizedWord ?? lastName);
}

/** For a name that is stored as one text, such as a contact's. */
export function getNameInitials(name: string): string {
  const [firstName = "", ...otherWords] = name.trim().split(/\s+/);
  return getInitials({ firstName, lastName: otherWords.join(" ") });
}

function getFirstLetter(text: string): string {
  return /[\p{L}\p{N}]\p{M}*/u.exec(text)?.[0].toUpperCase() ?? "";
}
