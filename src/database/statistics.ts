import { groupBy, sumBy } from "es-toolkit";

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

interface ResultRow {
  month: string;
  band: number | null;
  participationCount: number;
  attendedCount: number;
  gradeSum: number;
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
  const [counts] = await reader.query<{ studentCount: number; activityCount: number }>(
    `SELECT
       (SELECT count(*) FROM live_records WHERE ${students}) AS studentCount,
       (SELECT count(*) FROM visible_records WHERE ${activities}) AS activityCount`,
    [scopeId, scope.today, scopeId],
  );
  // Grouping by both dimensions reads the participations once. CROSS JOIN fixes the join order;
  // otherwise SQLite scans the participations of every course.
  const rows = await reader.query<ResultRow>(
    `SELECT
       substr(start, 1, 7) AS month,
       max(?, CAST(grade * 10 / ? AS INTEGER)) AS band,
       count(*) AS participationCount,
       sum(attendance <> 'absent') AS attendedCount,
       total(grade) AS gradeSum
     FROM (SELECT id FROM visible_records WHERE ${activities}) AS held
     CROSS JOIN results ON activity_id = held.id
     GROUP BY month, band ORDER BY month, band`,
    [GRADE_BANDS[0], scope.gradeScale, scopeId],
  );

  const gradeBands = GRADE_BANDS.map((band) => ({
    category: band,
    total: sumBy(rows, (row) => (row.band === band ? row.participationCount : 0)),
  }));
  const gradeCount = sumBy(gradeBands, ({ total }) => total);
  return {
    studentCount: counts?.studentCount ?? 0,
    activityCount: counts?.activityCount ?? 0,
    ...sumAttendance(rows),
    averageGrade: gradeCount === 0 ? null : sumBy(rows, (row) => row.gradeSum) / gradeCount,
    gradeBands,
    months: Object.entries(groupBy(rows, (row) => row.month)).map(([month, monthRows]) => ({
      month,
      ...sumAttendance(monthRows),
    })),
  };
}

function sumAttendance(rows: ResultRow[]) {
  return {
    participationCount: sumBy(rows, (row) => row.participationCount),
    attendedCount: sumBy(rows, (row) => row.attendedCount),
  };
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
