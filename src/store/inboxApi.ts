import { saveReply, saveReplyDraft, selectReplyDraft } from "../database/inbox/replies";
import {
  createShareCode,
  revokeShareCodes,
  selectShareCodeHolder,
  selectShareCodeHolders,
  selectShareCodes,
} from "../database/inbox/shareCodes";
import {
  countUnreadItems,
  markAllItemsRead,
  selectInboxEntries,
  selectInboxEntry,
  selectStudentEntries,
  setItemsRead,
} from "../database/inbox/sharedItems";
import { hasItemsOutsideCourse } from "../services/inbox/hasItemsOutsideCourse";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const ITEM_TOPICS = ["sharedItem", "student"] as const;
const HOLDER_TOPICS = ["shareCode", "student", "course"] as const;

const inboxApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getInboxEntries: build.query(defineQuery(selectInboxEntries, ITEM_TOPICS)),
    getInboxEntry: build.query(defineQuery(selectInboxEntry, ITEM_TOPICS)),
    getStudentInboxEntries: build.query(defineQuery(selectStudentEntries, ITEM_TOPICS)),
    getUnreadItemCount: build.query(defineQuery(countUnreadItems, ITEM_TOPICS)),
    hasItemsOutsideCourse: build.query(
      defineQuery(hasItemsOutsideCourse, [...HOLDER_TOPICS, "sharedItem"]),
    ),
    // Typing invalidates nothing, so a draft is read again each time its question opens.
    getReplyDraft: build.query({ ...defineQuery(selectReplyDraft, []), keepUnusedDataFor: 0 }),
    getShareCodes: build.query(
      defineQuery((reader, personId: string) => selectShareCodes(reader, personId), ["shareCode"]),
    ),
    getShareCodeHolders: build.query(
      defineQuery((reader) => selectShareCodeHolders(reader), HOLDER_TOPICS),
    ),
    getShareCodeHolder: build.query(defineQuery(selectShareCodeHolder, HOLDER_TOPICS)),
    setItemsRead: build.mutation(defineMutation(setItemsRead)),
    markAllItemsRead: build.mutation(defineMutation(markAllItemsRead)),
    saveReply: build.mutation(defineMutation(saveReply)),
    saveReplyDraft: build.mutation(defineMutation(saveReplyDraft)),
    createShareCode: build.mutation(defineMutation(createShareCode)),
    revokeShareCodes: build.mutation(defineMutation(revokeShareCodes)),
  }),
});

export const {
  useGetInboxEntriesQuery,
  useGetInboxEntryQuery,
  useGetStudentInboxEntriesQuery,
  useGetUnreadItemCountQuery,
  useHasItemsOutsideCourseQuery,
  useGetReplyDraftQuery,
  useGetShareCodesQuery,
  useGetShareCodeHoldersQuery,
  useGetShareCodeHolderQuery,
  useSetItemsReadMutation,
  useMarkAllItemsReadMutation,
  useSaveReplyMutation,
  useSaveReplyDraftMutation,
  useCreateShareCodeMutation,
  useRevokeShareCodesMutation,
} = inboxApi;
