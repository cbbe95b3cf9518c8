import type { SqlReader } from "../interfaces/SqlConnection";
import { type DateRange, joinDateTime } from "../models/dates";
import type { ResultSummary } from "../models/results";

export const RESULT_TOPICS = ["activity", "participation"] as const;

/** The aggregates over the `results` view that form a `ResultSummary`. */
export const RESULT_SUMMARY_COLUMNS = `
  count(*) AS participationCount,
  total(attendance <> 'absent') AS attendedCount,
  avg(grade) AS averageGrade`;

export interface ResultQuery {
  studentIds: string[];
  /** A group's id counts only its activities, null only individual ones; omitted, all count. */
  groupId?: string | null;
  range?: DateRange;
}

/** Returns totals by student id. A student without a completed activity has no entry. */
export async function selectResultSummaries(
  reader: SqlReader,
  { studentIds, groupId, range }: ResultQuery,
): Promise<Record<string, ResultSummary>> {
  const rows = await reader.query<ResultSummary & { studentId: string }>(
    `SELECT student_id AS studentId, ${RESULT_SUMMARY_COLUMNS}
     FROM json_each(?) AS requested CROSS JOIN results ON student_id = requested.value
     WHERE (? OR group_id IS ?) AND start BETWEEN ? AND ?
     GROUP BY student_id`,
    [
      JSON.stringify(studentIds),
      Number(groupId === undefined),
      groupId ?? null,
      joinDateTime(range?.startDate ?? "0000-01-01", "00:00"),
      joinDateTime(range?.endDate ?? "9999-12-31", "23:59"),
    ],
  );
  return Object.fromEntries(rows.map(({ studentId, ...summary }) => [studentId, summary]));
}
