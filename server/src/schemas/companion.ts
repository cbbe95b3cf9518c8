import { z } from "zod";
import { MAX_TEXT_LENGTH } from "../config/limits";

const MINUTES_PER_DAY = 24 * 60;

/** Case-insensitive, because Foundation prints UUIDs in upper case. */
const itemIdSchema = z.guid().toLowerCase();

const textSchema = z.string().trim().max(MAX_TEXT_LENGTH);

const practicePayloadSchema = z
  .object({
    date: z.iso.date(),
    minutes: z.int().min(1).max(MINUTES_PER_DAY),
    pieceTitle: z.string().trim().max(200).optional(),
    text: textSchema.optional(),
  })
  .meta({ id: "PracticePayload" });

const questionPayloadSchema = z
  .object({
    ...practicePayloadSchema.shape,
    minutes: z.int().min(0).max(MINUTES_PER_DAY).optional(),
    text: textSchema.min(1),
  })
  .meta({ id: "QuestionPayload" });

export const companionItemSchema = z
  .discriminatedUnion("kind", [
    z.object({
      id: itemIdSchema,
      kind: z.enum(["study", "rehearsal"]),
      payload: practicePayloadSchema,
    }),
    z.object({ id: itemIdSchema, kind: z.literal("question"), payload: questionPayloadSchema }),
  ])
  .meta({ id: "CompanionItem" });

export type CompanionItem = z.infer<typeof companionItemSchema>;

export const companionItemParamsSchema = z.object({ id: itemIdSchema });

export const companionReplySchema = z.object({ text: z.string() }).meta({ id: "CompanionReply" });
