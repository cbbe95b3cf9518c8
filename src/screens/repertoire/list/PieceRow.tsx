import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "../../../components/icons/IconTile";
import { ListRow } from "../../../components/lists/ListRow";
import { RowSummary } from "../../../components/lists/RowSummary";
import { AppText } from "../../../components/text/AppText";
import type { Piece } from "../../../models/piece";
import type { PieceSort } from "../../../models/pieceList";
import { getToneForId } from "../../../theme/tones";
import { joinDetails } from "../../../translations/joinDetails";
import { DifficultyDots } from "./DifficultyDots";

const SUBTITLE_ATTRIBUTES = ["composer", "style", "genre"] as const;

interface PieceRowProps {
  piece: Piece;
  studentCount: number;
  /** The subtitle leaves out the attribute that heads the section. */
  sort: PieceSort;
}

export const PieceRow = memo(function PieceRow({ piece, studentCount, sort }: PieceRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = SUBTITLE_ATTRIBUTES.filter((name) => name !== sort && piece[name]).slice(0, 2);
  return (
    <ListRow
      title={piece.title}
      subtitle={joinDetails(...details.map((name) => piece[name]))}
      leading={
        <IconTile
          size="portrait"
          icon={piece.pdfRef ? "picture-as-pdf" : "music-note"}
          tone={getToneForId(piece.composer)}
        />
      }
      trailing={
        <RowSummary>
          {piece.difficulty !== null && <DifficultyDots difficulty={piece.difficulty} />}
          {studentCount > 0 && (
            <AppText variant="caption" className="text-right">
              {t("common.studentCount", { count: studentCount })}
            </AppText>
          )}
        </RowSummary>
      }
      onPress={() => navigation.navigate("PieceDetail", { pieceId: piece.id })}
    />
  );
});
