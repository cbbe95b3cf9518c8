import { COURSE_GRADE_TOPICS, saveCourse, selectCourseGradeUsage } from "../database/courseEditing";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const courseEditingApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getCourseGradeUsage: build.query(defineQuery(selectCourseGradeUsage, COURSE_GRADE_TOPICS)),
    saveCourse: build.mutation(defineMutation(saveCourse)),
  }),
});

export const { useGetCourseGradeUsageQuery, useSaveCourseMutation } = courseEditingApi;
