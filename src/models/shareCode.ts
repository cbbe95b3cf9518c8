import { z } from "zod";

import { idSchema, timestampSchema } from "./fields";

/**
 * Belongs to a person rather than to one course's student, so it keeps working after a course
 * change. A revoked code stays, because it still decrypts the items sent with it.
 */
export const shareCodeSchema = z.object({
  id: idSchema,
  personId: idSchema,
  code: z.string().regex(/^[0-9A-HJKMNP-TV-Z]{16}$/),
  createdAt: timestampSchema,
  revokedAt: timestampSchema.nullable(),
});
export type ShareCode = z.infer<typeof shareCodeSchema>;
