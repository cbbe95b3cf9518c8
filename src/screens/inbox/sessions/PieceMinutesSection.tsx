import { useState } from "react";
import { useTranslation } from "react-i18next";

import { BarChart } from "../../../components/charts/BarChart";
import { Card } from "../../../components/lists/Card";
import { Section } from "../../../components/lists/Section";
import { useFormatter } from "../../../hooks/useFormatter";
import { sumMinutesByPiece } from "../../../models/practiceTime";
import type { SharedItem } from "../../../models/sharedItem";

const COLLAPSED_PIECE_COUNT = 6;

export function PieceMinutesSection({ sessions }: { sessions: SharedItem[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const pieces = sumMinutesByPiece(sessions);
  const visiblePieces = isExpanded ? pieces : pieces.slice(0, COLLAPSED_PIECE_COUNT);
  const expandAction = { label: t("common.showAll"), onPress: () => setIsExpanded(true) };
  const title = t("inbox.sessions.timePerPiece");

  return (
    <Section title={title} action={visiblePieces.length < pieces.length ? expandAction : undefined}>
      <Card>
        <BarChart
          title={title}
          tone="recital"
          data={visiblePieces.map(({ pieceTitle, minutes }) => ({
            label: pieceTitle || t("inbox.sessions.noPiece"),
            value: minutes,
            valueLabel: formatDuration(minutes),
          }))}
        />
      </Card>
    </Section>
  );
}
