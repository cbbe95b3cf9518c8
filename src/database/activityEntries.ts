import { sortBy, uniqBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import { type ActivityEntry, getCompletionWindow } from "../models/activityEntry";
import type { AttendanceCounts } from "../models/attendance";
import { addDaysToDate } from "../models/dates";
import type { AgendaItem } from "../models/occurrences";
import type { Participation } from "../models/participation";
import { getReferencedId, type TargetReference } from "../models/target";
import {
  AGENDA_TOPICS,
  type AgendaQuery,
  attachTargets,
  isClassAfterWithdrawal,
  selectAgenda,
} from "./agenda";
import { selectJsonRows } from "./selectJson";
import { selectRecords, selectRecordsByIds, selectRecordsWhere } from "./selectRecords";
import { selectStudentGroups } from "./targets";

export const ACTIVITY_ENTRY_TOPICS = [...AGENDA_TOPICS, "participation"] as const;

// Reaches past the longest holiday inside a course.
const UPCOMING_OCCURRENCE_DAYS = 35;

export interface TargetActivitiesQuery extends TargetReference {
  courseId: string;
  today: string;
}

export async function selectActivityEntries(
  reader: SqlReader,
  query: AgendaQuery,
): Promise<ActivityEntry[]> {
  return attachResults(reader, await selectAgenda(reader, query));
}

/**
 * Returns, by start, a target's stored activities and its occurrences around `today`. A student's
 * include group activities: completed ones by participation, the others by current membership.
 */
export async function selectTargetActivities(
  reader: SqlReader,
  query: TargetActivitiesQuery,
): Promise<ActivityEntry[]> {
  const { courseId, studentId, today } = query;
  const targetId = getReferencedId(query);
  const groups = studentId ? await selectStudentGroups(reader, courseId, studentId) : [];
  const groupIds = groups.map((group) => group.id);
  const agenda = await selectAgenda(reader, {
    courseId,
    startDate: getCompletionWindow(today).startDate,
    endDate: addDaysToDate(today, UPCOMING_OCCURRENCE_DAYS),
    targetIds: [targetId, ...groupIds],
  });

  const activities = studentId
    ? await selectStudentActivities(reader, studentId, groupIds, today)
    : await selectRecords(reader, "activity", { groupId: targetId });
  const items = uniqBy(
    [
      ...(await attachTargets(reader, activities)).filter((item) => !isClassAfterWithdrawal(item)),
      ...agenda.filter(({ activity }) => activity.status !== "completed"),
    ],
    (item) => item.activity.id,
  );
  return attachResults(reader, sortBy(items, [(item) => item.activity.start]), studentId);
}

async function selectStudentActivities(
  reader: SqlReader,
  studentId: string,
  groupIds: string[],
  today: string,
): Promise<Activity[]> {
  const activities = await selectRecords(reader, "activity", { studentId });
  const participations = await selectRecords(reader, "participation", { studentId });
  const activityIds = participations.map((participation) => participation.activityId);
  const participatedActivities = await selectRecordsByIds(reader, "activity", activityIds);
  activities.push(...participatedActivities.filter(({ status }) => status === "completed"));

  for (const groupId of groupIds) {
    const groupActivities = await selectRecordsWhere(
      reader,
      "activity",
      "group_id = ? AND start >= ? AND status <> 'completed'",
      [groupId, today],
    );
    activities.push(...groupActivities);
  }
  return activities;
}

/** With `studentId`, a group's activity carries that student's participation instead of counts. */
async function attachResults(
  reader: SqlReader,
  items: AgendaItem[],
  studentId: string | null = null,
): Promise<ActivityEntry[]> {
  const activities = items.filter((item) => item.isStored).map((item) => item.activity);
  const listIds = (subset: Activity[]) => JSON.stringify(subset.map(({ id }) => id));
  const groupActivities = studentId ? [] : activities.filter(({ groupId }) => groupId);
  const [participations, countRows] = await Promise.all([
    studentId
      ? selectRecords(reader, "participation", { studentId })
      : selectParticipations(reader, listIds(activities.filter(({ groupId }) => !groupId))),
    selectAttendanceCounts(reader, listIds(groupActivities)),
  ]);

  const participationsById = new Map(participations.map((record) => [record.activityId, record]));
  const countsById = new Map(countRows.map(({ activityId, ...counts }) => [activityId, counts]));
  return items.map((item) => ({
    ...item,
    participation: participationsById.get(item.activity.id),
    attendanceCounts: countsById.get(item.activity.id),
  }));
}

function selectAttendanceCounts(reader: SqlReader, activityIdsJson: string) {
  return reader.query<AttendanceCounts & { activityId: string }>(
    `SELECT
       activity_id AS activityId,
       sum(attendance = 'present') AS present,
       sum(attendance = 'late') AS late,
       sum(attendance = 'absent') AS absent
     FROM json_each(?) AS requested CROSS JOIN visible_records ON activity_id = requested.value
     WHERE visible_records.type = 'participation' GROUP BY activity_id`,
    [activityIdsJson],
  );
}

function selectParticipations(
  reader: SqlReader,
  activityIdsJson: string,
): Promise<Participation[]> {
  // CROSS JOIN fixes the join order, so each activity is one index lookup.
  return selectJsonRows<Participation>(
    reader,
    `SELECT record.data FROM json_each(?) AS requested
     CROSS JOIN live_records AS record ON record.activity_id = requested.value
     WHERE record.type = 'participation'`,
    [activityIdsJson],
  );
}
