import { REPORT_TOPICS, selectReportData } from "../database/reportData";
import { RESULT_TOPICS } from "../database/results";
import { selectTermGradeEntries, updateTermGrades } from "../database/termGrades";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const reportsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getTermGradeEntries: build.query(
      defineQuery(selectTermGradeEntries, [...RESULT_TOPICS, "termGrade"]),
    ),
    updateTermGrades: build.mutation(defineMutation(updateTermGrades)),
    getReportData: build.query(defineQuery(selectReportData, REPORT_TOPICS)),
  }),
});

export const { useGetTermGradeEntriesQuery, useUpdateTermGradesMutation, useGetReportDataQuery } =
  reportsApi;
