import type { Activity } from "../../../models/activity";
import { getPieceLabel } from "../../../models/pieceSummary";
import { listCurrentEntries } from "../../../models/repertoire";
import { joinDetails } from "../../../translations/joinDetails";
import { useRepertoire } from "../assignments/useRepertoire";
import { usePieceSummaries } from "./usePieceSummaries";

/** One line with the activity's pieces. A class without any shows its target's pieces in progress. */
export function useUpcomingPieces(activity: Activity): string {
  const plannedPieces = usePieceSummaries(activity.pieceIds);
  const { currentData: entries = [] } = useRepertoire(activity);
  const pieces =
    activity.type === "class" && activity.pieceIds.length === 0
      ? listCurrentEntries(entries).map(({ piece }) => piece)
      : plannedPieces;
  return joinDetails(...pieces.map(getPieceLabel));
}
