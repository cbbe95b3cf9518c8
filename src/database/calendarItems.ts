import { sortBy, union, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import {
  type ActivityItem,
  type AssessmentItem,
  type CalendarItem,
  type CalendarItemType,
  getItemType,
  toActivityItem,
  toAssessmentItem,
} from "../models/calendarItem";
import { getToday, MAX_DATE } from "../models/dates";
import { AGENDA_TOPICS, type AgendaQuery, attachTargets, selectAgenda } from "./agenda";
import { ASSESSMENT_TOPICS, selectSubjectAssessments } from "./assessments";
import { selectLinkedItemIds } from "./calendarEvents";
import { selectDependentRecords } from "./dependentRecords";
import type { ChangeTopic } from "./Notebook";
import { selectRecordsByIds } from "./selectRecords";

export const CALENDAR_TOPICS = union<ChangeTopic>(AGENDA_TOPICS, ASSESSMENT_TOPICS);

export interface CalendarQuery extends AgendaQuery {
  type?: CalendarItemType;
}

/** Returns the items by date: each day's assessments, then its activities by start. */
export async function selectCalendarItems(
  reader: SqlReader,
  query: CalendarQuery,
): Promise<CalendarItem[]> {
  const [assessments, agendaItems] = await Promise.all([
    selectAssessmentItems(reader, query),
    selectAgenda(reader, query),
  ]);
  const items = [...assessments, ...agendaItems.map(toActivityItem)];
  const matchingItems = items.filter((item) => !query.type || getItemType(item) === query.type);
  return sortBy(matchingItems, ["date"]);
}

export async function selectAssessmentItems(
  reader: SqlReader,
  query: AgendaQuery,
): Promise<AssessmentItem[]> {
  const assessments = await selectSubjectAssessments(reader, query);
  return assessments
    .filter(({ student }) => query.targetIds?.includes(student.id) ?? true)
    .map(toAssessmentItem);
}

export async function selectActivityIds(reader: SqlReader, courseId: string): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM live_records WHERE type = 'activity' AND course_id = ?",
    [courseId],
  );
  return rows.map((row) => row.id);
}

export async function selectActivityItems(
  reader: SqlReader,
  activityIds: string[],
): Promise<ActivityItem[]> {
  const activities = await selectRecordsByIds(reader, "activity", activityIds);
  return (await attachTargets(reader, activities)).map(toActivityItem);
}

export interface ChangedRecord {
  id: string;
  type: string;
}

/** Storing a record replaces its row, so every write raises the highest rowid. */
export async function selectLastRowId(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ rowId: number | null }>(
    "SELECT max(rowid) AS rowId FROM records",
  );
  return row?.rowId ?? 0;
}

/** Returns up to `limit` of the records that yield calendar items and were stored after `rowId`. */
export function selectChangedRecords(
  reader: SqlReader,
  { courseId, rowId, limit }: { courseId: string; rowId: number; limit: number },
) {
  return reader.query<ChangedRecord>(
    `SELECT id, type FROM records
     WHERE rowid > ? AND type IN (SELECT value FROM json_each(?)) AND coalesce(course_id = ?, TRUE)
     LIMIT ?`,
    [rowId, JSON.stringify(CALENDAR_TOPICS), courseId, limit],
  );
}

/**
 * Returns the items that depend on `records`, none of which is a course. `itemIds` also names the
 * linked items that they no longer yield.
 */
export async function selectAffectedItems(
  reader: SqlReader,
  courseId: string,
  records: ChangedRecord[],
): Promise<{ items: CalendarItem[]; itemIds: string[] }> {
  const listIds = (list: ChangedRecord[], type: string) =>
    uniq(list.filter((record) => record.type === type).map(({ id }) => id));
  const [studentIds, groupIds] = [listIds(records, "student"), listIds(records, "group")];
  const affectedRecords = [
    ...records,
    ...(await selectDependentRecords(reader, "student", studentIds)),
    ...(await selectDependentRecords(reader, "group", groupIds)),
  ];
  const activityIds = listIds(affectedRecords, "activity");
  const subjectRecordIds = listIds(affectedRecords, "subjectRecord");
  const targetIds = [...studentIds, ...groupIds];

  const upcoming = { courseId, startDate: getToday(), endDate: MAX_DATE };
  const agenda = targetIds.length > 0 ? await selectAgenda(reader, { ...upcoming, targetIds }) : [];
  const assessments =
    subjectRecordIds.length > 0 ? await selectAssessmentItems(reader, upcoming) : [];
  const items = [
    ...(await selectActivityItems(reader, activityIds)),
    ...agenda.filter((item) => !item.isStored).map(toActivityItem),
    ...assessments.filter(({ subjectRecordId }) => subjectRecordIds.includes(subjectRecordId)),
  ];
  const linkedIds = await selectLinkedItemIds(reader, [...targetIds, ...subjectRecordIds]);
  return { items, itemIds: uniq([...activityIds, ...items.map(({ id }) => id), ...linkedIds]) };
}
