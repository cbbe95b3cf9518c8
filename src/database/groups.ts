import type { SqlReader } from "../interfaces/SqlConnection";
import { getToday } from "../models/dates";
import { deleteRecord, type RecordEdit, saveRecord } from "../models/recordChange";
import type { ResultSummary } from "../models/results";
import { applySlotValidity, listSlotMoves } from "../models/slotChanges";
import { countRecordsByType, type RecordCounts, selectDependentRecords } from "./dependentRecords";
import type { Transaction } from "./Notebook";
import { GROUP_RESULTS, RESULT_SUMMARY_COLUMNS } from "./results";
import { selectActivityMoves } from "./slotMoves";
import { writeChanges } from "./writeChanges";

export interface GroupEdit extends RecordEdit<"group"> {
  /** Whether planned future classes follow a slot whose day or time changed. */
  shouldMoveActivities: boolean;
}

export async function saveGroup(
  transaction: Transaction,
  { original, edited, shouldMoveActivities }: GroupEdit,
): Promise<void> {
  const originalSlots = original?.slots ?? [];
  const slots = applySlotValidity(originalSlots, edited.slots, getToday());
  const slotMoves = shouldMoveActivities ? listSlotMoves(originalSlots, slots) : [];
  await writeChanges(transaction, [
    saveRecord("group", { original, edited: { ...edited, slots } }),
    ...(await selectActivityMoves(transaction, { courseId: edited.courseId, slotMoves })),
  ]);
}

/** Totals over the group's completed activities, former members included. */
export async function selectGroupSummary(
  reader: SqlReader,
  groupId: string,
): Promise<ResultSummary | undefined> {
  const [summary] = await reader.query<ResultSummary>(
    `SELECT ${RESULT_SUMMARY_COLUMNS} FROM ${GROUP_RESULTS}`,
    [groupId],
  );
  return summary;
}

export async function countGroupDependents(
  reader: SqlReader,
  groupId: string,
): Promise<RecordCounts> {
  return countRecordsByType(await selectDependentRecords(reader, "group", [groupId]));
}

/** Deletes the group's activities, attendance, repertoire and term grades. Its students stay. */
export async function deleteGroup(transaction: Transaction, groupId: string): Promise<void> {
  const dependents = await selectDependentRecords(transaction, "group", [groupId]);
  await writeChanges(transaction, [
    deleteRecord("group", groupId),
    ...dependents.map(({ type, id }) => deleteRecord(type, id)),
  ]);
}
