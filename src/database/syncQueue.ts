import { chunk } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { RecordVersion } from "../models/recordVersion";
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

function parseQueueRow(row: QueueRow): QueueEntry {
  return {
    recordId: row.record_id,
    baseVersion: row.base_version === null ? null : (JSON.parse(row.base_version) as RecordVersion),
    changedFields: JSON.parse(row.changed_fields) as string[],
  };
}
