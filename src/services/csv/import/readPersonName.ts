import type { StudentName } from "../../../models/studentName";
import { InvalidRowError } from "./importErrors";
import type { ImportSettings } from "./importSettings";
import type { RowReader } from "./RowReader";
import { splitFullName } from "./splitFullName";

/** Returns `fullName` without the words of `namePart`, or null if it does not contain them. */
function removeNamePart(fullName: string, namePart: string): string | null {
  const listWords = (name: string) => name.split(/[\s,]+/).filter(Boolean);
  const words = listWords(fullName);
  for (const partWord of listWords(namePart)) {
    const index = words.findIndex((word) => word.toLowerCase() === partWord.toLowerCase());
    if (index < 0) return null;
    words.splice(index, 1);
  }
  return words.join(" ");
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
  if (fullName && !firstName && !lastName) name = splitName();
  else if (fullName && !firstName) name.firstName = removeNamePart(fullName, lastName) ?? fullName;
  else if (fullName && !lastName)
    name.lastName = removeNamePart(fullName, firstName) ?? splitName().lastName;

  if (!name.firstName) throw new InvalidRowError("missingName");
  return name;
}

/** The name of a contact, or of the guardian whose targets end in `suffix`. */
export function readFullName(row: RowReader, suffix: "" | `/${number}` = ""): string {
  const fullName = row.readName(`fullName${suffix}`);
  if (!fullName) return row.readName(`firstName${suffix}`, `lastName${suffix}`);
  // Beside a last-name column, a heading such as "Mother" can hold only the first name.
  const hasLastName = removeNamePart(fullName, row.readName(`lastName${suffix}`)) !== null;
  return hasLastName ? fullName : row.readName(`fullName${suffix}`, `lastName${suffix}`);
}
