import { pick } from "es-toolkit";

import { isEntityType } from "../../models/entities";
import type { RecordChange, RecordData } from "../../models/recordChange";
import { RecordNotFoundError } from "../../models/recordErrors";
import { isItemList, type LostValue, type ReplacedEdit } from "../../models/sync/replacedEdit";
import type { Transaction } from "../Notebook";
import { selectRecord } from "../selectRecords";
import { updateStudentLinks } from "../studentLinks";
import { selectVersions } from "../versions";
import { writeChanges } from "../writeChanges";
import { listParentIds } from "./orphanedEdits";
import { deleteReplacedEdits, selectReplacedEdits } from "./replacedEdits";

/**
 * Writes the discarded value as a new edit. A deleted record is recreated, with what was deleted
 * with it and with the deleted student, group, activity or piece that it belongs to.
 */
export async function restoreReplacedEdit(
  transaction: Transaction,
  edit: ReplacedEdit,
): Promise<void> {
  const { recordId: id, type, data, lostValue } = edit;
  if (!isEntityType(type)) throw new Error(`Cannot restore a record of unknown type=${type}`);
  await restoreDeletedParents(transaction, data);

  const current = (await selectVersions(transaction, [id])).get(id);
  const change: RecordChange =
    current?.isDeleted === false
      ? { operation: "update", type, id, data: buildRestoredFields(lostValue, data, current.data) }
      : { operation: "create", type, id, data };
  await writeChanges(transaction, [change]);
  await restoreDependents(transaction, edit);
  await deleteReplacedEdits(transaction, [edit.id]);
}

/** Rejects if a deleted parent is no longer listed, since the restored record would stay hidden. */
async function restoreDeletedParents(transaction: Transaction, data: RecordData): Promise<void> {
  for (const parentId of listParentIds(data)) {
    const parent = (await selectVersions(transaction, [parentId])).get(parentId);
    if (!parent?.isDeleted) continue;
    const edits = await selectReplacedEdits(transaction);
    const parentEdit = edits.find(({ recordId }) => recordId === parentId);
    if (!parentEdit) throw new RecordNotFoundError(parent.type, parentId);
    await restoreReplacedEdit(transaction, parentEdit);
  }
}

async function restoreDependents(
  transaction: Transaction,
  { recordId, dependents = [], links = [] }: ReplacedEdit,
): Promise<void> {
  await writeChanges(
    transaction,
    dependents.flatMap(({ type, id, data }) =>
      isEntityType(type) ? { operation: "create", type, id, data } : [],
    ),
  );
  for (const link of links) {
    if (!(await selectRecord(transaction, link.type, link.id))) continue;
    await updateStudentLinks(transaction, [{ ...link, addedIds: [recordId] }]);
  }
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
