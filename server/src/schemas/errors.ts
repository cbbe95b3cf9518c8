import { z } from "zod";

export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  code_expired: 400,
  too_many_attempts: 400,
  unauthorized: 401,
  key_required: 403,
  key_mismatch: 403,
  invalid_share_code: 403,
  not_found: 404,
  reply_pending: 404,
  cursor_behind: 409,
  share_code_revoked: 409,
  share_code_taken: 409,
  epoch_changed: 410,
  payload_too_large: 413,
  record_too_large: 413,
  media_too_large: 413,
  quota_exceeded: 413,
  rate_limited: 429,
  internal_error: 500,
  database_unavailable: 503,
  mail_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: "ErrorCode" });

export const errorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    requiresLongCode: z.literal(true).optional().meta({
      description:
        "With rate_limited: the email is past its limits and signs in with an 18-digit code",
    }),
  })
  .meta({ id: "ApiError" });
