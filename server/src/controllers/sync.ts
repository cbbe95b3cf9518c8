import type { RequestHandler, Response } from "express";
import { z } from "zod";
import { ApiError } from "../ApiError";
import {
  MAX_BINARY_PULL_RECORDS,
  MAX_PULL_RECORDS,
  MAX_PUSH_RECORDS,
  MAX_RECORD_BYTES,
} from "../config/limits";
import { getSession } from "../middleware/authentication";
import { validateInput } from "../middleware/validation";
import { formatCursor, parseCursor } from "../models/cursor";
import {
  BINARY_MEDIA_TYPE,
  pullQuerySchema,
  pushRequestSchema,
  type PullResponse,
  type PushResponse,
  type SyncRecord,
} from "../schemas/sync";
import type { Services } from "../services";
import { readPage } from "./pagination";

type PullPosition = Omit<PullResponse, "records">;

const compiledPushSchema = z.compile(pushRequestSchema);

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

function sendJsonPage(response: Response, position: PullPosition, recordsJson = "[]"): void {
  const { cursor, hasMore, totalCount } = position;
  response
    .type("json")
    .send(
      `{"records":${recordsJson},"cursor":"${cursor}","hasMore":${hasMore},"totalCount":${totalCount}}`,
    );
}

function sendBinaryPage(
  response: Response,
  position: PullPosition,
  records: Buffer = Buffer.alloc(0),
): void {
  const lengthPrefix = Buffer.alloc(Uint32Array.BYTES_PER_ELEMENT);
  lengthPrefix.writeUInt32BE(records.length);
  response
    .type(BINARY_MEDIA_TYPE)
    .send(Buffer.concat([lengthPrefix, records, Buffer.from(JSON.stringify(position))]));
}

export function pullRecords({ models }: Services): RequestHandler {
  return async (request, response) => {
    const { since, limit } = validateInput(pullQuerySchema, request.query);
    const { accountId, epoch, recordSequence, recordCount: totalCount } = getSession(response);
    const head = { epoch, sequence: recordSequence };

    response.vary("Accept");
    if (request.accepts("json", BINARY_MEDIA_TYPE) === BINARY_MEDIA_TYPE) {
      const { entries, ...position } = await readPage(since, head, (sequence) =>
        models.records.listBinaryRecords(accountId, sequence, limit ?? MAX_BINARY_PULL_RECORDS),
      );
      sendBinaryPage(response, { ...position, totalCount }, entries);
    } else {
      const { entries, ...position } = await readPage(since, head, (sequence) =>
        models.records.listRecords(accountId, sequence, limit ?? MAX_PULL_RECORDS),
      );
      sendJsonPage(response, { ...position, totalCount }, entries);
    }
  };
}

export function pushRecords({ models }: Services): RequestHandler {
  return async (request, response) => {
    assertRecordCount(request.body as { records?: unknown } | undefined);
    const body = validateInput(compiledPushSchema, request.body);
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
