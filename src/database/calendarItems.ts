import { sortBy, union } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import {
  type ActivityItem,
  type CalendarItem,
  toActivityItem,
  toAssessmentItem,
} from "../models/calendarItem";
import { AGENDA_TOPICS, type AgendaQuery, attachTargets, selectAgenda } from "./agenda";
import { ASSESSMENT_TOPICS, selectSubjectAssessments } from "./assessments";
import type { ChangeTopic } from "./Notebook";
import { selectRecordsByIds } from "./selectRecords";

export const CALENDAR_TOPICS = union<ChangeTopic>(AGENDA_TOPICS, ASSESSMENT_TOPICS);

/** Returns the items by date: each day's assessments, then its activities by start. */
export async function selectCalendarItems(
  reader: SqlReader,
  query: AgendaQuery,
): Promise<CalendarItem[]> {
  const assessments = (await selectSubjectAssessments(reader, query)).filter(
    ({ student }) => query.targetIds?.includes(student.id) ?? true,
  );
  const agendaItems = await selectAgenda(reader, query);
  const items = [...assessments.map(toAssessmentItem), ...agendaItems.map(toActivityItem)];
  return sortBy(items, ["date"]);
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
