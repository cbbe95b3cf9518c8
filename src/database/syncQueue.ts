import { chunk, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { listChangedFields, type RecordVersion } from "../models/recordVersion";
import { countRows } from "./countRows";
import type { Transaction } from "./Notebook";
import { ROWS_PER_STATEMENT } from "./versions";

/** A record with changes that the server has not accepted yet. */
export interface QueueEntry {
  recordId: string;
  /** The version that the edits started from; null for a new record without edits. */
  baseVersion: RecordVersion | null;
  changedFields: string[];
}

interface QueueRow {
  record_id: string;
  base_version: string | null;
  changed_fields: string;
}

export async function selectQueueEntries(
  reader: SqlReader,
  recordIds: string[],
): Promise<Map<string, QueueEntry>> {
  if (recordIds.length === 0) return new Map();
  const rows = await reader.query<QueueRow>(
    "SELECT * FROM sync_queue WHERE record_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(recordIds)],
  );
  return new Map(rows.map((row) => [row.record_id, parseQueueRow(row)]));
}

export async function storeQueueEntries(
  transaction: Transaction,
  entries: QueueEntry[],
): Promise<void> {
  for (const batch of chunk(entries, ROWS_PER_STATEMENT)) {
    await transaction.run(
      `INSERT OR REPLACE INTO sync_queue (record_id, base_version, changed_fields)
       SELECT value ->> 'recordId', value ->> 'baseVersion', value ->> 'changedFields'
       FROM json_each(?)`,
      [JSON.stringify(batch)],
    );
    transaction.markChanged("syncQueue");
  }
}

export async function deleteQueueEntries(
  transaction: Transaction,
  recordIds: string[],
): Promise<void> {
  if (recordIds.length === 0) return;
  await transaction.run(
    "DELETE FROM sync_queue WHERE record_id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(recordIds)],
  );
  transaction.markChanged("syncQueue");
}

export function countQueueEntries(reader: SqlReader): Promise<number> {
  return countRows(reader, "sync_queue");
}

export async function countSyncedRecords(reader: SqlReader): Promise<number> {
  return (await countRows(reader, "records")) - (await countQueueEntries(reader));
}

/**
 * Courses come first, so that another device receives both courses of a course change together.
 * The rest follow in the order of writing: `attachDependents` relies on a deleted student, group,
 * activity or piece arriving before what was deleted with it. A record whose server version only a
 * newer app can read waits for that app: pushing it would overwrite edits that were never merged.
 */
export async function selectPushableIds(
  reader: SqlReader,
  limit: number,
  excludedIds: string[] = [],
): Promise<string[]> {
  const selectIds = (condition: string) =>
    reader.query<{ id: string }>(
      `SELECT record_id AS id FROM sync_queue
       WHERE ${condition}
         AND record_id NOT IN (SELECT value FROM json_each(?))
         AND record_id NOT IN (SELECT id FROM unreadable_records WHERE NOT is_corrupt)
       ORDER BY rowid LIMIT ?`,
      [JSON.stringify(excludedIds), limit],
    );
  const rows = [
    ...(await selectIds("record_id IN (SELECT id FROM live_records WHERE type = 'course')")),
    ...(await selectIds("TRUE")),
  ];
  return uniq(rows.map((row) => row.id)).slice(0, limit);
}

/** The last synced versions of the queued records. */
export async function selectBaseVersions(reader: SqlReader): Promise<RecordVersion[]> {
  const rows = await reader.query<QueueRow>("SELECT * FROM sync_queue WHERE base_version NOT NULL");
  return rows.flatMap((row) => parseQueueRow(row).baseVersion ?? []);
}

/** The entry of a record whose last synced version is `baseVersion`. */
export function buildSyncedEntry(baseVersion: RecordVersion, version: RecordVersion): QueueEntry {
  const changedFields = listChangedFields(baseVersion.data, version.data);
  return { recordId: version.id, baseVersion, changedFields };
}

function parseQueueRow(row: QueueRow): QueueEntry {
  return {
    recordId: row.record_id,
    baseVersion: row.base_version === null ? null : (JSON.parse(row.base_version) as RecordVersion),
    changedFields: JSON.parse(row.changed_fields) as string[],
  };
}
