import { createCourse, selectActiveCourse } from "../database/courses";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const courseApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getActiveCourse: build.query(defineQuery(selectActiveCourse, ["course"])),
    createCourse: build.mutation(defineMutation(createCourse)),
  }),
});

export const { useGetActiveCourseQuery, useCreateCourseMutation } = courseApi;
