import type { SqlReader } from "../../interfaces/SqlConnection";
import type { EncryptedRecord } from "../../models/sync/encryptedRecord";
import { countRows } from "../countRows";
import type { Transaction } from "../Notebook";

export interface UnreadableRecord extends EncryptedRecord {
  /** True if authentication failed; false if a newer version of the app may read the record. */
  isCorrupt: boolean;
}

export function selectUnreadableRecords(reader: SqlReader): Promise<EncryptedRecord[]> {
  return reader.query("SELECT id, updated_at AS updatedAt, ciphertext FROM unreadable_records");
}

export function countUnreadableRecords(reader: SqlReader): Promise<number> {
  return countRows(reader, "unreadable_records");
}

export async function storeUnreadableRecords(
  transaction: Transaction,
  records: UnreadableRecord[],
): Promise<void> {
  if (records.length === 0) return;
  await transaction.run(
    `INSERT OR REPLACE INTO unreadable_records (id, updated_at, is_corrupt, ciphertext)
     SELECT value ->> 'id', value ->> 'updatedAt', value ->> 'isCorrupt', value ->> 'ciphertext'
     FROM json_each(?)`,
    [JSON.stringify(records)],
  );
  transaction.markChanged("syncNotices");
}

export async function deleteUnreadableRecords(
  transaction: Transaction,
  ids: string[],
): Promise<void> {
  const rows = await transaction.query(
    "DELETE FROM unreadable_records WHERE id IN (SELECT value FROM json_each(?)) RETURNING 1",
    [JSON.stringify(ids)],
  );
  if (rows.length > 0) transaction.markChanged("syncNotices");
}

/** Makes each queued record newer than its corrupt server version, so that a push replaces that. */
export function supersedeCorruptRecords(transaction: Transaction): Promise<void> {
  return transaction.run(
    `UPDATE records
     SET updated_at = max(updated_at, 1 + (SELECT updated_at FROM unreadable_records WHERE id = records.id))
     WHERE id IN (
       SELECT id FROM unreadable_records CROSS JOIN sync_queue ON record_id = id WHERE is_corrupt
     )`,
  );
}
