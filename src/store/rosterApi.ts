import { selectRosterRecords } from "../database/cachedRecords";
import { RESULT_TOPICS, selectResultSummaries } from "../database/results";
import { selectRecord } from "../database/selectRecords";
import { defineQuery, notebookApi } from "./notebookApi";

/** The reads of students and groups that several features share. */
const rosterApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getStudents: build.query(
      defineQuery(
        (reader, courseId: string) => selectRosterRecords(reader, "student", courseId),
        ["student"],
      ),
    ),
    getStudent: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "student", id), ["student"]),
    ),
    getGroups: build.query(
      defineQuery(
        (reader, courseId: string) => selectRosterRecords(reader, "group", courseId),
        ["group"],
      ),
    ),
    getGroup: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "group", id), ["group"]),
    ),
    getResultSummaries: build.query(defineQuery(selectResultSummaries, RESULT_TOPICS)),
  }),
});

export const {
  useGetStudentsQuery,
  useGetStudentQuery,
  useGetGroupsQuery,
  useGetGroupQuery,
  useGetResultSummariesQuery,
} = rosterApi;
