import { pick, union } from "es-toolkit";

import { isEntityType } from "../../models/entities";
import type { RecordChange, RecordData } from "../../models/recordChange";
import { RecordNotFoundError } from "../../models/recordErrors";
import { LINK_FIELDS } from "../../models/recordLinks";
import { isItemList, type LostValue, type ReplacedEdit } from "../../models/sync/replacedEdit";
import type { Transaction } from "../Notebook";
import { selectRecords } from "../selectRecords";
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

/** Skips the records of an archived course: a piece can outlive the course that used it. */
async function restoreDependents(
  transaction: Transaction,
  { recordId, dependents = [], links = [] }: ReplacedEdit,
): Promise<void> {
  const courses = await selectRecords(transaction, "course");
  const isWritable = (data: RecordData) =>
    !courses.some(({ id, archived }) => archived && id === data.courseId);

  const creations = dependents.flatMap(({ type, id, data }): RecordChange[] =>
    isEntityType(type) && isWritable(data) ? [{ operation: "create", type, id, data }] : [],
  );
  await writeChanges(transaction, creations);

  const linkedVersions = await selectVersions(
    transaction,
    links.map(({ id }) => id),
  );
  const updates = links.flatMap(({ id, type }): RecordChange[] => {
    const version = linkedVersions.get(id);
    if (!version || version.isDeleted || !isWritable(version.data)) return [];
    const field = LINK_FIELDS[type];
    const data = { [field]: union(version.data[field] as string[], [recordId]) };
    return [{ operation: "update", type, id, data }];
  });
  await writeChanges(transaction, updates);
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
