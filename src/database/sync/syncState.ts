import { z } from "zod";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { encryptedRecordSchema } from "../../models/sync/encryptedRecord";
import { deleteDeviceValue, selectDeviceValue, storeDeviceValue } from "../deviceValues";
import type { Transaction } from "../Notebook";

const CURSOR_KEY = "syncCursor";
const PENDING_PUSH_KEY = "pendingPush";
const LAST_SYNC_KEY = "lastSyncedAt";

const versionSchema = z.object({
  id: z.string(),
  type: z.string(),
  data: z.looseObject({}),
  isDeleted: z.boolean(),
  updatedAt: z.int(),
});

const pendingPushSchema = z.object({
  request: z.object({
    pushId: z.string(),
    cursor: z.string(),
    records: z.array(encryptedRecordSchema),
  }),
  /** The plaintext of `request.records`. */
  versions: z.array(versionSchema),
});

/** A push that the server has not answered. It is resent unchanged, after a restart too. */
export type PendingPush = z.infer<typeof pendingPushSchema>;

export function selectCursor(reader: SqlReader): Promise<string | null> {
  return selectDeviceValue(reader, CURSOR_KEY, z.string());
}

export function storeCursor(transaction: Transaction, cursor: string): Promise<void> {
  return storeDeviceValue(transaction, CURSOR_KEY, cursor);
}

export function selectPendingPush(reader: SqlReader): Promise<PendingPush | null> {
  return selectDeviceValue(reader, PENDING_PUSH_KEY, pendingPushSchema);
}

export function storePendingPush(transaction: Transaction, push: PendingPush): Promise<void> {
  return storeDeviceValue(transaction, PENDING_PUSH_KEY, push);
}

export function deletePendingPush(transaction: Transaction): Promise<void> {
  return deleteDeviceValue(transaction, PENDING_PUSH_KEY);
}

export function selectLastSyncedAt(reader: SqlReader): Promise<number | null> {
  return selectDeviceValue(reader, LAST_SYNC_KEY, z.int());
}

export function storeLastSyncedAt(transaction: Transaction, lastSyncedAt: number): Promise<void> {
  return storeDeviceValue(transaction, LAST_SYNC_KEY, lastSyncedAt);
}

/** Forgets what the server holds: the next sync pulls from the start and compares every record. */
export async function resetSyncState(transaction: Transaction): Promise<void> {
  await deleteDeviceValue(transaction, CURSOR_KEY);
  await deleteDeviceValue(transaction, LAST_SYNC_KEY);
  await deletePendingPush(transaction);
  await transaction.execute(`
    INSERT OR IGNORE INTO unconfirmed_records SELECT id FROM records;
    DELETE FROM unreadable_records;
    DELETE FROM unused_media WHERE location = 'server';
  `);
  transaction.markChanged("syncNotices");
}
