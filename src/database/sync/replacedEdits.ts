import type { SqlReader } from "../../interfaces/SqlConnection";
import { deriveId } from "../../models/ids";
import type { Conflict, ReplacedEdit } from "../../models/sync/replacedEdit";
import { countRows } from "../countRows";
import type { Transaction } from "../Notebook";

export async function storeConflicts(
  transaction: Transaction,
  conflicts: Conflict[],
): Promise<void> {
  if (conflicts.length === 0) return;
  // The id is derived, so a value that is discarded twice is listed once.
  const rows = conflicts.map((conflict) => {
    const { recordId, lostValue, data } = conflict;
    const content = JSON.stringify(lostValue.kind === "record" ? data : lostValue);
    return { id: deriveId("replacedEdit", recordId, content), conflict };
  });
  await transaction.run(
    `INSERT OR REPLACE INTO replaced_edits (id, replaced_at, conflict)
     SELECT value ->> 'id', ?, value -> 'conflict' FROM json_each(?)`,
    [Date.now(), JSON.stringify(rows)],
  );
  transaction.markChanged("syncNotices");
}

/** Newest first. */
export async function selectReplacedEdits(reader: SqlReader): Promise<ReplacedEdit[]> {
  const rows = await reader.query<{ id: string; replacedAt: number; conflict: string }>(
    "SELECT id, replaced_at AS replacedAt, conflict FROM replaced_edits ORDER BY rowid DESC",
  );
  return rows.map(({ conflict, ...row }) => ({ ...row, ...(JSON.parse(conflict) as Conflict) }));
}

export function countReplacedEdits(reader: SqlReader): Promise<number> {
  return countRows(reader, "replaced_edits");
}

export async function deleteReplacedEdits(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction.run("DELETE FROM replaced_edits WHERE id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);
  transaction.markChanged("syncNotices");
}
