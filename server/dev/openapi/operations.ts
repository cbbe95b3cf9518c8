import { z } from "zod";
import * as account from "../../src/schemas/account";
import * as auth from "../../src/schemas/auth";
import { healthSchema, idParamsSchema } from "../../src/schemas/common";
import * as companion from "../../src/schemas/companion";
import type { ErrorCode } from "../../src/schemas/errors";
import * as inbox from "../../src/schemas/inbox";
import { mediaListSchema } from "../../src/schemas/media";
import * as sync from "../../src/schemas/sync";

export interface Operation {
  method: "get" | "post" | "put" | "delete";
  path: string;
  summary: string;
  /** "key" is a session that has presented the account's keyVerifier. */
  access: "public" | "session" | "key" | "shareCode";
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  status: number;
  response?: z.ZodType;
  /** An alternative to `response` that the Accept header selects. */
  binaryResponse?: z.ZodType;
  /** In addition to the errors that `access` and the request schemas imply. */
  errors?: ErrorCode[];
}

export const binarySchema = z.string().meta({ format: "binary" });

export const OPERATIONS: Record<string, Operation> = {
  getHealth: {
    method: "get",
    path: "/health",
    access: "public",
    summary: "Check the server and its database",
    status: 200,
    response: healthSchema,
  },
  requestSignInCode: {
    method: "post",
    path: "/auth/code",
    access: "public",
    summary: "Email a sign-in code, whether or not the account exists",
    body: auth.codeRequestSchema,
    status: 204,
    errors: ["rate_limited", "mail_unavailable"],
  },
  verifySignInCode: {
    method: "post",
    path: "/auth/verify",
    access: "public",
    summary: "Exchange the code for a session, creating the account on first use",
    body: auth.verifyRequestSchema,
    status: 200,
    response: auth.verifyResponseSchema,
    errors: ["invalid_code", "code_expired", "too_many_attempts", "rate_limited"],
  },
  presentKey: {
    method: "put",
    path: "/account/key",
    access: "session",
    summary: "Register the account's keyVerifier, or prove that this session has it",
    body: account.keyRequestSchema,
    status: 204,
    errors: ["key_mismatch"],
  },
  requestAccountDeletion: {
    method: "post",
    path: "/account/deletion-request",
    access: "session",
    summary: "Delete the account in 7 days unless a session with the key syncs first",
    status: 202,
    response: account.deletionScheduleSchema,
  },
  deleteAccount: {
    method: "delete",
    path: "/account",
    access: "key",
    summary: "Erase the account and all its data now",
    status: 204,
  },
  listSessions: {
    method: "get",
    path: "/sessions",
    access: "key",
    summary: "List the signed-in devices",
    status: 200,
    response: account.sessionListSchema,
  },
  deleteSession: {
    method: "delete",
    path: "/sessions/{id}",
    access: "key",
    summary: "Sign a device out; a session without the key may delete only itself",
    params: idParamsSchema,
    status: 204,
    errors: ["not_found"],
  },
  pullRecords: {
    method: "get",
    path: "/sync",
    access: "key",
    summary: "Read the records changed after a cursor; omit since on the first pull",
    query: sync.pullQuerySchema,
    status: 200,
    response: sync.pullResponseSchema,
    binaryResponse: sync.binaryPullResponseSchema,
    errors: ["epoch_changed"],
  },
  pushRecords: {
    method: "post",
    path: "/sync",
    access: "key",
    summary: "Write records in one transaction; a repeated pushId gets its first response",
    body: sync.pushRequestSchema,
    status: 200,
    response: sync.pushResponseSchema,
    errors: ["cursor_behind", "epoch_changed", "record_too_large", "quota_exceeded"],
  },
  listMedia: {
    method: "get",
    path: "/media",
    access: "key",
    summary: "List the stored media, to find what to upload again after a restore",
    status: 200,
    response: mediaListSchema,
  },
  uploadMedia: {
    method: "put",
    path: "/media/{id}",
    access: "key",
    summary: "Store an encrypted file; an id that is already stored keeps its content",
    params: idParamsSchema,
    body: binarySchema,
    status: 204,
    errors: ["media_too_large", "quota_exceeded"],
  },
  downloadMedia: {
    method: "get",
    path: "/media/{id}",
    access: "key",
    summary: "Stream an encrypted file, with Content-Length",
    params: idParamsSchema,
    status: 200,
    response: binarySchema,
    errors: ["not_found"],
  },
  deleteMedia: {
    method: "delete",
    path: "/media/{id}",
    access: "key",
    summary: "Delete a file; idempotent",
    params: idParamsSchema,
    status: 204,
  },
  listShareCodes: {
    method: "get",
    path: "/share-codes",
    access: "key",
    summary: "List the share code hashes, to find what to register or revoke after a restore",
    status: 200,
    response: inbox.shareCodeListSchema,
  },
  registerShareCode: {
    method: "post",
    path: "/share-codes",
    access: "key",
    summary: "Register a share code by its hash; idempotent",
    body: inbox.shareCodeRequestSchema,
    status: 201,
    errors: ["share_code_revoked", "share_code_taken", "quota_exceeded"],
  },
  revokeShareCode: {
    method: "delete",
    path: "/share-codes/{code}",
    access: "key",
    summary: "Revoke a share code permanently, even one that was never registered; idempotent",
    params: inbox.shareCodeParamsSchema,
    status: 204,
    errors: ["quota_exceeded"],
  },
  pullInbox: {
    method: "get",
    path: "/inbox",
    access: "key",
    summary: "Read the items received after a cursor, which is separate from the sync cursor",
    query: inbox.inboxQuerySchema,
    status: 200,
    response: inbox.inboxResponseSchema,
    errors: ["epoch_changed"],
  },
  replyToInboxItem: {
    method: "post",
    path: "/inbox/{id}/reply",
    access: "key",
    summary: "Store an encrypted reply, replacing an earlier one",
    params: idParamsSchema,
    body: inbox.replyRequestSchema,
    status: 204,
    errors: ["not_found", "quota_exceeded"],
  },
  postCompanionItem: {
    method: "post",
    path: "/companion/items",
    access: "shareCode",
    summary: "Share a study session, question or rehearsal; a repeated id is stored once",
    body: companion.companionItemSchema,
    status: 201,
    errors: ["quota_exceeded"],
  },
  getCompanionReply: {
    method: "get",
    path: "/companion/items/{id}/reply",
    access: "shareCode",
    summary: "Read the teacher's reply to an item",
    params: companion.companionItemParamsSchema,
    status: 200,
    response: companion.companionReplySchema,
    errors: ["reply_pending", "not_found"],
  },
};
