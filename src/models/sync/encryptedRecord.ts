import { base64 } from "@scure/base";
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

export function toBinaryRecord(record: EncryptedRecord): BinaryRecord {
  return { ...record, ciphertext: base64.decode(record.ciphertext) };
}

export function toEncryptedRecord(record: BinaryRecord): EncryptedRecord {
  return { ...record, ciphertext: base64.encode(record.ciphertext) };
}
