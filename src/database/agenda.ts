import { difference, sortBy, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import { type DateRange, getDatePart, joinDateTime } from "../models/dates";
import { type AgendaItem, listOccurrences, listWeekdays } from "../models/occurrences";
import { isEnrolledOn } from "../models/student";
import { getReferencedId, getTargetId, type Target } from "../models/target";
import { selectCourse } from "./cachedRecords";
import { selectRecord, selectRecordsWhere } from "./selectRecords";
import { selectTargets, selectTimetableTargets } from "./targets";

export const AGENDA_TOPICS = ["course", "student", "group", "activity"] as const;

export interface AgendaQuery extends DateRange {
  courseId: string;
  /** Limits the agenda to these students and groups. */
  targetIds?: string[];
  /** Leaves out completed and cancelled activities. */
  status?: "planned";
}

/** Identifies an agenda item. An occurrence is not stored, so it is found through its date. */
export interface AgendaItemQuery {
  courseId: string;
  activityId: string;
  date: string;
}

/** Returns the stored activities, cancelled ones included, and the free occurrences, by start. */
export async function selectAgenda(reader: SqlReader, query: AgendaQuery): Promise<AgendaItem[]> {
  const [course, targets, activities] = await Promise.all([
    selectCourse(reader, query.courseId),
    query.targetIds
      ? selectTargets(reader, query.targetIds)
      : selectTimetableTargets(reader, query.courseId, listWeekdays(query)),
    selectActivities(reader, query),
  ]);
  if (!course) return [];

  const [occurrences, storedItems] = await Promise.all([
    omitReplacedOccurrences(reader, listOccurrences(course, targets, query)),
    attachTargets(reader, activities, targets),
  ]);
  return sortBy(
    [...storedItems.filter((item) => !isClassAfterWithdrawal(item)), ...occurrences],
    [(item) => item.activity.start, (item) => item.activity.id],
  );
}

export async function selectAgendaItem(
  reader: SqlReader,
  query: AgendaItemQuery,
): Promise<AgendaItem | null> {
  const activity = await selectRecord(reader, "activity", query.activityId);
  const [item] = activity
    ? await attachTargets(reader, [activity])
    : await omitReplacedOccurrences(reader, await selectMatchingOccurrences(reader, query));
  return item ?? null;
}

async function selectMatchingOccurrences(
  reader: SqlReader,
  { courseId, activityId, date }: AgendaItemQuery,
): Promise<AgendaItem[]> {
  const range = { startDate: date, endDate: date };
  const [course, targets] = await Promise.all([
    selectCourse(reader, courseId),
    selectTimetableTargets(reader, courseId, listWeekdays(range)),
  ]);
  if (!course) return [];
  return listOccurrences(course, targets, range).filter((item) => item.activity.id === activityId);
}

/** Skips an activity whose student or group is missing: synced records arrive in any order. */
export async function attachTargets(
  reader: SqlReader,
  activities: Activity[],
  loadedTargets: Target[] = [],
): Promise<AgendaItem[]> {
  const missingIds = difference(
    uniq(activities.map(getReferencedId)),
    loadedTargets.map(getTargetId),
  );
  const targets = [...loadedTargets, ...(await selectTargets(reader, missingIds))];
  const targetsById = new Map(targets.map((target) => [getTargetId(target), target]));
  return activities.flatMap((activity) => {
    const target = targetsById.get(getReferencedId(activity));
    return target ? [{ activity, target, isStored: true }] : [];
  });
}

/** Such a class stays stored, so reinstating the student brings its plan back. */
export function isClassAfterWithdrawal({ activity, target }: AgendaItem): boolean {
  return (
    activity.type === "class" &&
    activity.status === "planned" &&
    target.kind === "student" &&
    !isEnrolledOn(target.student, getDatePart(activity.start))
  );
}

function selectActivities(reader: SqlReader, query: AgendaQuery): Promise<Activity[]> {
  const clause = "course_id = ? AND start BETWEEN ? AND ? AND status = coalesce(?, status)";
  const parameters = [
    query.courseId,
    joinDateTime(query.startDate, "00:00"),
    joinDateTime(query.endDate, "23:59"),
    query.status ?? null,
  ];
  if (!query.targetIds) return selectRecordsWhere(reader, "activity", clause, parameters);
  return selectRecordsWhere(
    reader,
    "activity",
    `${clause} AND coalesce(student_id, group_id) IN (SELECT value FROM json_each(?))`,
    [...parameters, JSON.stringify(query.targetIds)],
  );
}

/** A stored activity replaces its week's occurrence even after it is moved or deleted. */
export async function omitReplacedOccurrences(
  reader: SqlReader,
  occurrences: AgendaItem[],
): Promise<AgendaItem[]> {
  if (occurrences.length === 0) return [];
  const rows = await reader.query<{ id: string }>(
    "SELECT id FROM records WHERE id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(occurrences.map((item) => item.activity.id))],
  );
  const replacedIds = new Set(rows.map((row) => row.id));
  return occurrences.filter((item) => !replacedIds.has(item.activity.id));
}
