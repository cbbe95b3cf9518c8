import { sortBy, union } from "es-toolkit";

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
import { AGENDA_TOPICS, type AgendaQuery, attachTargets, selectAgenda } from "./agenda";
import { ASSESSMENT_TOPICS, selectSubjectAssessments } from "./assessments";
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

/** `updated_at` of the courses and of what yields the items of `courseId`, by record id. */
export type CalendarVersions = Map<string, { type: string; updatedAt: number }>;

export async function selectCalendarVersions(
  reader: SqlReader,
  courseId: string,
): Promise<CalendarVersions> {
  const rows = await reader.query<{ id: string; type: string; updatedAt: number }>(
    `SELECT id, type, updated_at AS updatedAt FROM live_records
     WHERE type IN ('student', 'group', 'subjectRecord', 'activity') AND course_id = ?
     UNION ALL SELECT id, type, updated_at FROM live_records WHERE type = 'course'
     UNION ALL SELECT id, type, updated_at FROM records
     WHERE is_deleted = 1 AND type = 'activity' AND course_id = ?`,
    [courseId, courseId],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
