import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import {
  computeHmac,
  generateSessionToken,
  generateSignInCode,
  hashSecret,
} from "../crypto/secrets";
import { getClientAddress } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { codeRequestSchema, verifyRequestSchema, type VerifyResponse } from "../schemas/auth";
import type { Services } from "../services";

const ATTEMPT_ERRORS = {
  mismatch: ["invalid_code", "The code is incorrect"],
  expired: ["code_expired", "The code has expired or was used; request a new one"],
  exhausted: ["too_many_attempts", "The code has no attempts left; request a new one"],
} as const;

function hashCredentials(authSecret: string, email: string, code: string) {
  return [computeHmac(authSecret, email), computeHmac(authSecret, `${email}:${code}`)] as const;
}

export function requestSignInCode({
  models,
  mailer,
  rateLimiter,
  authSecret,
}: Services): RequestHandler {
  return async (request, response) => {
    const { email, language } = validateInput(codeRequestSchema, request.body);
    await rateLimiter.consume("signInRequestsPerAddress", getClientAddress(request));
    await rateLimiter.consume("codeRequestsPerEmail", email);

    const code = generateSignInCode();
    await models.signInCodes.replaceCode(...hashCredentials(authSecret, email, code));
    await mailer.sendSignInCode({ email, language, code });
    response.status(204).end();
  };
}

export function verifySignInCode({ models, rateLimiter, authSecret }: Services): RequestHandler {
  return async (request, response) => {
    const { email, code, deviceName = null } = validateInput(verifyRequestSchema, request.body);
    await rateLimiter.consume("signInRequestsPerAddress", getClientAddress(request));
    await rateLimiter.consume("guessesPerEmail", email);

    const result = await models.signInCodes.attemptCode(
      ...hashCredentials(authSecret, email, code),
    );
    if (result !== "accepted") {
      const [errorCode, message] = ATTEMPT_ERRORS[result];
      throw new ApiError(errorCode, message);
    }
    await rateLimiter.reset("guessesPerEmail", email);

    const account = await models.accounts.findOrCreateAccount(email);
    const token = generateSessionToken();
    const sessionId = await models.sessions.createSession(
      account.id,
      hashSecret(token),
      deviceName,
    );
    response.json({
      token,
      sessionId,
      accountId: account.id,
      hasKey: account.hasKey,
      deletionScheduledAt: account.deletionScheduledAt,
    } satisfies VerifyResponse);
  };
}
