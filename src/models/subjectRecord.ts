import { z } from "zod";

import { dateSchema, gradeSchema, idSchema, requiredTextSchema, textSchema } from "./fields";
import { slotSchema } from "./slot";
import { ValidationMessage } from "./validationMessage";

export const assessmentSchema = z.object({
  id: idSchema,
  date: dateSchema.nullable(),
  grade: gradeSchema,
  absences: z.int(ValidationMessage.wholeNumber).nonnegative(ValidationMessage.wholeNumber),
  comment: textSchema,
});
export type Assessment = z.infer<typeof assessmentSchema>;

/** A subject that a student takes at the school, usually with another teacher. */
export const subjectRecordSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  studentId: idSchema,
  subject: requiredTextSchema,
  teacherContactId: idSchema.nullable(),
  slots: z.array(slotSchema),
  assessments: z.array(assessmentSchema),
});
export type SubjectRecord = z.infer<typeof subjectRecordSchema>;
