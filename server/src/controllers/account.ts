import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { hashSecret } from "../crypto/secrets";
import { assertKeyPresented, getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { keyRequestSchema } from "../schemas/account";
import { idParamsSchema } from "../schemas/common";
import type { Services } from "../services";

export function presentKey({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { keyVerifier } = validateInput(keyRequestSchema, request.body);
    const { id, accountId } = getSession(response);
    if (!(await models.accounts.registerKey(accountId, hashSecret(keyVerifier)))) {
      throw new ApiError("key_mismatch", "keyVerifier differs from the account's");
    }
    await models.sessions.markKeyPresented(accountId, id);
    response.status(204).end();
  };
}

export function requestAccountDeletion({ models }: Services): RequestHandler {
  return async (_request, response) => {
    const { accountId } = getSession(response);
    const deletionScheduledAt = await models.accounts.scheduleDeletion(accountId);
    response.status(202).json({ deletionScheduledAt });
  };
}

export function deleteAccount({ models }: Services): RequestHandler {
  return async (_request, response) => {
    await models.accounts.deleteAccount(getSession(response).accountId);
    response.status(204).end();
  };
}

export function listSessions({ models }: Services): RequestHandler {
  return async (_request, response) => {
    const { id, accountId } = getSession(response);
    const sessions = await models.sessions.listSessions(accountId);
    response.json({
      sessions: sessions.map((session) => ({ ...session, isCurrent: session.id === id })),
    });
  };
}

export function deleteSession({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(idParamsSchema, request.params);
    const session = getSession(response);
    if (id !== session.id) assertKeyPresented(session);
    if (!(await models.sessions.deleteSession(session.accountId, id))) {
      throw new ApiError("not_found", `The account has no session ${id}`);
    }
    response.status(204).end();
  };
}
