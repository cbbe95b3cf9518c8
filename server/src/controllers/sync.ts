import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import { MAX_PUSH_RECORDS, MAX_RECORD_BYTES } from "../config/limits";
import { getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { formatCursor, parseCursor } from "../models/cursor";
import {
  pullQuerySchema,
  pushRequestSchema,
  type PushResponse,
  type SyncRecord,
} from "../schemas/sync";
import type { Services } from "../services";
import { readPage } from "./pagination";

/** Runs before validation, which would spend seconds on a body of a million tiny elements. */
function assertRecordCount(body: { records?: unknown } | undefined): void {
  if (Array.isArray(body?.records) && body.records.length > MAX_PUSH_RECORDS) {
    throw new ApiError("payload_too_large", `records has more than ${MAX_PUSH_RECORDS} elements`);
  }
}

function assertRecordSize({ id, ciphertext }: SyncRecord): void {
  if (Buffer.byteLength(ciphertext, "base64") > MAX_RECORD_BYTES) {
    throw new ApiError("record_too_large", `Record ${id} exceeds ${MAX_RECORD_BYTES} bytes`);
  }
}

/** A device that syncs has the key, so the key is not lost. */
export function cancelScheduledDeletion({ models }: Services): RequestHandler {
  return async (_request, response, next) => {
    const { accountId, isDeletionScheduled } = getSession(response);
    if (isDeletionScheduled) await models.accounts.cancelDeletion(accountId);
    next();
  };
}

export function pullRecords({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { since, limit } = validateInput(pullQuerySchema, request.query);
    const { accountId, epoch, recordSequence, recordCount } = getSession(response);
    const {
      entries = "[]",
      cursor,
      hasMore,
    } = await readPage(since, { epoch, sequence: recordSequence }, (afterSequence) =>
      models.records.listRecords(accountId, afterSequence, limit),
    );
    response
      .type("json")
      .send(
        `{"records":${entries},"cursor":"${cursor}","hasMore":${hasMore},"totalCount":${recordCount}}`,
      );
  };
}

export function pushRecords({ models }: Services): RequestHandler {
  return async (request, response) => {
    assertRecordCount(request.body as { records?: unknown } | undefined);
    const body = validateInput(pushRequestSchema, request.body);
    body.records.forEach(assertRecordSize);

    const cursor = parseCursor(body.cursor);
    const { accountId } = getSession(response);
    const { sequence, staleIds } = await models.records.applyPush(accountId, { ...body, cursor });
    response.json({
      cursor: formatCursor({ ...cursor, sequence }),
      staleIds,
    } satisfies PushResponse);
  };
}
