import { useNavigation } from "@react-navigation/native";
import { isEqual } from "es-toolkit";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../../components/buttons/IconButton";
import { showSaveError } from "../../../components/feedback/showSaveError";
import { ActionRow } from "../../../components/lists/ActionRow";
import { CardList } from "../../../components/lists/CardList";
import { ListRow } from "../../../components/lists/ListRow";
import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import type { AgendaItem } from "../../../models/occurrences";
import type { PieceSummary } from "../../../models/pieceSummary";
import { hasPerformedPieces } from "../../../models/repertoire";
import { useUpdateActivityMutation } from "../../../store/activityApi";
import { ActivityPiecePicker } from "./ActivityPiecePicker";
import { PerformedOffer } from "./PerformedOffer";
import { usePieceSummaries } from "./usePieceSummaries";

/** The pieces on an activity's page, each one tap from its score. */
export function ActivityPiecesSection({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isEditable = !useCourse().archived;
  const [updateActivity] = useUpdateActivityMutation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { activity } = item;
  const pieces = usePieceSummaries(activity.pieceIds);
  const acceptsPieces =
    isEditable && activity.type !== "tutoring" && activity.status !== "cancelled";

  function closePicker(pieceIds: string[]) {
    setIsPickerOpen(false);
    // Any write would store an occurrence of the timetable.
    if (isEqual(pieceIds, activity.pieceIds)) return;
    updateActivity({ item, fields: { pieceIds } }).unwrap().catch(showSaveError);
  }

  const renderRow = ({ id: pieceId, title, composer, pdfRef, isDeleted }: PieceSummary) => (
    <ListRow
      key={pieceId}
      title={title}
      subtitle={composer}
      hasChevron={!isDeleted && !pdfRef}
      actions={
        pdfRef && (
          <IconButton
            icon="picture-as-pdf"
            variant="tonal"
            label={t("scores.openFor", { title })}
            onPress={() => navigation.navigate("ScoreViewer", { pieceId })}
          />
        )
      }
      onPress={isDeleted ? undefined : () => navigation.navigate("PieceDetail", { pieceId })}
    />
  );

  if (pieces.length === 0 && !acceptsPieces) return null;
  return (
    <Section title={t("common.tabs.repertoire")}>
      {isEditable && hasPerformedPieces(activity) && <PerformedOffer activityId={activity.id} />}
      <CardList>
        {pieces.map(renderRow)}
        {acceptsPieces && (
          <ActionRow
            icon={pieces.length > 0 ? "playlist-add-check" : "add"}
            label={t(pieces.length > 0 ? "repertoire.changePieces" : "repertoire.addPieces")}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </CardList>
      {isPickerOpen && <ActivityPiecePicker activity={activity} onClose={closePicker} />}
    </Section>
  );
}
