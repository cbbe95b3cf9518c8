import express, { type RequestHandler } from "express";
import type { z } from "zod";
import { ApiError } from "../ApiError";

const MAX_REPORTED_ISSUES = 5;

/** Replaces the parser's errors, whose messages quote the body. */
export function parseJsonBody(maxBytes: number): RequestHandler {
  const parseJson = express.json({ limit: maxBytes, inflate: false });
  return (request, response, next) => {
    parseJson(request, response, (error?: unknown) => {
      if (!error) return next();
      const isTooLarge = (error as { status?: number }).status === 413;
      next(
        isTooLarge
          ? new ApiError("payload_too_large", `The body exceeds ${maxBytes} bytes`)
          : new ApiError("invalid_request", "The body is not uncompressed UTF-8 JSON"),
      );
    });
  };
}

export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => `${path.join(".") || "body"}: ${message}`);
  throw new ApiError("invalid_request", problems.join("; "));
}
