import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { openEnvelope, sealEnvelope } from "../crypto/envelope";
import { deriveInboxItemId } from "../crypto/shareCode";
import { getCompanion, type Companion } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import type { Models } from "../models/types";
import {
  companionItemParamsSchema,
  companionItemSchema,
  companionReplySchema,
  type CompanionItem,
} from "../schemas/companion";
import type { Services } from "../services";

export function storeCompanionItem(
  models: Models,
  { accountId, shareCode, shareCodeHash }: Companion,
  { id, kind, payload }: CompanionItem,
): Promise<void> {
  const inboxItemId = deriveInboxItemId(shareCodeHash, id);
  const ciphertext = sealEnvelope(
    { shareCode, purpose: "item", inboxItemId },
    { kind, payload: { ...payload, minutes: payload.minutes ?? 0 } },
  );
  return models.inbox.addItem(accountId, { id: inboxItemId, shareCodeHash, ciphertext });
}

export function postCompanionItem({ models, rateLimiter }: Services): RequestHandler {
  return async (request, response) => {
    const item = validateInput(companionItemSchema, request.body);
    const companion = getCompanion(response);
    await rateLimiter.consume("itemsPerShareCode", companion.shareCodeHash);
    await storeCompanionItem(models, companion, item);
    response.status(201).end();
  };
}

export function getCompanionReply({ models, rateLimiter }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(companionItemParamsSchema, request.params);
    const { accountId, shareCode, shareCodeHash } = getCompanion(response);
    await rateLimiter.consume("replyReadsPerShareCode", shareCodeHash);

    const inboxItemId = deriveInboxItemId(shareCodeHash, id);
    const envelope = await models.inbox.findReply(accountId, inboxItemId);
    if (envelope === undefined) {
      throw new ApiError("not_found", `No item ${id} was posted with this share code`);
    }
    if (envelope === null) throw new ApiError("reply_pending", `Item ${id} has no reply yet`);
    const reply = openEnvelope({ shareCode, purpose: "reply", inboxItemId }, envelope);
    response.json(companionReplySchema.parse(reply));
  };
}
