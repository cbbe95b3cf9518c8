import {
  countGroupDependents,
  deleteGroup,
  saveGroup,
  selectGroupSummary,
} from "../database/groups";
import { RESULT_TOPICS } from "../database/results";
import { ENTITY_TYPES } from "../models/entities";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const groupsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getGroupDependentCounts: build.query(defineQuery(countGroupDependents, ENTITY_TYPES)),
    getGroupSummary: build.query(defineQuery(selectGroupSummary, RESULT_TOPICS)),
    saveGroup: build.mutation(defineMutation(saveGroup)),
    deleteGroup: build.mutation(defineMutation(deleteGroup)),
  }),
});

export const {
  useGetGroupSummaryQuery,
  useLazyGetGroupDependentCountsQuery,
  useSaveGroupMutation,
  useDeleteGroupMutation,
} = groupsApi;
