import { z } from "zod";

import { dateSchema, emailSchema, idSchema, requiredTextSchema, textSchema } from "./fields";
import { createId } from "./ids";
import { slotSchema } from "./slot";

export const guardianSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  relation: textSchema,
  phone: textSchema,
  email: emailSchema,
});
export type Guardian = z.infer<typeof guardianSchema>;

export const studentSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  /** The same in every course that the student is copied into. */
  personId: idSchema,
  firstName: requiredTextSchema,
  lastName: textSchema,
  birthDate: dateSchema.nullable(),
  instrument: textSchema,
  level: textSchema,
  email: emailSchema,
  phone: textSchema,
  guardians: z.array(guardianSchema),
  /** Private: never part of a report, a shared message, a calendar event or a notification. */
  notes: textSchema,
  classSlots: z.array(slotSchema),
  /** The first date without classes. */
  withdrawnAt: dateSchema.nullable(),
  archived: z.boolean(),
});
export type Student = z.infer<typeof studentSchema>;

export function buildStudent(fields: Pick<Student, "courseId"> & Partial<Student>): Student {
  return {
    id: createId(),
    personId: createId(),
    firstName: "",
    lastName: "",
    birthDate: null,
    instrument: "",
    level: "",
    email: "",
    phone: "",
    guardians: [],
    notes: "",
    classSlots: [],
    withdrawnAt: null,
    archived: false,
    ...fields,
  };
}

export function isEnrolledOn(student: Student, date: string): boolean {
  return student.withdrawnAt === null || date < student.withdrawnAt;
}

/** `memberIds` holds the members of all groups. A student in no group counts even without a slot. */
export function isTaughtIndividually(student: Student, memberIds: Set<string>): boolean {
  return student.classSlots.length > 0 || !memberIds.has(student.id);
}
