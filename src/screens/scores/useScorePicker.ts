import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import { type PickedScore, pickScore } from "../../services/scores/attachScore";

/** Calls `onPick` with an acceptable PDF; `error` says why another file was refused. */
export function useScorePicker(onPick: (score: PickedScore) => void) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();
  const services = useServices();
  const [error, setError] = useState<string>();

  function handlePick(score: PickedScore | null) {
    if (!score) return;
    if (!score.refusal) return onPick(score);
    const values = { name: score.fileName, size: formatFileSize(score.byteCount) };
    setError(t(`scores.refusals.${score.refusal}`, values));
  }

  function openPicker() {
    Keyboard.dismiss();
    setError(undefined);
    pickScore(services).then(handlePick, () => setError(t("scores.pickFailed")));
  }

  return { openPicker, error };
}
