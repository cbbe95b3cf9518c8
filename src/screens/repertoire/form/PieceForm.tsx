import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { showToast } from "../../../components/feedback/showToast";
import { FormScreen } from "../../../components/layout/FormScreen";
import { useServices } from "../../../hooks/useServices";
import { buildPiece, type Piece } from "../../../models/piece";
import { pieceFormSchema, toPieceFormValues } from "../../../models/pieceForm";
import { type PickedScore, storeScore } from "../../../services/scores/attachScore";
import { useSavePieceMutation } from "../../../store/repertoireApi";
import { AttributeFields } from "./AttributeFields";
import { DifficultyField } from "./DifficultyField";
import { LinkFields } from "./LinkFields";
import { NameFields } from "./NameFields";
import { ScoreField } from "./ScoreField";

export function PieceForm({ original }: { original: Piece | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { files } = useServices();
  const [savePiece] = useSavePieceMutation();
  const [defaultValues] = useState(() => toPieceFormValues(original ?? buildPiece()));
  const [pickedScore, setPickedScore] = useState<PickedScore | null>(null);
  const form = useForm({ resolver: zodResolver(pieceFormSchema), defaultValues });

  async function submitPiece(edited: Piece) {
    if (pickedScore) await storeScore(files, pickedScore);
    await savePiece({ original, edited }).unwrap();
    return edited.id;
  }

  function closeForm(pieceId: string) {
    navigation.goBack();
    if (original) return;
    showToast(t("repertoire.added"), {
      label: t("repertoire.open"),
      onPress: () => navigation.navigate("PieceDetail", { pieceId }),
    });
  }

  return (
    <FormScreen
      title={t(original ? "repertoire.editTitle" : "repertoire.newTitle")}
      form={form}
      onSubmit={submitPiece}
      onSaved={closeForm}
    >
      <NameFields autoFocus={!original} />
      <AttributeFields />
      <DifficultyField />
      <ScoreField pickedScore={pickedScore} onPick={setPickedScore} />
      <LinkFields />
    </FormScreen>
  );
}
