import { z } from "zod";

import { dateSchema, idSchema } from "./fields";
import { deriveId } from "./ids";
import { getReferencedId, hasOneTarget } from "./target";
import { ValidationMessage } from "./validationMessage";

export const ASSIGNMENT_STATUSES = ["learning", "ready", "performed", "dropped"] as const;
export type AssignmentStatus = (typeof ASSIGNMENT_STATUSES)[number];

/** A piece that a student or group works on. */
export const assignmentSchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    pieceId: idSchema,
    studentId: idSchema.nullable(),
    groupId: idSchema.nullable(),
    startedAt: dateSchema,
    status: z.enum(ASSIGNMENT_STATUSES),
  })
  .refine(hasOneTarget, { path: ["studentId"], error: ValidationMessage.target });
export type Assignment = z.infer<typeof assignmentSchema>;

export function buildAssignment(fields: Omit<Assignment, "id">): Assignment {
  return { ...fields, id: deriveId("assignment", fields.pieceId, getReferencedId(fields)) };
}
