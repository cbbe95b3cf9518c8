import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { MAX_INBOX_PAGE_ITEMS, MAX_REPLY_BYTES } from "../config/limits";
import { getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { idParamsSchema } from "../schemas/common";
import { inboxQuerySchema, replyRequestSchema, type InboxResponse } from "../schemas/inbox";
import type { Services } from "../services";
import { readPage } from "./pagination";

export function pullInbox({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { since } = validateInput(inboxQuerySchema, request.query);
    const { accountId, epoch, inboxSequence } = getSession(response);
    const {
      entries = [],
      cursor,
      hasMore,
    } = await readPage(since, { epoch, sequence: inboxSequence }, (afterSequence) =>
      models.inbox.listItems(accountId, afterSequence, MAX_INBOX_PAGE_ITEMS),
    );
    response.json({ items: entries, cursor, hasMore } satisfies InboxResponse);
  };
}

export function replyToInboxItem({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { id } = validateInput(idParamsSchema, request.params);
    const body = validateInput(replyRequestSchema, request.body);
    const ciphertext = Buffer.from(body.ciphertext, "base64");
    if (ciphertext.length > MAX_REPLY_BYTES) {
      throw new ApiError("payload_too_large", `ciphertext exceeds ${MAX_REPLY_BYTES} bytes`);
    }
    if (!(await models.inbox.saveReply(getSession(response).accountId, id, ciphertext))) {
      throw new ApiError("not_found", `The account has no inbox item ${id}`);
    }
    response.status(204).end();
  };
}
