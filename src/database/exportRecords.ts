import type { SqlReader } from "../interfaces/SqlConnection";
import type { Attendance } from "../models/participation";

export const EXPORT_TOPICS = [
  "student",
  "group",
  "piece",
  "activity",
  "participation",
  "subjectRecord",
  "contact",
] as const;

export const EXPORT_ENTITIES = [
  "students",
  "groups",
  "pieces",
  "activities",
  "results",
  "subjects",
  "contacts",
] as const;
export type ExportEntity = (typeof EXPORT_ENTITIES)[number];

export interface ResultRow {
  activityId: string;
  studentId: string;
  attendance: Attendance;
  /** 1 or 0. */
  isExcused: number;
  grade: number | null;
  comment: string;
}

/** `results` counts the completed activities. */
export async function countExportRecords(
  reader: SqlReader,
  courseId: string,
): Promise<Record<ExportEntity, number> | null> {
  const countInCourse = "SELECT count(*) FROM visible_records WHERE course_id = ? AND type =";
  const [counts] = await reader.query<Record<ExportEntity, number>>(
    `SELECT
       (${countInCourse} 'student') AS students,
       (${countInCourse} 'group') AS "groups",
       (${countInCourse} 'activity') AS activities,
       (${countInCourse} 'activity' AND status = 'completed') AS results,
       (${countInCourse} 'subjectRecord') AS subjects,
       (SELECT count(*) FROM live_records WHERE type = 'piece') AS pieces,
       (SELECT count(*) FROM live_records WHERE type = 'contact') AS contacts`,
    Array<string>(5).fill(courseId),
  );
  return counts ?? null;
}

/** Returns every participation that counts, in the order of the activities. */
export function selectResultRows(reader: SqlReader, courseId: string): Promise<ResultRow[]> {
  return reader.query<ResultRow>(
    `SELECT
       results.activity_id AS activityId,
       results.student_id AS studentId,
       results.attendance,
       results.grade,
       records.data ->> 'isExcused' AS isExcused,
       records.data ->> 'comment' AS comment
     FROM (SELECT id FROM live_records WHERE type = 'activity' AND course_id = ?) AS held
     CROSS JOIN results ON results.activity_id = held.id
     CROSS JOIN records ON records.id = results.participation_id
     ORDER BY results.start, results.activity_id`,
    [courseId],
  );
}
