import type { SqlReader } from "../interfaces/SqlConnection";
import type { RecordVersion } from "../models/recordVersion";
import type { Transaction } from "./Notebook";
import {
  buildSyncedEntry,
  type QueueEntry,
  selectQueueEntries,
  storeQueueEntries,
} from "./syncQueue";
import { ROWS_PER_STATEMENT, selectVersions, storeVersions } from "./versions";

/** Tombstones included. */
export async function countVersions(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ count: number }>("SELECT count(*) AS count FROM records");
  return row?.count ?? 0;
}

/**
 * The next batch in id order, with tombstones: they hide deleted occurrences and name deleted
 * pieces in the archive.
 */
export async function selectVersionsAfter(
  reader: SqlReader,
  lastId: string,
): Promise<RecordVersion[]> {
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM records WHERE id > ? ORDER BY id LIMIT ?",
    [lastId, ROWS_PER_STATEMENT],
  );
  const ids = rows.map(({ id }) => id);
  const versions = await selectVersions(reader, ids);
  return ids.flatMap((id) => versions.get(id) ?? []);
}

/**
 * Stores and queues those of the validated `versions` that are missing or deleted here, in archived
 * courses too. Returns how many of them are not tombstones.
 */
export async function restoreVersions(
  transaction: Transaction,
  versions: RecordVersion[],
): Promise<number> {
  const ids = versions.map(({ id }) => id);
  const localVersions = await selectVersions(transaction, ids);
  const localEntries = await selectQueueEntries(transaction, [...localVersions.keys()]);
  const restoredVersions: RecordVersion[] = [];
  const entries: QueueEntry[] = [];

  for (const version of versions) {
    const local = localVersions.get(version.id);
    if (!local) {
      // Without a base version, whatever the account holds for this id prevails at the next sync.
      restoredVersions.push(version);
      entries.push({ recordId: version.id, baseVersion: null, changedFields: [] });
    } else if (local.isDeleted && !version.isDeleted) {
      const restored = { ...version, updatedAt: Math.max(Date.now(), local.updatedAt + 1) };
      restoredVersions.push(restored);
      entries.push(buildSyncedEntry(localEntries.get(version.id)?.baseVersion ?? local, restored));
    }
  }
  await storeVersions(transaction, restoredVersions);
  await storeQueueEntries(transaction, entries);
  return restoredVersions.filter(({ isDeleted }) => !isDeleted).length;
}
