import { useTranslation } from "react-i18next";

import { Section } from "../../../components/lists/Section";
import { useCourse } from "../../../hooks/useCourse";
import type { Piece } from "../../../models/piece";
import { findScoreSource } from "../../../services/scores/scoreSource";
import { AttachedScore } from "../../scores/AttachedScore";
import { AttachScoreCard } from "./AttachScoreCard";

export function PieceScoreSection({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const course = useCourse();
  const source = findScoreSource(piece);
  if (source) return <AttachedScore key={source.id} piece={piece} source={source} />;
  if (course.archived) return null;
  return (
    <Section title={t("scores.title")} caption={t("scores.limit")}>
      <AttachScoreCard piece={piece} />
    </Section>
  );
}
