import { endOfMonth } from "date-fns/endOfMonth";
import { keyBy, orderBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { ActivityEntry } from "../models/activityEntry";
import type { Course } from "../models/course";
import { toDateString, toInstant } from "../models/dates";
import type { ResultSummary } from "../models/results";
import type { Student } from "../models/student";
import { selectActivityEntries } from "./activityEntries";
import { selectResultSummaries } from "./results";
import { selectRecords, selectRecordsWhere } from "./selectRecords";

export interface CourseSummary {
  course: Course;
  studentCount: number;
  groupCount: number;
  activityCount: number;
}

/** A person's record in one course. */
export interface StudentYear {
  student: Student;
  course: Course;
  results?: ResultSummary;
}

/** The latest course first. */
export async function selectArchivedCourses(reader: SqlReader): Promise<CourseSummary[]> {
  const countRecords = (type: string) =>
    `(SELECT count(*) FROM live_records WHERE type = '${type}' AND course_id = course.id)`;
  const rows = await reader.query<Omit<CourseSummary, "course"> & { data: string }>(
    `SELECT data, ${countRecords("student")} AS studentCount, ${countRecords("group")} AS groupCount,
       ${countRecords("activity")} AS activityCount
     FROM live_records AS course WHERE type = 'course' AND data ->> 'archived'
     ORDER BY data ->> 'startDate' DESC, id`,
  );
  return rows.map(({ data, ...counts }) => ({ course: JSON.parse(data) as Course, ...counts }));
}

/** The months, as `YYYY-MM` in ascending order, in which the course has stored activities. */
export async function selectActivityMonths(reader: SqlReader, courseId: string): Promise<string[]> {
  const rows = await reader.query<{ month: string }>(
    `SELECT DISTINCT substr(start, 1, 7) AS month FROM live_records
     WHERE type = 'activity' AND course_id = ? ORDER BY month`,
    [courseId],
  );
  return rows.map(({ month }) => month);
}

/** The stored activities of `month` by start. Occurrences that were never used are no history. */
export async function selectMonthActivities(
  reader: SqlReader,
  { courseId, month }: { courseId: string; month: string },
): Promise<ActivityEntry[]> {
  const startDate = `${month}-01`;
  const endDate = toDateString(endOfMonth(toInstant(startDate)));
  const entries = await selectActivityEntries(reader, { courseId, startDate, endDate });
  return entries.filter(({ isStored }) => isStored);
}

/** The person's records in every course other than `courseId`, the latest course first. */
export async function selectOtherYears(
  reader: SqlReader,
  { personId, courseId }: Pick<Student, "personId" | "courseId">,
): Promise<StudentYear[]> {
  const students = await selectRecordsWhere(
    reader,
    "student",
    "course_id <> ? AND data ->> 'personId' = ?",
    [courseId, personId],
  );
  if (students.length === 0) return [];
  const coursesById = keyBy(await selectRecords(reader, "course"), ({ id }) => id);
  const summaries = await selectResultSummaries(reader, {
    studentIds: students.map(({ id }) => id),
  });
  const years = students.flatMap((student) => {
    const course = coursesById[student.courseId];
    return course ? [{ student, course, results: summaries[student.id] }] : [];
  });
  return orderBy(years, [({ course }) => course.startDate], ["desc"]);
}
