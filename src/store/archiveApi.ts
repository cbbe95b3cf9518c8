import { ACTIVITY_ENTRY_TOPICS } from "../database/activityEntries";
import {
  selectActivityMonths,
  selectArchivedCourses,
  selectMonthActivities,
  selectOtherYears,
} from "../database/archive";
import { copyArchivedStudent } from "../database/courseChange";
import { selectRecord } from "../database/selectRecords";
import { selectStudentTermGrades } from "../database/termGrades";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const archiveApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getArchivedCourses: build.query(
      defineQuery(selectArchivedCourses, ["course", "student", "group", "activity"]),
    ),
    getCourseById: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "course", id), ["course"]),
    ),
    getActivityMonths: build.query(defineQuery(selectActivityMonths, ["activity"])),
    getMonthActivities: build.query(defineQuery(selectMonthActivities, ACTIVITY_ENTRY_TOPICS)),
    getOtherYears: build.query(defineQuery(selectOtherYears, ["course", "student"])),
    getStudentTermGrades: build.query(
      defineQuery(selectStudentTermGrades, ["course", "group", "termGrade"]),
    ),
    copyArchivedStudent: build.mutation(defineMutation(copyArchivedStudent)),
  }),
});

export const {
  useGetArchivedCoursesQuery,
  useGetCourseByIdQuery,
  useGetActivityMonthsQuery,
  useGetMonthActivitiesQuery,
  useGetOtherYearsQuery,
  useGetStudentTermGradesQuery,
  useCopyArchivedStudentMutation,
} = archiveApi;
