import { z } from "zod";

/** A record as the server stores it. `ciphertext` is base64. */
export const encryptedRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.int(),
  ciphertext: z.string(),
});
export type EncryptedRecord = z.infer<typeof encryptedRecordSchema>;
