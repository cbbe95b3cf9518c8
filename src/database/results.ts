import { compact } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { ResultSummary } from "../models/results";

export const RESULT_TOPICS = ["activity", "participation", "student", "group"] as const;

/** The aggregates over the `results` view that form a `ResultSummary`. */
export const RESULT_SUMMARY_COLUMNS = `
  count(*) AS participationCount,
  total(attendance <> 'absent') AS attendedCount,
  avg(grade) AS averageGrade`;

/** The results of the group whose id it binds. CROSS JOIN makes SQLite start from the activities. */
export const GROUP_RESULTS = `(SELECT id FROM live_records WHERE type = 'activity' AND group_id = ?) AS held
  CROSS JOIN results ON activity_id = held.id`;

export interface ResultQuery {
  studentIds: string[];
  /** Counts only this group's activities. */
  groupId?: string;
}

/** Returns totals by student id. A student without a completed activity has no entry. */
export async function selectResultSummaries(
  reader: SqlReader,
  { studentIds, groupId }: ResultQuery,
): Promise<Record<string, ResultSummary>> {
  // A group has far fewer participations than its members have in all their activities. The unary
  // plus keeps SQLite from using the index of students.
  const source = groupId
    ? `${GROUP_RESULTS} WHERE +student_id IN (SELECT value FROM json_each(?))`
    : "json_each(?) AS requested CROSS JOIN results ON student_id = requested.value";
  const rows = await reader.query<ResultSummary & { studentId: string }>(
    `SELECT student_id AS studentId, ${RESULT_SUMMARY_COLUMNS} FROM ${source} GROUP BY student_id`,
    compact([groupId, JSON.stringify(studentIds)]),
  );
  return Object.fromEntries(rows.map(({ studentId, ...summary }) => [studentId, summary]));
}
