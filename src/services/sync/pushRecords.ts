import { acceptPushedVersions } from "../../database/sync/acceptPushedVersions";
import {
  deletePendingPush,
  type PendingPush,
  resetSyncState,
  selectPendingPush,
  storeCursor,
  storePendingPush,
} from "../../database/sync/syncState";
import { supersedeCorruptRecords } from "../../database/sync/unreadableRecords";
import { selectPushableIds } from "../../database/syncQueue";
import { selectVersions } from "../../database/versions";
import { createId } from "../../models/ids";
import { hasErrorStatus } from "../api/ApiError";
import { encryptRecord } from "../crypto/recordEncryption";
import type { SyncContext } from "./SyncStep";

const MAX_PUSH_RECORD_COUNT = 500;
/** Far below the server's limit, so that a push fits in the request timeout on a slow link. */
const MAX_PUSH_BASE64_LENGTH = 512 * 1024;
/** The server's limit of 256 KiB a record. */
const MAX_RECORD_BASE64_LENGTH = Math.floor((256 * 1024) / 3) * 4;

export interface PushOutcome {
  /** The server has versions that this device must pull before it pushes again. */
  isBehind: boolean;
  /** Records above the server's size limit, which stay queued. */
  oversizedIds: string[];
}

/** Pushes the queue in batches. `cursor` is that of a complete pull. */
export async function pushRecords(context: SyncContext, cursor: string): Promise<PushOutcome> {
  const oversizedIds: string[] = [];
  let currentCursor: string | null = cursor;

  while (currentCursor !== null) {
    const batch = await buildBatch(context, currentCursor, oversizedIds);
    if (!batch) return { isBehind: false, oversizedIds };
    oversizedIds.push(...batch.oversizedIds);
    if (batch.push.versions.length === 0) continue;
    await context.notebook.write((transaction) => storePendingPush(transaction, batch.push));
    currentCursor = await sendPush(context, batch.push);
  }
  return { isBehind: true, oversizedIds };
}

/** Must precede a pull, which would take this device's own accepted edits for another's. */
export async function resendPendingPush(context: SyncContext): Promise<void> {
  const push = await context.notebook.read(selectPendingPush);
  if (push) await sendPush(context, push);
}

/** Null if nothing is left to push. */
async function buildBatch({ notebook, cipher }: SyncContext, cursor: string, skippedIds: string[]) {
  const versions = await notebook.write(async (transaction) => {
    await supersedeCorruptRecords(transaction);
    const ids = await selectPushableIds(transaction, MAX_PUSH_RECORD_COUNT, skippedIds);
    const versionsById = await selectVersions(transaction, ids);
    return ids.flatMap((id) => versionsById.get(id) ?? []);
  });
  if (versions.length === 0) return null;

  const candidates = await Promise.all(
    versions.map(async (version) => ({ version, record: await encryptRecord(cipher, version) })),
  );
  const push: PendingPush = { request: { pushId: createId(), cursor, records: [] }, versions: [] };
  const oversizedIds: string[] = [];
  let base64Length = 0;
  for (const { version, record } of candidates) {
    if (record.ciphertext.length > MAX_RECORD_BASE64_LENGTH) {
      oversizedIds.push(record.id);
      continue;
    }
    base64Length += record.ciphertext.length;
    if (base64Length > MAX_PUSH_BASE64_LENGTH) break;
    push.request.records.push(record);
    push.versions.push(version);
  }
  return { push, oversizedIds };
}

/** Returns the new cursor, or null if a pull has to come first. */
async function sendPush({ notebook, api }: SyncContext, push: PendingPush): Promise<string | null> {
  try {
    const { cursor, staleIds } = await api.pushRecords(push.request);
    await notebook.write(async (transaction) => {
      const acceptedVersions = push.versions.filter(({ id }) => !staleIds.includes(id));
      await acceptPushedVersions(transaction, acceptedVersions);
      await deletePendingPush(transaction);
      await storeCursor(transaction, cursor);
      // The cursor was current, so a stale record has a server version that this device missed.
      if (staleIds.length > 0) await resetSyncState(transaction);
    });
    return staleIds.length > 0 ? null : cursor;
  } catch (error) {
    // Only these statuses prove that the push was not applied.
    const isRefused = [400, 409, 413].some((status) => hasErrorStatus(error, status));
    if (isRefused) await notebook.write(deletePendingPush);
    if (hasErrorStatus(error, 409)) return null;
    throw error;
  }
}
