import { RENAME_TOPICS, renameValue, selectFieldValues } from "../database/renameValue";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const maintenanceApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getFieldValues: build.query(defineQuery(selectFieldValues, RENAME_TOPICS)),
    renameValue: build.mutation(defineMutation(renameValue)),
  }),
});

export const { useGetFieldValuesQuery, useRenameValueMutation } = maintenanceApi;
