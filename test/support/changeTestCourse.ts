import { changeCourse } from "../../src/database/courseChange";
import type { Notebook } from "../../src/database/Notebook";
import { type CourseChangePlan, deriveNextCourseId } from "../../src/models/courseChange";
import { COURSE } from "./recordBuilders";

export const NEXT_COURSE_ID = deriveNextCourseId(COURSE.id);

/** Changes from `COURSE` to 2027–28, copying nobody unless `fields` says otherwise. */
export function changeTestCourse(notebook: Notebook, fields: Partial<CourseChangePlan> = {}) {
  return notebook.write((transaction) =>
    changeCourse(transaction, {
      sourceCourseId: COURSE.id,
      details: { name: "2027–28", startDate: "2027-09-01", endDate: "2028-06-30", gradeScale: 10 },
      studentIds: [],
      groupIds: [],
      isEveryoneMovedUp: false,
      levels: {},
      keepsSlots: true,
      keepsRepertoire: true,
      ...fields,
    }),
  );
}
