import { RESULT_TOPICS } from "../database/results";
import { selectCategoryStatistics, selectResultStatistics } from "../database/statistics";
import { defineQuery, notebookApi } from "./notebookApi";

const statisticsApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getResultStatistics: build.query(defineQuery(selectResultStatistics, RESULT_TOPICS)),
    getCategoryStatistics: build.query(
      defineQuery(selectCategoryStatistics, [
        "student",
        "group",
        "activity",
        "assignment",
        "piece",
      ]),
    ),
  }),
});

export const { useGetResultStatisticsQuery, useGetCategoryStatisticsQuery } = statisticsApi;
