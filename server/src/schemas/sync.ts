import { z } from "zod";
import { MAX_PULL_RECORDS, MAX_PUSH_RECORDS, MAX_RECORD_BYTES } from "../config/limits";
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
  limit: z.coerce.number().int().min(1).max(MAX_PULL_RECORDS).default(MAX_PULL_RECORDS),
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
