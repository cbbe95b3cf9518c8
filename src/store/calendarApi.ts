import { CALENDAR_TOPICS, selectCalendarItems } from "../database/calendarItems";
import { selectTypesByDate } from "../database/calendarMonth";
import { defineQuery, notebookApi } from "./notebookApi";

export const calendarApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getCalendarItems: build.query(defineQuery(selectCalendarItems, CALENDAR_TOPICS)),
    getTypesByDate: build.query(defineQuery(selectTypesByDate, CALENDAR_TOPICS)),
  }),
});
