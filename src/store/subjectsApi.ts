import { selectRecord, selectRecords } from "../database/selectRecords";
import {
  deleteAssessment,
  deleteSubjectRecord,
  saveAssessment,
  saveSubjectRecord,
  selectSubjectNames,
} from "../database/subjectRecords";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const subjectsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getSubjectRecords: build.query(
      defineQuery(
        (reader, studentId: string) => selectRecords(reader, "subjectRecord", { studentId }),
        ["subjectRecord"],
      ),
    ),
    getSubjectRecord: build.query(
      defineQuery(
        (reader, id: string) => selectRecord(reader, "subjectRecord", id),
        ["subjectRecord"],
      ),
    ),
    getSubjectNames: build.query(defineQuery(selectSubjectNames, ["subjectRecord"])),
    saveSubjectRecord: build.mutation(defineMutation(saveSubjectRecord)),
    deleteSubjectRecord: build.mutation(defineMutation(deleteSubjectRecord)),
    saveAssessment: build.mutation(defineMutation(saveAssessment)),
    deleteAssessment: build.mutation(defineMutation(deleteAssessment)),
  }),
});

export const {
  useGetSubjectRecordsQuery,
  useGetSubjectRecordQuery,
  useGetSubjectNamesQuery,
  useSaveSubjectRecordMutation,
  useDeleteSubjectRecordMutation,
  useSaveAssessmentMutation,
  useDeleteAssessmentMutation,
} = subjectsApi;
