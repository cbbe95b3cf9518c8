import { z } from "zod";

import { dateSchema, idSchema, textSchema, timestampSchema } from "./fields";

export const SHARED_ITEM_KINDS = ["study", "question", "rehearsal"] as const;
export type SharedItemKind = (typeof SHARED_ITEM_KINDS)[number];

/** A study session, question or rehearsal sent by a companion app. */
export const sharedItemSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  studentId: idSchema,
  /** The code that the item was sent with, whose key encrypts the reply. */
  shareCodeId: idSchema.optional(),
  kind: z.enum(SHARED_ITEM_KINDS),
  receivedAt: timestampSchema,
  payload: z.object({
    date: dateSchema,
    minutes: z.int().nonnegative(),
    pieceTitle: textSchema,
    text: textSchema,
  }),
  reply: textSchema,
  read: z.boolean(),
});
export type SharedItem = z.infer<typeof sharedItemSchema>;

/** Keeps an encrypted reply under the server's size limit in any script. */
export const MAX_REPLY_LENGTH = 4_000;

/** `rejected`: the server no longer has the question. */
export type ReplyStatus = "pending" | "sent" | "rejected";
