import { millisecondsInMinute } from "date-fns/constants";

import { ApiError } from "../../services/api/ApiError";
import { describeSaveError } from "../../translations/describeError";
import { i18n } from "../../translations/i18n";

export function describeRequestError(error: unknown): string {
  if (!(error instanceof ApiError)) return describeSaveError(error);
  if (error.status === null) return i18n.t("account.errors.unreachable");
  if (error.status === 401) return i18n.t("account.errors.sessionEnded");
  if (error.requiresLongCode) return i18n.t("account.errors.tooManyAttempts");
  if (error.status === 429) {
    const count = Math.max(1, Math.ceil((error.retryAfterMs ?? 0) / millisecondsInMinute));
    return i18n.t("account.errors.rateLimited", { count });
  }
  switch (error.code) {
    case "invalid_request":
      return i18n.t("account.errors.invalidEmail");
    case "invalid_code":
      return i18n.t("account.errors.invalidCode");
    case "code_expired":
      return i18n.t("account.errors.codeExpired");
    case "too_many_attempts":
      return i18n.t("account.errors.tooManyAttempts");
    default:
      return i18n.t("account.errors.server");
  }
}
