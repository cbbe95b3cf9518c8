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
export async function selectResultRows(reader: SqlReader, courseId: string): Promise<ResultRow[]> {
  // One JSON text for each activity, because every cell that leaves SQLite costs a call.
  const rows = await reader.query<{ resultsJson: string }>(
    `SELECT (
       SELECT json_group_array(json_object(
         'activityId', held.id,
         'studentId', results.student_id,
         'attendance', results.attendance,
         'grade', results.grade,
         'isExcused', records.data ->> 'isExcused',
         'comment', records.data ->> 'comment'
       ))
       FROM results CROSS JOIN records ON records.id = results.participation_id
       WHERE results.activity_id = held.id
     ) AS resultsJson
     FROM live_records AS held WHERE held.type = 'activity' AND held.course_id = ?
     ORDER BY held.start`,
    [courseId],
  );
  return rows.flatMap(({ resultsJson }) => JSON.parse(resultsJson) as ResultRow[]);
}
