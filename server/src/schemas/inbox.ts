import { z } from "zod";
import { MAX_REPLY_BYTES } from "../config/limits";
import { ciphertextSchema, cursorSchema, idSchema, timestampSchema } from "./common";

const shareCodeHashSchema = z
  .string()
  .regex(/^[0-9a-f]{64}$/, "Expected a SHA-256 in lower-case hex")
  .meta({ description: "SHA-256 of the canonical share code, in lower-case hex" });

export const shareCodeParamsSchema = z.object({ code: shareCodeHashSchema });

export const shareCodeRequestSchema = shareCodeParamsSchema.meta({ id: "ShareCodeRequest" });

const shareCodeSummarySchema = z
  .object({ code: shareCodeHashSchema, isRevoked: z.boolean() })
  .meta({ id: "ShareCodeSummary" });

export type ShareCodeSummary = z.infer<typeof shareCodeSummarySchema>;

export const shareCodeListSchema = z
  .object({ shareCodes: z.array(shareCodeSummarySchema) })
  .meta({ id: "ShareCodeList" });

export const inboxQuerySchema = z.object({ since: cursorSchema.optional() });

const inboxItemSchema = z
  .object({
    id: idSchema.meta({ description: "UUIDv5 of shareCodeHash and the companion's item id" }),
    shareCodeHash: shareCodeHashSchema,
    receivedAt: timestampSchema,
    ciphertext: ciphertextSchema,
    hasReply: z.boolean(),
  })
  .meta({ id: "InboxItem" });

export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxResponseSchema = z
  .object({ items: z.array(inboxItemSchema), cursor: cursorSchema, hasMore: z.boolean() })
  .meta({ id: "InboxResponse" });

export type InboxResponse = z.infer<typeof inboxResponseSchema>;

export const replyRequestSchema = z
  .object({
    ciphertext: ciphertextSchema.meta({ description: `At most ${MAX_REPLY_BYTES} bytes decoded` }),
  })
  .meta({ id: "ReplyRequest" });
