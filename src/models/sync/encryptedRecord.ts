import { base64 } from "@scure/base";
import { attempt } from "es-toolkit";
import { z } from "zod";

/** A record as the server stores it. `ciphertext` is base64. */
export const encryptedRecordSchema = z.object({
  id: z.string(),
  updatedAt: z.int(),
  ciphertext: z.string(),
});
export type EncryptedRecord = z.infer<typeof encryptedRecordSchema>;

export interface BinaryRecord extends Omit<EncryptedRecord, "ciphertext"> {
  ciphertext: Uint8Array;
}

/** Invalid base64 becomes an empty ciphertext, so that only this record fails to decrypt. */
export function toBinaryRecord(record: EncryptedRecord): BinaryRecord {
  const [, ciphertext] = attempt(() => base64.decode(record.ciphertext));
  return { ...record, ciphertext: ciphertext ?? new Uint8Array() };
}

export function toBase64Record(record: BinaryRecord): EncryptedRecord {
  return { ...record, ciphertext: base64.encode(record.ciphertext) };
}
