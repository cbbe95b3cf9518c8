import { z } from "zod";

import { emailSchema, idSchema, requiredTextSchema, textSchema } from "./fields";
import { createId } from "./ids";

export const CONTACT_ROLES = ["teacher", "tutor", "pianist"] as const;
export type ContactRole = (typeof CONTACT_ROLES)[number];

export const contactSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  role: z.enum(CONTACT_ROLES),
  email: emailSchema,
  phone: textSchema,
  /** Includes students of archived courses. */
  studentIds: z.array(idSchema),
});
export type Contact = z.infer<typeof contactSchema>;

export function buildContact(fields: Partial<Contact> = {}): Contact {
  return {
    id: createId(),
    name: "",
    role: "teacher",
    email: "",
    phone: "",
    studentIds: [],
    ...fields,
  };
}
