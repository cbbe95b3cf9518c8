import {
  ACTIVITY_DETAIL_TOPICS,
  selectActivityDetail,
  selectLastClass,
} from "../database/activityDetail";
import { ACTIVITY_ENTRY_TOPICS, selectTargetActivities } from "../database/activityEntries";
import {
  cancelActivity,
  completeActivity,
  deleteActivity,
  reopenActivity,
  saveActivity,
  updateActivity,
} from "../database/activityWrites";
import {
  clearGrades,
  scoreCriterion,
  setGrade,
  updateParticipation,
} from "../database/participationWrites";
import { selectPlanningContext } from "../database/planningContext";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

export const activityApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getActivityDetail: build.query(defineQuery(selectActivityDetail, ACTIVITY_DETAIL_TOPICS)),
    getTargetActivities: build.query(defineQuery(selectTargetActivities, ACTIVITY_ENTRY_TOPICS)),
    getLastClass: build.query(defineQuery(selectLastClass, ["activity"])),
    getPlanningContext: build.query(
      defineQuery(selectPlanningContext, ["student", "group", "activity"]),
    ),
    saveActivity: build.mutation(defineMutation(saveActivity)),
    updateActivity: build.mutation(defineMutation(updateActivity)),
    completeActivity: build.mutation(defineMutation(completeActivity)),
    reopenActivity: build.mutation(defineMutation(reopenActivity)),
    cancelActivity: build.mutation(defineMutation(cancelActivity)),
    deleteActivity: build.mutation(defineMutation(deleteActivity)),
    updateParticipation: build.mutation(defineMutation(updateParticipation)),
    setGrade: build.mutation(defineMutation(setGrade)),
    scoreCriterion: build.mutation(defineMutation(scoreCriterion)),
    clearGrades: build.mutation(defineMutation(clearGrades)),
  }),
});

export const {
  useGetActivityDetailQuery,
  useGetTargetActivitiesQuery,
  useGetLastClassQuery,
  useGetPlanningContextQuery,
  useSaveActivityMutation,
  useUpdateActivityMutation,
  useCompleteActivityMutation,
  useReopenActivityMutation,
  useCancelActivityMutation,
  useDeleteActivityMutation,
  useUpdateParticipationMutation,
  useSetGradeMutation,
  useScoreCriterionMutation,
  useClearGradesMutation,
} = activityApi;
