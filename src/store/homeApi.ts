import { AGENDA_TOPICS } from "../database/agenda";
import { ASSESSMENT_TOPICS } from "../database/assessments";
import {
  selectNextItem,
  selectUncompletedItems,
  selectUpcomingAssessments,
} from "../database/homeAgenda";
import { defineQuery, notebookApi } from "./notebookApi";

export const homeApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getUncompletedItems: build.query(defineQuery(selectUncompletedItems, AGENDA_TOPICS)),
    getUpcomingAssessments: build.query(
      defineQuery(selectUpcomingAssessments, [...AGENDA_TOPICS, ...ASSESSMENT_TOPICS]),
    ),
    getNextItem: build.query(defineQuery(selectNextItem, AGENDA_TOPICS)),
  }),
});
