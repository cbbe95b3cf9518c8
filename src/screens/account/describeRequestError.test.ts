import { ApiError } from "../../services/api/ApiError";
import { i18n } from "../../translations/i18n";
import { describeRequestError } from "./describeRequestError";

test("a limit that a long code bypasses asks for a new code instead of a wait", () => {
  const error = new ApiError(429, { code: "rate_limited", requiresLongCode: true }, 86_400_000);
  expect(describeRequestError(error)).toBe(i18n.t("account.errors.tooManyAttempts"));
});
