import { z } from "zod";
import {
  MAX_BINARY_PULL_RECORDS,
  MAX_PULL_RECORDS,
  MAX_PUSH_RECORDS,
  MAX_RECORD_BYTES,
} from "../config/limits";
import { ciphertextSchema, cursorSchema, idSchema, timestampSchema } from "./common";

const recordSchema = z
  .object({
    id: idSchema,
    updatedAt: timestampSchema,
    ciphertext: ciphertextSchema.meta({ description: `At most ${MAX_RECORD_BYTES} bytes decoded` }),
  })
  .meta({ id: "SyncRecord" });

export type SyncRecord = z.infer<typeof recordSchema>;

export const pullQuerySchema = z.object({
  since: cursorSchema.optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PULL_RECORDS)
    .optional()
    .meta({
      description: `Records a page. By default ${MAX_PULL_RECORDS} in JSON and ${MAX_BINARY_PULL_RECORDS} in binary`,
    }),
});

export const pullResponseSchema = z
  .object({
    records: z.array(recordSchema),
    cursor: cursorSchema,
    hasMore: z.boolean(),
    totalCount: z.int().meta({ description: "All records of the account, for download progress" }),
  })
  .meta({ id: "PullResponse" });

export type PullResponse = z.infer<typeof pullResponseSchema>;

export const BINARY_MEDIA_TYPE = "application/octet-stream";

export const binaryPullResponseSchema = z.string().meta({
  format: "binary",
  description:
    `Sent if Accept prefers ${BINARY_MEDIA_TYPE}; errors stay JSON. Integers are big-endian. ` +
    "The body is the total byte length of the records (uint32), the records, and the UTF-8 JSON " +
    "of a PullResponse without records. A record is its id (16 bytes), its updatedAt (uint64), " +
    "the byte length of its ciphertext (uint32) and the ciphertext.",
});

export const pushRequestSchema = z
  .object({
    pushId: idSchema,
    cursor: cursorSchema,
    records: z
      .array(recordSchema)
      .refine(
        (records) => new Set(records.map((record) => record.id)).size === records.length,
        "Expected each id at most once",
      )
      .meta({ description: `At most ${MAX_PUSH_RECORDS} records, each id at most once` }),
  })
  .meta({ id: "PushRequest" });

export const pushResponseSchema = z
  .object({
    cursor: cursorSchema,
    staleIds: z.array(idSchema).meta({ description: "Records not newer than the stored version" }),
  })
  .meta({ id: "PushResponse" });

export type PushResponse = z.infer<typeof pushResponseSchema>;
