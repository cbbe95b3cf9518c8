import type { Activity } from "../models/activity";
import { ActivityStatusError } from "../models/activityErrors";
import { findOccurrenceToTakeOver } from "../models/activityPlanning";
import { isParticipationUntouched } from "../models/attendance";
import { getDatePart } from "../models/dates";
import type { AgendaItem } from "../models/occurrences";
import { buildParticipation } from "../models/participation";
import {
  createRecord,
  deleteRecord,
  type RecordChange,
  saveRecord,
  updateRecord,
} from "../models/recordChange";
import { RecordNotFoundError } from "../models/recordErrors";
import { getReferencedId } from "../models/target";
import { selectMembers } from "./activityDetail";
import { selectAgenda } from "./agenda";
import type { Transaction } from "./Notebook";
import { loadRecord, selectRecord, selectRecords } from "./selectRecords";
import { writeChanges } from "./writeChanges";

/** An activity as a screen last read it. The first write to an occurrence stores it. */
export type ActivitySource = Pick<AgendaItem, "activity" | "isStored">;

export interface ActivityUpdate {
  item: ActivitySource;
  fields: Partial<Activity>;
  /** The values of `fields` that the teacher typed over. */
  original?: Partial<Activity>;
}

export interface ActivityEdit {
  /** Null for a new activity. */
  original: ActivitySource | null;
  edited: Activity;
  /** The cancelled class that `edited` makes up for. */
  makeUpForId?: string;
}

/** Returns the activity as it is now, which can differ from what the screen read. */
export async function loadActivity(
  transaction: Transaction,
  { activity, isStored }: ActivitySource,
): Promise<Activity> {
  const storedActivity = await selectRecord(transaction, "activity", activity.id);
  if (!storedActivity && isStored) throw new RecordNotFoundError("activity", activity.id);
  return storedActivity ?? activity;
}

/** Writes `changes`, after storing `item` if it is an occurrence. */
export function writeActivityChanges(
  transaction: Transaction,
  { activity, isStored }: ActivitySource,
  changes: RecordChange[],
): Promise<void> {
  const creation = isStored ? [] : [createRecord("activity", activity)];
  return writeChanges(transaction, [...creation, ...changes]);
}

/** Edits one activity; a new `start` moves it. */
export function updateActivity(
  transaction: Transaction,
  { item, fields, original }: ActivityUpdate,
): Promise<void> {
  return writeActivityChanges(transaction, item, [
    updateRecord("activity", item.activity.id, fields, original),
  ]);
}

/** Marks every member without a participation present. Completing twice has no effect. */
export async function completeActivity(
  transaction: Transaction,
  item: ActivitySource,
): Promise<void> {
  const activity = await loadActivity(transaction, item);
  if (activity.status === "completed") return;
  if (activity.status === "cancelled") throw new ActivityStatusError("complete", activity);

  const [members, participations] = await Promise.all([
    selectMembers(transaction, activity),
    selectRecords(transaction, "participation", { activityId: activity.id }),
  ]);
  const memberIds = new Set(members.map(({ id }) => id));
  const obsoleteParticipations = participations.filter(
    (participation) =>
      !memberIds.has(participation.studentId) && isParticipationUntouched(participation),
  );
  await writeActivityChanges(transaction, item, [
    updateRecord("activity", activity.id, { status: "completed" }),
    ...[...memberIds].map((id) => createRecord("participation", buildParticipation(activity, id))),
    ...obsoleteParticipations.map(({ id }) => deleteRecord("participation", id)),
  ]);
}

/** Undoes a completion or a cancellation. Attendance and grades stay, but do not count. */
export function reopenActivity(transaction: Transaction, item: ActivitySource): Promise<void> {
  return updateActivity(transaction, { item, fields: { status: "planned", isMakeUpOwed: false } });
}

export function cancelActivity(
  transaction: Transaction,
  { item, isMakeUpOwed }: { item: ActivitySource; isMakeUpOwed: boolean },
): Promise<void> {
  return updateActivity(transaction, { item, fields: { status: "cancelled", isMakeUpOwed } });
}

/** A deleted occurrence leaves a tombstone, so the timetable does not yield it again. */
export async function deleteActivity(
  transaction: Transaction,
  item: ActivitySource,
): Promise<void> {
  await writeActivityChanges(transaction, item, [
    deleteRecord("activity", item.activity.id),
    ...(await listParticipationDeletions(transaction, item.activity.id)),
  ]);
}

/** Saves the editor's contents and returns the id under which they are stored. */
export async function saveActivity(transaction: Transaction, edit: ActivityEdit): Promise<string> {
  const { original, makeUpForId } = edit;
  const edited = makeUpForId ? { ...edit.edited, isMakeUp: true } : edit.edited;
  // An activity whose target was deleted while the editor was open would be stored but never shown.
  await loadRecord(transaction, edited.studentId ? "student" : "group", getReferencedId(edited));
  if (makeUpForId) {
    await writeChanges(transaction, [
      updateRecord("activity", makeUpForId, { isMakeUpOwed: false }),
    ]);
  }

  const item = original ?? (await selectOccurrenceToTakeOver(transaction, edited));
  if (!item) {
    await writeChanges(transaction, [createRecord("activity", edited)]);
    return edited.id;
  }

  const { id, slotId, isoWeek } = item.activity;
  const hasNewTarget = getReferencedId(edited) !== getReferencedId(item.activity);
  await writeActivityChanges(transaction, item, [
    saveRecord("activity", { original: item.activity, edited: { ...edited, id, slotId, isoWeek } }),
    ...(hasNewTarget ? await listParticipationDeletions(transaction, id) : []),
  ]);
  return id;
}

async function selectOccurrenceToTakeOver(
  transaction: Transaction,
  activity: Activity,
): Promise<AgendaItem | undefined> {
  const date = getDatePart(activity.start);
  const agenda = await selectAgenda(transaction, {
    courseId: activity.courseId,
    startDate: date,
    endDate: date,
    targetIds: [getReferencedId(activity)],
  });
  return findOccurrenceToTakeOver(activity, agenda);
}

async function listParticipationDeletions(
  transaction: Transaction,
  activityId: string,
): Promise<RecordChange[]> {
  const participations = await selectRecords(transaction, "participation", { activityId });
  return participations.map(({ id }) => deleteRecord("participation", id));
}
