import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { showToast, type ToastAction } from "../../../components/feedback/showToast";
import { useMarkPiecesPerformedMutation } from "../../../store/repertoireApi";

/** The action that marks the pieces of a completed recital or concert as performed. */
export function useMarkPerformed(activityId: string): ToastAction {
  const { t } = useTranslation();
  const [markPiecesPerformed] = useMarkPiecesPerformedMutation();

  async function markPerformed() {
    const changeCount = await markPiecesPerformed(activityId).unwrap();
    showToast(t(changeCount > 0 ? "repertoire.performed.done" : "repertoire.performed.unchanged"));
  }

  return {
    label: t("repertoire.performed.action"),
    onPress: () => void markPerformed().catch(showSaveError),
  };
}
