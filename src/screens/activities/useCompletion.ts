import { useTranslation } from "react-i18next";

import { showToast } from "../../components/feedback/showToast";
import { useServices } from "../../hooks/useServices";
import type { AgendaItem } from "../../models/occurrences";
import { hasPerformedPieces } from "../../models/repertoire";
import { useCompleteActivityMutation, useReopenActivityMutation } from "../../store/activityApi";
import { useMarkPerformed } from "../repertoire/activities/useMarkPerformed";
import { useOptimisticValue } from "./useOptimisticValue";

/**
 * One-tap completion. `status` changes at once; the toast offers Undo, and after a
 * recital or concert to mark its pieces as performed.
 */
export function useCompletion(item: AgendaItem, onCompleted?: (item: AgendaItem) => void) {
  const { t } = useTranslation();
  const { device } = useServices();
  const [completeActivity] = useCompleteActivityMutation();
  const [reopenActivity] = useReopenActivityMutation();
  const { activity } = item;
  const markPerformed = useMarkPerformed(activity.id);
  const [status, applyStatus] = useOptimisticValue(activity, activity.status);

  function undoCompletion() {
    applyStatus("planned", reopenActivity({ activity, isStored: true }).unwrap());
  }

  function complete() {
    if (status !== "planned") return;
    applyStatus("completed", completeActivity(item).unwrap());
    device.playHaptic("success");
    showToast(
      t(`activities.completed.${activity.type}`),
      { label: t("common.undo"), onPress: undoCompletion },
      hasPerformedPieces(activity) ? markPerformed : undefined,
    );
    onCompleted?.(item);
  }

  return { status, complete };
}
