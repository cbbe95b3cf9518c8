import { Router } from "express";
import { MAX_JSON_BODY_BYTES, MAX_PUSH_BODY_BYTES } from "../config/limits";
import * as account from "../controllers/account";
import * as auth from "../controllers/auth";
import * as companion from "../controllers/companion";
import { getHealth } from "../controllers/health";
import * as inbox from "../controllers/inbox";
import * as media from "../controllers/media";
import * as shareCodes from "../controllers/shareCodes";
import * as sync from "../controllers/sync";
import { requireKey, requireSession, requireShareCode } from "../middleware/authentication";
import { parseJsonBody } from "../middleware/validation";
import type { Services } from "../services";

/** Bodies are parsed after authentication, so that an anonymous client cannot send a large one. */
export function createApiRouter(services: Services): Router {
  const session = requireSession(services);
  const key = [session, requireKey];
  const syncKey = [...key, sync.cancelScheduledDeletion(services)];
  const shareCode = requireShareCode(services);
  const json = parseJsonBody(MAX_JSON_BODY_BYTES);

  return Router()
    .get("/health", getHealth(services))

    .post("/auth/code", json, auth.requestSignInCode(services))
    .post("/auth/verify", json, auth.verifySignInCode(services))

    .put("/account/key", session, json, account.presentKey(services))
    .post("/account/deletion-request", session, account.requestAccountDeletion(services))
    .delete("/account", key, account.deleteAccount(services))
    .get("/sessions", key, account.listSessions(services))
    .delete("/sessions/:id", session, account.deleteSession(services))

    .get("/sync", syncKey, sync.pullRecords(services))
    .post("/sync", syncKey, parseJsonBody(MAX_PUSH_BODY_BYTES), sync.pushRecords(services))

    .get("/media", key, media.listMedia(services))
    .put("/media/:id", key, media.uploadMedia(services))
    .get("/media/:id", key, media.downloadMedia(services))
    .delete("/media/:id", key, media.deleteMedia(services))

    .get("/share-codes", key, shareCodes.listShareCodes(services))
    .post("/share-codes", key, json, shareCodes.registerShareCode(services))
    .delete("/share-codes/:code", key, shareCodes.revokeShareCode(services))

    .get("/inbox", key, inbox.pullInbox(services))
    .post("/inbox/:id/reply", key, json, inbox.replyToInboxItem(services))

    .post("/companion/items", shareCode, json, companion.postCompanionItem(services))
    .get("/companion/items/:id/reply", shareCode, companion.getCompanionReply(services));
}
