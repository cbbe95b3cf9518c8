import { archiveOtherCourses } from "../database/archiveCourse";
import { dismissArchivedWorkNotice } from "../database/sync/archivedWork";
import { selectReplacedEditDetails } from "../database/sync/replacedEditDetails";
import { deleteReplacedEdits } from "../database/sync/replacedEdits";
import { restoreReplacedEdit } from "../database/sync/restoreReplacedEdit";
import { selectSyncNotices } from "../database/sync/syncNotices";
import { countQueueEntries } from "../database/syncQueue";
import { ENTITY_TYPES } from "../models/entities";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const syncApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getPendingCount: build.query(defineQuery(countQueueEntries, ["syncQueue"])),
    getSyncNotices: build.query(
      defineQuery(selectSyncNotices, ["syncNotices", "course", "student"]),
    ),
    getReplacedEdits: build.query(
      defineQuery(selectReplacedEditDetails, ["syncNotices", ...ENTITY_TYPES]),
    ),
    restoreReplacedEdit: build.mutation(defineMutation(restoreReplacedEdit)),
    dismissReplacedEdits: build.mutation(defineMutation(deleteReplacedEdits)),
    dismissArchivedWorkNotice: build.mutation(defineMutation(dismissArchivedWorkNotice)),
    continueCourse: build.mutation(defineMutation(archiveOtherCourses)),
  }),
});

export const {
  useGetPendingCountQuery,
  useGetSyncNoticesQuery,
  useGetReplacedEditsQuery,
  useRestoreReplacedEditMutation,
  useDismissReplacedEditsMutation,
  useDismissArchivedWorkNoticeMutation,
  useContinueCourseMutation,
} = syncApi;
