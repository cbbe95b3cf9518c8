import { selectRecord, selectRecords } from "../database/selectRecords";
import { writeChanges } from "../database/writeChanges";
import { deleteRecord, type RecordEdit, saveRecord } from "../models/recordChange";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const rubricApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getRubrics: build.query(defineQuery((reader) => selectRecords(reader, "rubric"), ["rubric"])),
    getRubric: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "rubric", id), ["rubric"]),
    ),
    saveRubric: build.mutation(
      defineMutation((transaction, edit: RecordEdit<"rubric">) =>
        writeChanges(transaction, [saveRecord("rubric", edit)]),
      ),
    ),
    // Scored activities keep their own copy, and the others fall back to a plain grade.
    deleteRubric: build.mutation(
      defineMutation((transaction, rubricId: string) =>
        writeChanges(transaction, [deleteRecord("rubric", rubricId)]),
      ),
    ),
  }),
});

export const {
  useGetRubricsQuery,
  useGetRubricQuery,
  useSaveRubricMutation,
  useDeleteRubricMutation,
} = rubricApi;
