import { z } from "zod";

/** Lower case only: ids are authenticated data, and PostgreSQL returns UUIDs in lower case. */
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "Expected a lower-case UUID")
  .meta({ format: "uuid" });

export const timestampSchema = z.int().min(0).meta({ description: "Epoch milliseconds" });

/** A round trip takes half the time of `z.base64()`, and a push validates megabytes of base64. */
export const ciphertextSchema = z
  .string()
  .min(1)
  .refine((text) => Buffer.from(text, "base64").toString("base64") === text, "Expected base64")
  .meta({ contentEncoding: "base64" });

export const cursorSchema = z.string().max(100).meta({ description: "Opaque" });

export const idParamsSchema = z.object({ id: idSchema });

export const healthSchema = z.object({ status: z.literal("ok") }).meta({ id: "Health" });
