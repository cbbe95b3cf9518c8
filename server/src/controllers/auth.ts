import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { LONG_SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_DIGITS } from "../config/limits";
import {
  computeHmac,
  generateSessionToken,
  generateSignInCode,
  hashSecret,
} from "../crypto/secrets";
import { getClientAddress } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import type { SignInAttemptResult } from "../models/types";
import {
  codeRequestSchema,
  verifyRequestSchema,
  type CodeRequest,
  type VerifyResponse,
} from "../schemas/auth";
import type { Services } from "../services";

const ATTEMPT_ERRORS = {
  mismatch: ["invalid_code", "The code is incorrect"],
  expired: ["code_expired", "The code has expired or was used; request a new one"],
  exhausted: ["too_many_attempts", "The code has no attempts left; request a new one"],
} as const;

function hashCredentials(authSecret: string, email: string, code: string) {
  return [computeHmac(authSecret, email), computeHmac(authSecret, `${email}:${code}`)] as const;
}

function isRateLimitError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code === "rate_limited";
}

/** Keeps the code and Retry-After, on which a client that knows only 6-digit codes relies. */
function createLongCodeError({ code, message, retryAfterSeconds }: ApiError): ApiError {
  return new ApiError(code, message, { retryAfterSeconds, requiresLongCode: true });
}

/** Sends nothing if the mailbox already holds a long code with its full TTL left. */
async function sendLongCode({ models, mailer, authSecret }: Services, recipient: CodeRequest) {
  const code = generateSignInCode(LONG_SIGN_IN_CODE_DIGITS);
  const hashes = hashCredentials(authSecret, recipient.email, code);
  if (!(await models.longSignInCodes.addCode(...hashes))) return;
  try {
    await mailer.sendSignInCode({ ...recipient, code });
  } catch (error) {
    await models.longSignInCodes.deleteCode(...hashes);
    throw error;
  }
}

/**
 * Anyone can exhaust the limits of an email. They therefore apply only to 6-digit codes, and past
 * them the email signs in with a long code, which no request can replace or invalidate.
 */
export function requestSignInCode(services: Services): RequestHandler {
  const { models, mailer, rateLimiter, authSecret } = services;
  return async (request, response) => {
    const { email, language } = validateInput(codeRequestSchema, request.body);
    await rateLimiter.consume("signInRequestsPerAddress", getClientAddress(request));
    try {
      await rateLimiter.checkCapacity("guessesPerEmail", email);
      await rateLimiter.consume("codeRequestsPerEmail", email);
    } catch (error) {
      if (!isRateLimitError(error)) throw error;
      await sendLongCode(services, { email, language });
      throw createLongCodeError(error);
    }

    const code = generateSignInCode(SIGN_IN_CODE_DIGITS);
    await models.signInCodes.replaceCode(...hashCredentials(authSecret, email, code));
    await mailer.sendSignInCode({ email, language, code });
    response.status(204).end();
  };
}

async function attemptCode(
  { models, rateLimiter, authSecret }: Services,
  email: string,
  code: string,
): Promise<SignInAttemptResult> {
  const hashes = hashCredentials(authSecret, email, code);
  if (code.length === LONG_SIGN_IN_CODE_DIGITS) {
    return (await models.longSignInCodes.deleteCode(...hashes)) ? "accepted" : "mismatch";
  }
  await rateLimiter.consume("guessesPerEmail", email).catch((error: unknown) => {
    throw isRateLimitError(error) ? createLongCodeError(error) : error;
  });
  return models.signInCodes.attemptCode(...hashes);
}

export function verifySignInCode(services: Services): RequestHandler {
  const { models, rateLimiter } = services;
  return async (request, response) => {
    const { email, code, deviceName = null } = validateInput(verifyRequestSchema, request.body);
    await rateLimiter.consume("signInRequestsPerAddress", getClientAddress(request));

    const result = await attemptCode(services, email, code);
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
