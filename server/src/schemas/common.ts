import { z } from "zod";

/** Lower case only: ids are authenticated data, and PostgreSQL returns UUIDs in lower case. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lower-case UUID")
  .meta({ format: "uuid" });

export const timestampSchema = z.int().min(0).meta({ description: "Epoch milliseconds" });

/** Several times faster than `z.base64()`, and a push validates megabytes of base64. */
function isBase64(text: string): boolean {
  try {
    // atob accepts missing padding, and skips whitespace, which shortens its result.
    return text.length % 4 === 0 && atob(text).length === Buffer.byteLength(text, "base64");
  } catch {
    return false;
  }
}

export const ciphertextSchema = z
  .string()
  .min(1)
  .refine(isBase64, "Expected base64")
  .meta({ contentEncoding: "base64" });

export const cursorSchema = z.string().max(100).meta({ description: "Opaque" });

export const idParamsSchema = z.object({ id: idSchema });

export const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });
