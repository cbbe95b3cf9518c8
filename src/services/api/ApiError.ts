import { z } from "zod";

import type { components } from "./generated/schema";

export type ApiErrorCode = components["schemas"]["ErrorCode"];

const errorBodySchema = z.object({ code: z.string(), requiresLongCode: z.boolean().optional() });

/** A request that the server refused, or that got no response. */
export class ApiError extends Error {
  override name = "ApiError";
  /** Null when the response came from a proxy or did not arrive. */
  readonly code: ApiErrorCode | null;
  /** The email is past its sign-in limits, which do not apply to a long code. */
  readonly requiresLongCode: boolean;

  constructor(
    /** Null after a network failure or a timeout. */
    readonly status: number | null,
    body?: unknown,
    readonly retryAfterMs: number | null = null,
  ) {
    const { code = null, requiresLongCode = false } = errorBodySchema.safeParse(body).data ?? {};
    super(`API request failed (status=${status}, code=${code})`);
    this.code = code as ApiErrorCode | null;
    this.requiresLongCode = requiresLongCode;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function hasErrorStatus(error: unknown, status: number | null): boolean {
  return error instanceof ApiError && error.status === status;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
export function parseRetryAfter(header: unknown): number | null {
  if (typeof header !== "string") return null;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? null : Math.max(0, delayMs);
}
