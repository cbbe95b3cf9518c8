import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

export const keyRequestSchema = z
  .object({
    keyVerifier: z.string().regex(/^[A-Za-z0-9+/]{43}=$/, "Expected 32 bytes in base64"),
  })
  .meta({ id: "KeyRequest" });

export const deletionScheduleSchema = z
  .object({ deletionScheduledAt: timestampSchema })
  .meta({ id: "DeletionSchedule" });

const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: timestampSchema,
    lastSeenAt: timestampSchema,
    isCurrent: z.boolean(),
    hasKey: z.boolean().meta({ description: "Whether the session has presented the keyVerifier" }),
  })
  .meta({ id: "Session" });

export type SessionSummary = z.infer<typeof sessionSchema>;

export const sessionListSchema = z
  .object({ sessions: z.array(sessionSchema) })
  .meta({ id: "SessionList" });
