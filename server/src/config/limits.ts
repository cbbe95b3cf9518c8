export const KIB = 1024;
export const MIB = 1024 * KIB;
export const MINUTE_SECONDS = 60;
export const HOUR_SECONDS = 60 * MINUTE_SECONDS;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

export const MAX_RECORD_BYTES = 256 * KIB;
export const MAX_PUSH_RECORDS = 1000;
export const MAX_PUSH_BODY_BYTES = 8 * MIB;
export const MAX_JSON_BODY_BYTES = 64 * KIB;
export const MAX_PULL_RECORDS = 1000;
export const MAX_BINARY_PULL_RECORDS = 2000;
export const MAX_PULL_BYTES = 4 * MIB;
export const MAX_INBOX_PAGE_ITEMS = 200;
export const MAX_TEXT_LENGTH = 4000;
export const MAX_REPLY_BYTES = 32 * KIB;

export const MEDIA_CHUNK_BYTES = MIB;
/** A 50 MiB file plus the version bytes, nonces and tags of its encrypted chunks. */
export const MAX_MEDIA_BYTES = 50 * MIB + 64 * KIB;

export const SIGN_IN_CODE_DIGITS = 6;
/** About 60 bits, which need no limit on attempts per email. */
export const LONG_SIGN_IN_CODE_DIGITS = 18;
export const SIGN_IN_CODE_TTL_SECONDS = 10 * MINUTE_SECONDS;
export const MAX_SIGN_IN_ATTEMPTS = 5;
export const ACCOUNT_DELETION_DELAY_SECONDS = 7 * DAY_SECONDS;
export const SESSION_IDLE_TTL_SECONDS = 180 * DAY_SECONDS;
export const PUSH_RECEIPT_TTL_SECONDS = 180 * DAY_SECONDS;
export const MAX_REQUEST_SECONDS = HOUR_SECONDS;

export const DEFAULT_STORAGE_QUOTA_BYTES = 2048 * MIB;
/** Charged per stored row, so that many tiny rows cannot bypass the quota. */
export const ROW_OVERHEAD_BYTES = 200;

export interface RateLimit {
  maxRequests: number;
  windowSeconds: number;
}

export const DEFAULT_RATE_LIMITS = {
  /** Past this limit or `guessesPerEmail`, an email signs in with a long code. */
  codeRequestsPerEmail: { maxRequests: 5, windowSeconds: HOUR_SECONDS },
  /** Spans all codes of an email, so requesting a new code does not reset it. */
  guessesPerEmail: { maxRequests: 20, windowSeconds: DAY_SECONDS },
  signInRequestsPerAddress: { maxRequests: 120, windowSeconds: HOUR_SECONDS },
  requestsPerAccount: { maxRequests: 1200, windowSeconds: MINUTE_SECONDS },
  companionRequestsPerAddress: { maxRequests: 300, windowSeconds: MINUTE_SECONDS },
  itemsPerShareCode: { maxRequests: 60, windowSeconds: HOUR_SECONDS },
  replyReadsPerShareCode: { maxRequests: 600, windowSeconds: HOUR_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;
export type RateLimits = Record<RateLimitName, RateLimit>;
