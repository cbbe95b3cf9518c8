import { keyBy, orderBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { ActivityEntry } from "../models/activityEntry";
import type { Course } from "../models/course";
import type { ResultSummary } from "../models/results";
import type { Student } from "../models/student";
import { attachResults } from "./activityEntries";
import { attachTargets, isClassAfterWithdrawal } from "./agenda";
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
  const activities = await selectRecordsWhere(
    reader,
    "activity",
    "course_id = ? AND start BETWEEN ? AND ? ORDER BY start",
    [courseId, `${month}-01T00:00`, `${month}-31T23:59`],
  );
  const items = await attachTargets(reader, activities);
  return attachResults(
    reader,
    items.filter((item) => !isClassAfterWithdrawal(item)),
  );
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
