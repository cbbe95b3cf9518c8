import type { Course } from "../../src/models/course";
import { createId } from "../../src/models/ids";
import type { Student } from "../../src/models/student";
import type { SubjectRecord } from "../../src/models/subjectRecord";
import { COURSE } from "./recordBuilders";

/** Has three Mondays from `TODAY` on: 11, 18 and 25 January. */
export const SHORT_COURSE: Course = { ...COURSE, endDate: "2027-01-31" };

/** Harmony, with one graded assessment on `date`. */
export function buildHarmonyRecord(student: Student, date: string): SubjectRecord {
  return {
    id: createId(),
    courseId: student.courseId,
    studentId: student.id,
    subject: "Harmony",
    teacherContactId: null,
    slots: [],
    assessments: [{ id: createId(), date, grade: 4.5, absences: 0, comment: "Needs to study" }],
  };
}
