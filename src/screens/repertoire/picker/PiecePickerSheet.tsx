import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../../components/buttons/Button";
import { TextButton } from "../../../components/buttons/TextButton";
import { SearchBox } from "../../../components/inputs/SearchBox";
import { Sheet } from "../../../components/sheets/Sheet";
import { AppText } from "../../../components/text/AppText";
import { PieceChoices, type PieceChoicesProps } from "./PieceChoices";
import { QuickPieceForm } from "./QuickPieceForm";

interface PiecePickerSheetProps extends Pick<PieceChoicesProps, "currentIds" | "excludedIds"> {
  title: string;
  initialIds?: string[];
  /** Receives the selection however the sheet is closed, so that closing loses nothing. */
  onClose: (pieceIds: string[]) => void;
}

/** Picks pieces from the library, and creates a missing one without leaving the sheet. */
export function PiecePickerSheet({
  title,
  initialIds = [],
  onClose,
  ...choicesProps
}: PiecePickerSheetProps) {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const [pinnedIds, setPinnedIds] = useState(initialIds);
  const [searchText, setSearchText] = useState("");
  const [isCreating, setIsCreating] = useState(false);
  const closeSheet = () => onClose(selectedIds);

  function selectCreatedPiece(pieceId: string) {
    setSelectedIds([...selectedIds, pieceId]);
    setPinnedIds([...selectedIds, pieceId]);
    setSearchText("");
    setIsCreating(false);
  }

  if (isCreating) {
    return (
      <Sheet title={t("repertoire.newTitle")} onClose={() => setIsCreating(false)}>
        <QuickPieceForm initialTitle={searchText} onCreated={selectCreatedPiece} />
      </Sheet>
    );
  }
  return (
    <Sheet
      hasList
      title={title}
      onClose={closeSheet}
      footer={<Button label={t("common.done")} onPress={closeSheet} />}
    >
      <View className="px-4">
        <SearchBox
          placeholder={t("repertoire.searchPlaceholder")}
          value={searchText}
          onChangeText={setSearchText}
        />
        <View className="flex-row items-center justify-between gap-3 px-1">
          <AppText variant="caption" aria-live="polite">
            {t("common.selectedCount", { count: selectedIds.length })}
          </AppText>
          <TextButton
            size="small"
            label={t("repertoire.newTitle")}
            onPress={() => setIsCreating(true)}
          />
        </View>
      </View>
      <PieceChoices
        {...choicesProps}
        searchText={searchText}
        pinnedIds={pinnedIds}
        selectedIds={selectedIds}
        onChange={setSelectedIds}
        onCreate={() => setIsCreating(true)}
      />
    </Sheet>
  );
}
