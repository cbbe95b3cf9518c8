import type { Request, RequestHandler, Response } from "express";
import { ApiError } from "../ApiError";
import { hashSecret } from "../crypto/secrets";
import { hashShareCode, normalizeShareCode } from "../crypto/shareCode";
import type { Models, Session } from "../models/types";
import type { Services } from "../services";

export interface Companion {
  accountId: string;
  shareCode: string;
  shareCodeHash: string;
}

/** For routes behind `requireSession`. */
export function getSession(response: Response): Session {
  return response.locals.session as Session;
}

/** For routes behind `requireShareCode`. */
export function getCompanion(response: Response): Companion {
  return response.locals.companion as Companion;
}

export function getClientAddress(request: Request): string {
  // Undefined once the client has disconnected.
  return request.ip ?? "disconnected";
}

export function assertKeyPresented(session: Session): void {
  if (!session.hasKey) {
    throw new ApiError("key_required", "Present the account's keyVerifier with PUT /account/key");
  }
}

export function requireSession({ models, rateLimiter }: Services): RequestHandler {
  return async (request, response, next) => {
    const token = /^Bearer (\S+)$/i.exec(request.get("Authorization") ?? "")?.[1];
    const session = token && (await models.sessions.findSession(hashSecret(token)));
    if (!session) throw new ApiError("unauthorized", "The Bearer token is missing or invalid");
    // Sessions without the key are counted apart. Otherwise access to the mailbox would be enough
    // to block the sync that cancels a deletion request.
    await rateLimiter.consume("requestsPerAccount", `${session.accountId}/${session.hasKey}`);
    response.locals.session = session;
    next();
  };
}

export const requireKey: RequestHandler = (_request, response, next) => {
  assertKeyPresented(getSession(response));
  next();
};

export async function authenticateCompanion(models: Models, input: string): Promise<Companion> {
  const shareCode = normalizeShareCode(input);
  const shareCodeHash = hashShareCode(shareCode);
  const stored = await models.shareCodes.findShareCode(shareCodeHash);
  if (!stored || stored.isRevoked) {
    throw new ApiError("invalid_share_code", "The share code is missing, unknown or revoked");
  }
  return { accountId: stored.accountId, shareCode, shareCodeHash };
}

export function requireShareCode({ models, rateLimiter }: Services): RequestHandler {
  return async (request, response, next) => {
    await rateLimiter.consume("companionRequestsPerAddress", getClientAddress(request));
    const input = request.get("X-Share-Code") ?? "";
    response.locals.companion = await authenticateCompanion(models, input);
    next();
  };
}
