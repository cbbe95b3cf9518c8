import { concatBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import { isPlainObject } from "es-toolkit";
import { z } from "zod";

import type { Cipher } from "../../interfaces/Cipher";
import type { BinaryRecord, EncryptedRecord } from "../../models/sync/encryptedRecord";
import type { RecordData } from "../../models/recordChange";
import type { RecordVersion } from "../../models/recordVersion";
import {
  assertFormatVersion,
  buildAdditionalData,
  DecryptionError,
  FORMAT_VERSION,
  formatAdditionalData,
} from "./ciphertextFormat";

const plaintextSchema = z.object({
  type: z.string(),
  isDeleted: z.boolean(),
  data: z.custom<RecordData>(isPlainObject),
});

const textEncoder = new TextEncoder();

export async function encryptRecord(
  cipher: Cipher,
  { id, updatedAt, type, isDeleted, data }: RecordVersion,
): Promise<EncryptedRecord> {
  const plaintext = textEncoder.encode(JSON.stringify({ type, isDeleted, data }));
  const bytes = await cipher.encrypt(plaintext, buildAdditionalData("record", id, updatedAt));
  const ciphertext = base64.encode(concatBytes(Uint8Array.of(FORMAT_VERSION), bytes));
  return { id, updatedAt, ciphertext };
}

/**
 * Resolves to a version or an error for each record. The error is a `DecryptionError` if the key,
 * `id`, `updatedAt` or `ciphertext` does not match.
 */
export async function decryptRecords(
  cipher: Cipher,
  records: BinaryRecord[],
): Promise<(RecordVersion | Error)[]> {
  const plaintexts = await cipher.decryptTexts(
    records.map(({ id, updatedAt, ciphertext }) => ({
      ciphertext: ciphertext.subarray(1),
      additionalData: formatAdditionalData("record", id, updatedAt),
    })),
  );
  return records.map((record, index) => {
    try {
      return parsePlaintext(record, plaintexts[index] ?? null);
    } catch (error) {
      return error as Error;
    }
  });
}

function parsePlaintext(
  { id, updatedAt, ciphertext }: BinaryRecord,
  plaintext: string | null,
): RecordVersion {
  assertFormatVersion(ciphertext[0]);
  if (plaintext === null) throw new DecryptionError(`Record failed authentication (id=${id})`);
  return { id, updatedAt, ...plaintextSchema.parse(JSON.parse(plaintext)) };
}
