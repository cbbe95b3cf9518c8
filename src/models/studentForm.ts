import { z } from "zod";

import { getToday } from "./dates";
import { dateSchema } from "./fields";
import { createId } from "./ids";
import { normalizeSearchText } from "./search";
import { type Guardian, type Student, studentSchema } from "./student";
import { getFullName } from "./studentName";
import { ValidationMessage } from "./validationMessage";

/** Stricter than the stored record, which must stay valid on a device whose clock is behind. */
export const studentFormSchema = z.object({
  ...studentSchema.shape,
  birthDate: dateSchema
    .refine((date) => date <= getToday(), ValidationMessage.futureDate)
    .nullable(),
});

export function buildGuardian(): Guardian {
  return { id: createId(), name: "", relation: "", phone: "", email: "" };
}

type StudentIdentity = Pick<Student, "id" | "firstName" | "lastName" | "birthDate">;

/** Finds another student with the same name whose birth date is the same or cannot be compared. */
export function findLikelyDuplicate(
  candidate: StudentIdentity,
  students: Student[],
): Student | undefined {
  const name = normalizeName(candidate);
  return students.find(
    (student) =>
      student.id !== candidate.id &&
      (!student.birthDate || !candidate.birthDate || student.birthDate === candidate.birthDate) &&
      normalizeName(student) === name,
  );
}

function normalizeName(student: StudentIdentity): string {
  return normalizeSearchText(getFullName(student)).replace(/\s+/g, " ");
}
