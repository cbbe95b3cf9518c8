import type { SqlReader } from "../../interfaces/SqlConnection";
import type { Transaction } from "../Notebook";

export type MediaLocation = "device" | "server";

/** The scores of all pieces, and those that restoring a replaced edit would attach again. */
export async function selectReferencedMediaIds(reader: SqlReader): Promise<Set<string>> {
  const rows = await reader.query<{ id: string | null }>(
    `SELECT data ->> 'pdfRef' AS id FROM live_records WHERE type = 'piece'
     UNION SELECT conflict ->> '$.data.pdfRef' FROM replaced_edits`,
  );
  return new Set(rows.flatMap(({ id }) => id ?? []));
}

/**
 * Records that exactly `unusedIds` are unused at `location`, each until `expiresAt` at the latest.
 * Returns the ids whose time has expired.
 */
export async function updateUnusedMedia(
  transaction: Transaction,
  location: MediaLocation,
  unusedIds: string[],
  expiresAt: number,
): Promise<string[]> {
  const idsJson = JSON.stringify(unusedIds);
  await transaction.run(
    "DELETE FROM unused_media WHERE location = ? AND id NOT IN (SELECT value FROM json_each(?))",
    [location, idsJson],
  );
  await transaction.run(
    `INSERT INTO unused_media (location, id, expires_at) SELECT ?, value, ? FROM json_each(?) WHERE TRUE
     ON CONFLICT DO UPDATE SET expires_at = min(expires_at, excluded.expires_at)`,
    [location, expiresAt, idsJson],
  );
  const rows = await transaction.query<{ id: string }>(
    "SELECT id FROM unused_media WHERE location = ? AND expires_at <= ?",
    [location, Date.now()],
  );
  return rows.map(({ id }) => id);
}

/** The next media sync deletes these files unless a pulled piece refers to them by then. */
export function expireUnusedServerMedia(transaction: Transaction): Promise<void> {
  return transaction.run("UPDATE unused_media SET expires_at = 0 WHERE location = 'server'");
}
