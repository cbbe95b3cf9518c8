import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import type { Attendance } from "../models/participation";
import { selectJsonArray } from "./selectJson";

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

export type ActivityHeading = Pick<Activity, "start" | "type" | "title" | "groupId">;

/** A tuple, because field names would double the size of an export's query result. */
type ResultRow = [
  studentId: string,
  attendance: Attendance,
  isExcused: 0 | 1,
  grade: number | null,
  comment: string,
];

interface ActivityResults extends ActivityHeading {
  results: ResultRow[];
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

/** Returns the activities by start, each with the participations that count. */
export function selectActivityResults(
  reader: SqlReader,
  courseId: string,
): Promise<ActivityResults[]> {
  return selectJsonArray<ActivityResults>(
    reader,
    `SELECT json_group_array(json_object(
       'start', held.start,
       'type', held.data ->> 'type',
       'title', held.data ->> 'title',
       'groupId', held.group_id,
       'results', json((
         SELECT json_group_array(json_array(
           results.student_id, results.attendance, records.data ->> 'isExcused', results.grade,
           records.data ->> 'comment'
         ))
         FROM results CROSS JOIN records ON records.id = results.participation_id
         WHERE results.activity_id = held.id
       ))
     ) ORDER BY held.start) AS data
     FROM live_records AS held WHERE held.type = 'activity' AND held.course_id = ?`,
    [courseId],
  );
}
