import type { ErrorCode } from "./schemas/errors";

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number;
}

/** An error whose code and message are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
