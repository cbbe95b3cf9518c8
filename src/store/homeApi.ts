import { ACTIVITY_ENTRY_TOPICS } from "../database/activityEntries";
import { AGENDA_TOPICS } from "../database/agenda";
import { ASSESSMENT_TOPICS } from "../database/assessments";
import {
  selectNextItem,
  selectTodayEntries,
  selectUncompletedItems,
  selectUpcomingAssessments,
} from "../database/homeAgenda";
import { defineQuery, notebookApi } from "./notebookApi";

export const homeApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getTodayEntries: build.query(defineQuery(selectTodayEntries, ACTIVITY_ENTRY_TOPICS)),
    getUncompletedItems: build.query(defineQuery(selectUncompletedItems, AGENDA_TOPICS)),
    getUpcomingAssessments: build.query(
      defineQuery(selectUpcomingAssessments, [...AGENDA_TOPICS, ...ASSESSMENT_TOPICS]),
    ),
    getNextItem: build.query(defineQuery(selectNextItem, AGENDA_TOPICS)),
  }),
});
