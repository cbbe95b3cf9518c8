import {
  assignPieces,
  deleteAssignment,
  markPiecesPerformed,
  restoreAssignment,
  selectPieceAssignments,
  selectRepertoire,
  selectUnperformedAssignments,
  updateAssignment,
} from "../database/assignments";
import {
  countPieceDependents,
  deletePiece,
  savePiece,
  selectPieceActivities,
  selectPieceStudentCounts,
  selectPieceSummaries,
} from "../database/pieces";
import { selectScorePage, storeScorePage } from "../database/scorePages";
import { selectRecord, selectRecords } from "../database/selectRecords";
import { defineMutation, defineQuery, notebookApi } from "./notebookApi";

const ASSIGNMENT_TOPICS = ["assignment", "student", "group"] as const;
const ATTENDANCE_TOPICS = ["activity", "participation"] as const;

const repertoireApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getPieces: build.query(defineQuery((reader) => selectRecords(reader, "piece"), ["piece"])),
    getPiece: build.query(
      defineQuery((reader, id: string) => selectRecord(reader, "piece", id), ["piece"]),
    ),
    getPieceSummaries: build.query(defineQuery(selectPieceSummaries, ["piece"])),
    getPieceStudentCounts: build.query(defineQuery(selectPieceStudentCounts, ASSIGNMENT_TOPICS)),
    getPieceAssignments: build.query(defineQuery(selectPieceAssignments, ASSIGNMENT_TOPICS)),
    getPieceActivities: build.query(
      defineQuery(selectPieceActivities, [...ATTENDANCE_TOPICS, "student", "group"]),
    ),
    getPieceDependentCounts: build.query(
      defineQuery(countPieceDependents, ["assignment", "activity"]),
    ),
    getRepertoire: build.query(defineQuery(selectRepertoire, ["assignment", "piece", "group"])),
    getUnperformedAssignments: build.query(
      defineQuery(selectUnperformedAssignments, [...ATTENDANCE_TOPICS, "assignment", "piece"]),
    ),
    // Read once for each opening of the viewer, which then keeps the page in its own state.
    getScorePage: build.query({ ...defineQuery(selectScorePage, []), keepUnusedDataFor: 0 }),
    savePiece: build.mutation(defineMutation(savePiece)),
    deletePiece: build.mutation(defineMutation(deletePiece)),
    assignPieces: build.mutation(defineMutation(assignPieces)),
    updateAssignment: build.mutation(defineMutation(updateAssignment)),
    deleteAssignment: build.mutation(defineMutation(deleteAssignment)),
    restoreAssignment: build.mutation(defineMutation(restoreAssignment)),
    markPiecesPerformed: build.mutation(defineMutation(markPiecesPerformed)),
    storeScorePage: build.mutation(defineMutation(storeScorePage)),
  }),
});

export const {
  useGetPiecesQuery,
  useGetPieceQuery,
  useGetPieceSummariesQuery,
  useGetPieceStudentCountsQuery,
  useGetPieceAssignmentsQuery,
  useGetPieceActivitiesQuery,
  useLazyGetPieceDependentCountsQuery,
  useGetRepertoireQuery,
  useGetUnperformedAssignmentsQuery,
  useGetScorePageQuery,
  useSavePieceMutation,
  useDeletePieceMutation,
  useAssignPiecesMutation,
  useUpdateAssignmentMutation,
  useDeleteAssignmentMutation,
  useRestoreAssignmentMutation,
  useMarkPiecesPerformedMutation,
  useStoreScorePageMutation,
} = repertoireApi;

/** One piece. It is known on the first render if a list has already loaded the library. */
export function usePiece(pieceId: string) {
  const query = useGetPieceQuery(pieceId);
  const { listedPiece } = repertoireApi.endpoints.getPieces.useQueryState(undefined, {
    selectFromResult: ({ currentData }) => ({
      listedPiece: currentData?.find(({ id }) => id === pieceId),
    }),
  });
  return { ...query, data: listedPiece ?? query.data };
}
