import { groupBy, mapValues, sortBy, union, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import {
  type ActivityItem,
  type CalendarItem,
  type CalendarItemType,
  getItemType,
  isTakingPlace,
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
  const assessments = (await selectSubjectAssessments(reader, query)).filter(
    ({ student }) => query.targetIds?.includes(student.id) ?? true,
  );
  const agendaItems = await selectAgenda(reader, query);
  const items = [...assessments.map(toAssessmentItem), ...agendaItems.map(toActivityItem)];
  const matchingItems = items.filter((item) => !query.type || getItemType(item) === query.type);
  return sortBy(matchingItems, ["date"]);
}

/** Returns, for each date that has any, the types of the items that take place on it. */
export async function selectTypesByDate(
  reader: SqlReader,
  query: CalendarQuery,
): Promise<Record<string, CalendarItemType[]>> {
  const items = (await selectCalendarItems(reader, query)).filter(isTakingPlace);
  return mapValues(
    groupBy(items, (item) => item.date),
    (dayItems) => uniq(dayItems.map(getItemType)),
  );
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
