import { skipToken } from "@reduxjs/toolkit/query";

import type { PieceSummary } from "../../../models/pieceSummary";
import { useGetPieceSummariesQuery } from "../../../store/repertoireApi";

/** While `pieceIds` changes, the pieces that remain stay on screen. */
export function usePieceSummaries(pieceIds: string[]): PieceSummary[] {
  const { data: pieces = [] } = useGetPieceSummariesQuery(
    pieceIds.length > 0 ? pieceIds : skipToken,
  );
  return pieces.filter(({ id }) => pieceIds.includes(id));
}
