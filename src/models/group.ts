import { z } from "zod";

import { idSchema, requiredTextSchema, textSchema } from "./fields";
import { createId } from "./ids";
import { slotSchema } from "./slot";

export const groupSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  name: requiredTextSchema,
  subject: textSchema,
  level: textSchema,
  slots: z.array(slotSchema),
  studentIds: z.array(idSchema),
  archived: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

export function buildGroup(fields: Pick<Group, "courseId"> & Partial<Group>): Group {
  return {
    id: createId(),
    name: "",
    subject: "",
    level: "",
    slots: [],
    studentIds: [],
    archived: false,
    ...fields,
  };
}
