import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { shareCodeParamsSchema, shareCodeRequestSchema } from "../schemas/inbox";
import type { Services } from "../services";

export function listShareCodes({ models }: Services): RequestHandler {
  return async (_request, response) => {
    const { accountId } = getSession(response);
    response.json({ shareCodes: await models.shareCodes.listShareCodes(accountId) });
  };
}

export function registerShareCode({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { code } = validateInput(shareCodeRequestSchema, request.body);
    const { accountId } = getSession(response);
    await models.shareCodes.saveShareCode(accountId, { code, isRevoked: false });

    const stored = await models.shareCodes.findShareCode(code);
    if (stored?.accountId !== accountId) {
      throw new ApiError("share_code_taken", "code is registered to another account");
    }
    if (stored.isRevoked) throw new ApiError("share_code_revoked", "code was revoked");
    response.status(201).end();
  };
}

export function revokeShareCode({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { code } = validateInput(shareCodeParamsSchema, request.params);
    // An unknown code is stored as revoked too: after a restore, a device that has not seen the
    // revocation may register the code later.
    await models.shareCodes.saveShareCode(getSession(response).accountId, {
      code,
      isRevoked: true,
    });
    response.status(204).end();
  };
}
