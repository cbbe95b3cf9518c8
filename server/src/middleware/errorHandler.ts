import type { ErrorRequestHandler, RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { isDatabaseUnavailable } from "../database/errors";
import { ERROR_STATUSES } from "../schemas/errors";

const UNAVAILABLE_RETRY_SECONDS = 5;

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) {
    return new ApiError("invalid_request", "The path has invalid percent-encoding");
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError("database_unavailable", "The database is unavailable");
  }
  return new ApiError("internal_error", "Unexpected server error");
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new ApiError("not_found", "No route matches this method and path");
};

export function handleErrors(reportError: (error: unknown) => void): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { code, message, retryAfterSeconds, requiresLongCode } = convertToApiError(error);
    const status = ERROR_STATUSES[code];
    if (status >= 500) reportError(error);
    if (response.headersSent || response.destroyed) {
      response.destroy();
      return;
    }
    if (status === 429 || status === 503) {
      response.set("Retry-After", String(retryAfterSeconds ?? UNAVAILABLE_RETRY_SECONDS));
    }
    // Discards an unread body: many clients read the response only after sending all of it.
    request.resume();
    response.status(status).json({ code, message, requiresLongCode });
  };
}
