import { concatBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import { z } from "zod";

import type { Cipher } from "../../interfaces/Cipher";
import type { EncryptedRecord } from "../../models/sync/encryptedRecord";
import type { RecordVersion } from "../../models/recordVersion";
import {
  assertFormatVersion,
  buildAdditionalData,
  DecryptionError,
  FORMAT_VERSION,
} from "./ciphertextFormat";

const plaintextSchema = z.object({
  type: z.string(),
  isDeleted: z.boolean(),
  data: z.looseObject({}),
});

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export async function encryptRecord(
  cipher: Cipher,
  { id, updatedAt, type, isDeleted, data }: RecordVersion,
): Promise<EncryptedRecord> {
  const plaintext = textEncoder.encode(JSON.stringify({ type, isDeleted, data }));
  const bytes = await cipher.encrypt(plaintext, buildAdditionalData("record", id, updatedAt));
  const ciphertext = base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), bytes));
  return { id, updatedAt, ciphertext };
}

/** Rejects with `DecryptionError` if the key, `id`, `updatedAt` or `ciphertext` does not match. */
export async function decryptRecord(
  cipher: Cipher,
  { id, updatedAt, ciphertext }: EncryptedRecord,
): Promise<RecordVersion> {
  const bytes = base64.decode(ciphertext);
  assertFormatVersion(bytes[0]);
  const plaintext = await cipher
    .decrypt(bytes.slice(1), buildAdditionalData("record", id, updatedAt))
    .catch((cause: unknown) => {
      throw new DecryptionError(`Record failed authentication (id=${id})`, { cause });
    });
  return { id, updatedAt, ...plaintextSchema.parse(JSON.parse(textDecoder.decode(plaintext))) };
}
