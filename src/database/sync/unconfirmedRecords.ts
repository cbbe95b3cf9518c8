import type { SqlReader } from "../../interfaces/SqlConnection";
import type { Transaction } from "../Notebook";
import { VERSION_JSON_SQL } from "../versions";

export async function selectUnconfirmedIds(reader: SqlReader, ids: string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM unconfirmed_records WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
  return new Set(rows.map((row) => row.id));
}

export async function confirmRecords(transaction: Transaction, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await transaction.run(
    "DELETE FROM unconfirmed_records WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(ids)],
  );
}

/**
 * After a complete pull, queues the records that the server lacks. They stay unconfirmed until
 * they are pushed, because another device may upload its own version first.
 */
export async function queueUnconfirmedRecords(transaction: Transaction): Promise<void> {
  const rows = await transaction.query(
    `INSERT OR IGNORE INTO sync_queue (record_id, base_version, changed_fields)
     SELECT id, ${VERSION_JSON_SQL}, '[]'
     FROM unconfirmed_records CROSS JOIN records USING (id)
     WHERE id NOT IN (SELECT record_id FROM sync_queue)
     RETURNING 1`,
  );
  if (rows.length > 0) transaction.markChanged("syncQueue");
}
