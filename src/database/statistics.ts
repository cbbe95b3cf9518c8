import { compact, countBy, sumBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { ActivityType } from "../models/activity";
import type { AssignmentStatus } from "../models/assignment";
import type { GradeScale } from "../models/course";
import {
  type CategoryStatistics,
  type CategoryTotal,
  GRADE_BANDS,
  type ResultStatistics,
  type StatisticsScope,
} from "../models/statistics";

interface MonthRow {
  month: string;
  participationCount: number;
  attendedCount: number;
  gradeSum: number;
  /** The band of each grade, separated by commas. */
  bandList: string | null;
}

/** Each clause binds `scopeId`; `students` binds today's date after it. */
function buildScopeClauses({ courseId, groupId }: StatisticsScope) {
  const owner = groupId === null ? "course_id = ?" : "group_id = ?";
  const members = `id IN (SELECT member.value FROM live_records AS owner,
    json_each(owner.data, '$.studentIds') AS member WHERE owner.id = ?)`;
  return {
    scopeId: groupId ?? courseId,
    activities: `type = 'activity' AND ${owner} AND status = 'completed'`,
    assignments: `type = 'assignment' AND ${owner}`,
    students: `type = 'student' AND ${groupId === null ? owner : members}
      AND coalesce(data ->> 'withdrawnAt' > ?, TRUE)`,
  };
}

export async function selectResultStatistics(
  reader: SqlReader,
  scope: StatisticsScope & { gradeScale: GradeScale },
): Promise<ResultStatistics> {
  const { scopeId, activities, students } = buildScopeClauses(scope);
  const [[counts], rows] = await Promise.all([
    reader.query<{ studentCount: number; activityCount: number }>(
      `SELECT
         (SELECT count(*) FROM live_records WHERE ${students}) AS studentCount,
         (SELECT count(*) FROM visible_records WHERE ${activities}) AS activityCount`,
      [scopeId, scope.today, scopeId],
    ),
    selectMonthRows(reader, scope),
  ]);

  const bands = JSON.parse(`[${compact(rows.map((row) => row.bandList)).join()}]`) as number[];
  const countsByBand = countBy(bands, (band) => band);
  return {
    studentCount: counts?.studentCount ?? 0,
    activityCount: counts?.activityCount ?? 0,
    participationCount: sumBy(rows, (row) => row.participationCount),
    attendedCount: sumBy(rows, (row) => row.attendedCount),
    averageGrade: bands.length === 0 ? null : sumBy(rows, (row) => row.gradeSum) / bands.length,
    gradeBands: GRADE_BANDS.map((band) => ({ category: band, total: countsByBand[band] ?? 0 })),
    months: rows.map(({ month, participationCount, attendedCount }) => ({
      month,
      participationCount,
      attendedCount,
    })),
  };
}

/**
 * Has the rows and the grade rule of the `results` view, which would read each activity's row.
 * Grouping by `start` first follows the index; grouping by month or band sorts every participation.
 */
function selectMonthRows(reader: SqlReader, scope: StatisticsScope & { gradeScale: GradeScale }) {
  const { scopeId, activities } = buildScopeClauses(scope);
  return reader.query<MonthRow>(
    `WITH result AS (
       SELECT activity.start, attendance,
         coalesce(participation.grade, iif(attendance = 'absent', NULL, activity.grade)) AS grade
       FROM (SELECT id, start, grade FROM visible_records WHERE ${activities}) AS activity
       CROSS JOIN visible_records AS participation
         ON activity_id = activity.id AND type = 'participation'
     ), totals AS (
       SELECT start, count(*) AS participation_count, sum(attendance <> 'absent') AS attended_count,
         total(grade) AS grade_sum,
         group_concat(max(?, CAST(grade * 10 / ? AS INTEGER))) AS band_list
       FROM result GROUP BY start
     )
     SELECT substr(start, 1, 7) AS month, sum(participation_count) AS participationCount,
       sum(attended_count) AS attendedCount, total(grade_sum) AS gradeSum,
       group_concat(band_list) AS bandList
     FROM totals GROUP BY month ORDER BY month`,
    [scopeId, GRADE_BANDS[0], scope.gradeScale],
  );
}

export async function selectCategoryStatistics(
  reader: SqlReader,
  scope: StatisticsScope,
): Promise<CategoryStatistics> {
  const { scopeId, activities, assignments, students } = buildScopeClauses(scope);
  const { today } = scope;

  const selectTotals = <Category>(sql: string, parameters = [scopeId]) =>
    reader.query<CategoryTotal<Category>>(`${sql} GROUP BY category`, parameters);

  return {
    // The difference of two YYYYMMDD numbers has the completed years in its ten-thousands.
    ages: await selectTotals<number>(
      `SELECT (replace(?, '-', '') - replace(data ->> 'birthDate', '-', '')) / 10000 AS category,
         count(*) AS total
       FROM live_records WHERE ${students} AND category IS NOT NULL`,
      [today, scopeId, today],
    ),
    instruments: await selectTotals<string>(
      `SELECT data ->> 'instrument' AS category, count(*) AS total
       FROM live_records WHERE ${students}`,
      [scopeId, today],
    ),
    activityTypes: await selectTotals<ActivityType>(
      `SELECT data ->> 'type' AS category, count(*) AS total FROM visible_records WHERE ${activities}`,
    ),
    roomMinutes: await selectTotals<string>(
      `SELECT data ->> 'room' AS category, sum(data ->> 'durationMin') AS total
       FROM visible_records WHERE ${activities}`,
    ),
    assignmentStatuses: await selectTotals<AssignmentStatus>(
      `SELECT status AS category, count(*) AS total FROM visible_records WHERE ${assignments}`,
    ),
    ...(await selectPieceTotals(reader, scope)),
  };
}

/** Counts each piece once if it is assigned and not dropped, or was in a completed activity. */
async function selectPieceTotals(reader: SqlReader, scope: StatisticsScope) {
  const { scopeId, activities, assignments } = buildScopeClauses(scope);
  const rows = await reader.query<CategoryTotal & { field: string }>(
    `WITH used (id) AS (
       SELECT piece_id FROM visible_records WHERE ${assignments} AND status <> 'dropped'
       UNION
       SELECT listed.value FROM (SELECT data FROM visible_records WHERE ${activities}) AS activity,
         json_each(activity.data, '$.pieceIds') AS listed
     ), fields (field) AS (VALUES ('composer'), ('style'), ('genre'))
     SELECT field, piece.data ->> field AS category, count(*) AS total
     FROM used CROSS JOIN live_records AS piece ON piece.id = used.id CROSS JOIN fields
     GROUP BY field, category`,
    [scopeId, scopeId],
  );
  const getTotals = (field: string) => rows.filter((row) => row.field === field);
  return {
    composers: getTotals("composer"),
    styles: getTotals("style"),
    genres: getTotals("genre"),
  };
}
