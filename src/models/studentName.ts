import { getTextComparator } from "./collation";
import type { Student } from "./student";
import type { NameOrder } from "./teacherSettings";

export type StudentName = Pick<Student, "firstName" | "lastName">;

export function getFullName({ firstName, lastName }: StudentName): string {
  return `${firstName} ${lastName}`.trim();
}

/** A student without a last name sorts by the first name. */
export function getSortName({ firstName, lastName }: StudentName, nameOrder: NameOrder): string {
  return nameOrder === "lastName" && lastName !== "" ? lastName : firstName;
}

export function createNameComparator(language: string, nameOrder: NameOrder) {
  const compareText = getTextComparator(language);
  return (left: StudentName, right: StudentName): number =>
    compareText(getSortName(left, nameOrder), getSortName(right, nameOrder)) ||
    compareText(left.firstName, right.firstName) ||
    compareText(left.lastName, right.lastName);
}
