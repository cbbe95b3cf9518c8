import { groupBy, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import { type DateRange, joinDateTime } from "../models/dates";
import type { Participation } from "../models/participation";
import type { ReportEntry, ResultTotals } from "../models/report";
import type { Target } from "../models/target";
import { selectJsonArray } from "./selectJson";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";

/** Students or groups, and the period of their reports. */
export interface ReportScope {
  kind: Target["kind"];
  targetIds: string[];
  range: DateRange;
}

export type ByTargetId<Item> = Partial<Record<string, Item[]>>;

/** Activities by id. The batches of one export share it, since a group's members share them. */
export type ActivityCache = Map<string, Activity>;

/** The rows of `view` in scope. CROSS JOIN makes SQLite look each target up in its index. */
function buildScopeSource(
  view: "results" | "live_records",
  { kind, targetIds, range }: ReportScope,
) {
  return {
    source: `(SELECT value AS target_id FROM json_each(?))
      CROSS JOIN ${view} ON ${kind}_id = target_id AND start BETWEEN ? AND ?`,
    parameters: [
      JSON.stringify(targetIds),
      joinDateTime(range.startDate, "00:00"),
      joinDateTime(range.endDate, "23:59"),
    ],
  };
}

export async function selectResultTotals(
  reader: SqlReader,
  scope: ReportScope,
): Promise<ByTargetId<ResultTotals>> {
  const { source, parameters } = buildScopeSource("results", scope);
  const rows = await reader.query<ResultTotals>(
    `SELECT
       student_id AS studentId,
       group_id AS groupId,
       sum(attendance = 'present') AS presentCount,
       sum(attendance = 'late') AS lateCount,
       sum(attendance = 'absent') AS absentCount,
       sum(attendance = 'absent'
         AND (SELECT data ->> 'isExcused' FROM records WHERE id = participation_id)) AS excusedCount,
       count(grade) AS gradeCount,
       total(grade) AS gradeSum
     FROM ${source} GROUP BY student_id, group_id`,
    parameters,
  );
  return groupBy(rows, (row) => row[`${scope.kind}Id`] ?? "");
}

/** The completed activities, in chronological order. */
export function selectEntries(
  reader: SqlReader,
  scope: ReportScope,
  activityCache: ActivityCache,
): Promise<ByTargetId<ReportEntry>> {
  return scope.kind === "group"
    ? selectGroupEntries(reader, scope)
    : selectStudentEntries(reader, scope, activityCache);
}

async function selectGroupEntries(reader: SqlReader, scope: ReportScope) {
  const { source, parameters } = buildScopeSource("live_records", scope);
  const rows = await reader.query<{ data: string }>(
    `SELECT data FROM ${source} WHERE type = 'activity' AND status = 'completed' ORDER BY start`,
    parameters,
  );
  const entries = rows.map(({ data }) => ({
    activity: JSON.parse(data) as Activity,
    participation: null,
  }));
  return groupBy(entries, ({ activity }) => activity.groupId ?? "");
}

async function selectStudentEntries(
  reader: SqlReader,
  scope: ReportScope,
  activityCache: ActivityCache,
) {
  const { source, parameters } = buildScopeSource("results", scope);
  const participations = await selectJsonArray<Participation>(
    reader,
    `SELECT json_group_array(
       json((SELECT data FROM records WHERE id = participation_id)) ORDER BY start
     ) AS data FROM ${source}`,
    parameters,
  );
  const missingIds = uniq(participations.map(({ activityId }) => activityId)).filter(
    (id) => !activityCache.has(id),
  );
  for (const activity of await selectRecordsByIds(reader, "activity", missingIds)) {
    activityCache.set(activity.id, activity);
  }
  const entries = participations.flatMap((participation) => {
    const activity = activityCache.get(participation.activityId);
    return activity ? { activity, participation } : [];
  });
  return groupBy(entries, ({ participation }) => participation.studentId);
}

/** The records of `type` that belong to the students or groups `targetIds`. */
export function selectOwnedRecords<Type extends "assignment" | "subjectRecord" | "termGrade">(
  reader: SqlReader,
  type: Type,
  { kind, targetIds }: Pick<ReportScope, "kind" | "targetIds">,
) {
  const clause = `${kind}_id IN (SELECT value FROM json_each(?))`;
  return selectRecordsWhere(reader, type, clause, [JSON.stringify(targetIds)]);
}
