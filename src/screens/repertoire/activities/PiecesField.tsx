import { without } from "es-toolkit";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { FieldFrame } from "../../../components/fields/FieldFrame";
import type { Activity } from "../../../models/activity";
import { getPieceLabel } from "../../../models/pieceSummary";
import { ActivityPiecePicker } from "./ActivityPiecePicker";
import { PieceTag } from "./PieceTag";
import { usePieceSummaries } from "./usePieceSummaries";

/** The pieces of the activity editor. */
export function PiecesField() {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<Activity>();
  const { field } = useController({ control, name: "pieceIds" });
  const pieces = usePieceSummaries(field.value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function closePicker(pieceIds: string[]) {
    setIsPickerOpen(false);
    field.onChange(pieceIds);
  }

  return (
    <FieldFrame label={t("common.tabs.repertoire")}>
      <View className="flex-1 flex-row flex-wrap gap-x-1.5 pb-1 pt-2">
        {pieces.map((piece) => (
          <PieceTag
            key={piece.id}
            label={getPieceLabel(piece)}
            aria-label={t("common.removeItem", { name: getPieceLabel(piece) })}
            icon="close"
            tone="class"
            onPress={() => field.onChange(without(field.value, piece.id))}
          />
        ))}
        <PieceTag
          label={t("common.add")}
          aria-label={t("repertoire.addPieces")}
          icon="add"
          tone="action"
          onPress={openPicker}
        />
      </View>
      {isPickerOpen && <ActivityPiecePicker activity={getValues()} onClose={closePicker} />}
    </FieldFrame>
  );
}
