import { z } from "zod";

import { gradeSchema, idSchema, textSchema } from "./fields";
import { deriveId } from "./ids";

/** The teacher's final grade for a term: in one group, or in individual classes if `groupId` is null. */
export const termGradeSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  studentId: idSchema,
  termId: idSchema,
  groupId: idSchema.nullable(),
  grade: gradeSchema,
  comment: textSchema,
});
export type TermGrade = z.infer<typeof termGradeSchema>;

/** Deriving an id costs a SHA-1, so a list of blank term grades has none. */
export type TermGradeFields = Omit<TermGrade, "id">;

type TermGradeKey = Pick<TermGrade, "courseId" | "studentId" | "termId" | "groupId">;

export function buildTermGradeFields(key: TermGradeKey): TermGradeFields {
  return { ...key, grade: null, comment: "" };
}

export function buildTermGrade(key: TermGradeKey): TermGrade {
  const id = deriveId("termGrade", key.studentId, key.termId, key.groupId ?? "");
  return { ...buildTermGradeFields(key), id };
}
