import { pick } from "es-toolkit";

import type { SqlReader } from "../../interfaces/SqlConnection";
import { isEntityType } from "../../models/entities";
import { deriveId } from "../../models/ids";
import type { RecordChange, RecordData } from "../../models/recordChange";
import {
  type Conflict,
  isItemList,
  type LostValue,
  type ReplacedEdit,
} from "../../models/sync/replacedEdit";
import { countRows } from "../countRows";
import type { Transaction } from "../Notebook";
import { selectVersions } from "../versions";
import { writeChanges } from "../writeChanges";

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

/** Writes the discarded value as a new edit, recreating the record if it was deleted. */
export async function restoreReplacedEdit(
  transaction: Transaction,
  { id: editId, recordId: id, type, data, lostValue }: ReplacedEdit,
): Promise<void> {
  if (!isEntityType(type)) throw new Error(`Cannot restore a record of unknown type=${type}`);
  const current = (await selectVersions(transaction, [id])).get(id);
  const change: RecordChange =
    current?.isDeleted === false
      ? { operation: "update", type, id, data: buildRestoredFields(lostValue, data, current.data) }
      : { operation: "create", type, id, data };
  await writeChanges(transaction, [change]);
  await deleteReplacedEdits(transaction, [editId]);
}

function buildRestoredFields(
  lostValue: LostValue,
  lostData: RecordData,
  currentData: RecordData,
): RecordData {
  if (lostValue.kind === "record") return lostData;
  if (lostValue.kind === "fields") return lostValue.values;

  const { listField, item, fields } = lostValue;
  const currentValue = currentData[listField];
  const items = isItemList(currentValue) ? currentValue : [];
  const restoredItems = items.some(({ id }) => id === item.id)
    ? items.map((other) => (other.id === item.id ? { ...other, ...pick(item, fields) } : other))
    : [...items, item];
  return { [listField]: restoredItems };
}
