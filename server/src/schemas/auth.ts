import { z } from "zod";
import { idSchema, timestampSchema } from "./common";

const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

const languageSchema = z.enum(["en", "es", "fr", "de", "it"]).meta({ id: "Language" });

export type Language = z.infer<typeof languageSchema>;

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema })
  .meta({ id: "CodeRequest" });

export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z.string().regex(/^(\d{6}|\d{18})$/, "Expected 6 or 18 digits"),
    deviceName: z
      .string()
      .max(100)
      .refine((name) => !/\p{Cc}/u.test(name), "Expected no control characters")
      .optional()
      .meta({ description: "Shown in the list of sessions; stored unencrypted" }),
  })
  .meta({ id: "VerifyRequest" });

export const verifyResponseSchema = z
  .object({
    token: z.string(),
    hasKey: z.boolean().meta({ description: "Whether the account has a registered keyVerifier" }),
    accountId: idSchema,
    sessionId: idSchema,
    deletionScheduledAt: timestampSchema.nullable(),
  })
  .meta({ id: "VerifyResponse" });

export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
