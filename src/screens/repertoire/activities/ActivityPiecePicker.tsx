import { useTranslation } from "react-i18next";

import type { Activity } from "../../../models/activity";
import { isInProgress } from "../../../models/repertoire";
import { useRepertoire } from "../assignments/useRepertoire";
import { PiecePickerSheet } from "../picker/PiecePickerSheet";

interface ActivityPiecePickerProps {
  activity: Pick<Activity, "studentId" | "groupId" | "pieceIds">;
  onClose: (pieceIds: string[]) => void;
}

/** Offers the pieces that the activity's student or group has in progress first. */
export function ActivityPiecePicker({ activity, onClose }: ActivityPiecePickerProps) {
  const { t } = useTranslation();
  const { currentData: entries = [] } = useRepertoire(activity);
  const currentEntries = entries.filter(({ assignment }) => isInProgress(assignment));
  return (
    <PiecePickerSheet
      title={t("common.tabs.repertoire")}
      initialIds={activity.pieceIds}
      currentIds={currentEntries.map(({ piece }) => piece.id)}
      onClose={onClose}
    />
  );
}
