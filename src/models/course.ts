import { z } from "zod";

import { type DateRange, isDateInRange } from "./dates";
import { dateSchema, idSchema, requiredTextSchema } from "./fields";
import { ValidationMessage } from "./validationMessage";

export const GRADE_SCALES = [10, 100] as const;
export type GradeScale = (typeof GRADE_SCALES)[number];

const namedRangeSchema = z
  .object({ id: idSchema, name: requiredTextSchema, startDate: dateSchema, endDate: dateSchema })
  .refine((range: DateRange) => range.startDate <= range.endDate, {
    path: ["endDate"],
    error: ValidationMessage.dateRange,
  });

/** A term or a holiday. */
export const periodSchema = namedRangeSchema;
export type Period = z.infer<typeof periodSchema>;

export const courseSchema = namedRangeSchema.safeExtend({
  archived: z.boolean(),
  gradeScale: z.literal(GRADE_SCALES),
  terms: z.array(periodSchema),
  holidays: z.array(periodSchema),
});
export type Course = z.infer<typeof courseSchema>;

export function findHoliday(course: Course, date: string): Period | undefined {
  return course.holidays.find((holiday) => isDateInRange(date, holiday));
}
