import type { SqlReader } from "../../interfaces/SqlConnection";
import type { Course } from "../../models/course";
import { countRows } from "../countRows";
import { selectRecordsWhere } from "../selectRecords";
import { selectCoursesWithArchivedWork } from "./archivedWork";
import { countReplacedEdits } from "./replacedEdits";
import { countUnreadableRecords } from "./unreadableRecords";

export interface OpenCourse {
  course: Course;
  studentCount: number;
}

/** What sync has to tell or ask the teacher. */
export async function selectSyncNotices(reader: SqlReader) {
  return {
    replacedEditCount: await countReplacedEdits(reader),
    unreadableCount: await countUnreadableRecords(reader),
    coursesWithArchivedWork: await selectCoursesWithArchivedWork(reader),
    /** More than one if two devices each started a course. */
    openCourses: await selectOpenCourses(reader),
  };
}

async function selectOpenCourses(reader: SqlReader): Promise<OpenCourse[]> {
  const courses = await selectRecordsWhere(
    reader,
    "course",
    "NOT data ->> 'archived' ORDER BY data ->> 'startDate' DESC, id",
  );
  const openCourses: OpenCourse[] = [];
  for (const course of courses) {
    const source = "live_records WHERE type = 'student' AND course_id = ?";
    openCourses.push({ course, studentCount: await countRows(reader, source, [course.id]) });
  }
  return openCourses;
}
