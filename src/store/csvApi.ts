import { countExportRecords, EXPORT_TOPICS } from "../database/exportRecords";
import { selectExistingRecords } from "../services/csv/import/importTable";
import { defineQuery, notebookApi } from "./notebookApi";

const csvApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getExportCounts: build.query(defineQuery(countExportRecords, EXPORT_TOPICS)),
    getExistingRecords: build.query(
      defineQuery(selectExistingRecords, ["student", "piece", "contact"]),
    ),
  }),
});

export const { useGetExportCountsQuery, useGetExistingRecordsQuery } = csvApi;
