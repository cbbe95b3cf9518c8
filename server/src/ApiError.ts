import type { ErrorCode } from "./schemas/errors";

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
  requiresLongCode?: true;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;
  readonly requiresLongCode?: true;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.requiresLongCode = options.requiresLongCode;
  }
}
