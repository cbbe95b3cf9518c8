import { countGroupDependents, deleteGroup, saveGroup } from "../database/groups";
import { ENTITY_TYPES } from "../models/entities";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const groupsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getGroupDependentCounts: build.query(defineQuery(countGroupDependents, ENTITY_TYPES)),
    saveGroup: build.mutation(defineMutation(saveGroup)),
    deleteGroup: build.mutation(defineMutation(deleteGroup)),
  }),
});

export const { useLazyGetGroupDependentCountsQuery, useSaveGroupMutation, useDeleteGroupMutation } =
  groupsApi;
