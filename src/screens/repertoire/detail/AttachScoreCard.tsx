import { useTranslation } from "react-i18next";

import { showSaveError } from "../../../components/feedback/showSaveError";
import { FieldError } from "../../../components/fields/FieldError";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { useServices } from "../../../hooks/useServices";
import type { Piece } from "../../../models/piece";
import { type PickedScore, storeScore } from "../../../services/scores/attachScore";
import { useSavePieceMutation } from "../../../store/repertoireApi";
import { useScorePicker } from "../../scores/useScorePicker";

export function AttachScoreCard({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const [savePiece] = useSavePieceMutation();

  async function attachScore(score: PickedScore) {
    await storeScore(files, score);
    await savePiece({ original: piece, edited: { ...piece, pdfRef: score.mediaId } }).unwrap();
  }

  const { openPicker, error } = useScorePicker(
    (score) => void attachScore(score).catch(showSaveError),
  );

  return (
    <>
      <CardList>
        <ActionRow icon="attach-file" label={t("scores.attach")} onPress={openPicker} />
      </CardList>
      <FieldError message={error} />
    </>
  );
}
