import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/buttons/Button";
import { Banner } from "../../components/feedback/Banner";
import { ActionRow } from "../../components/lists/ActionRow";
import { CardList } from "../../components/lists/CardList";
import { Section } from "../../components/lists/Section";
import { useScoreTransfers } from "../../hooks/useSync";
import type { Piece } from "../../models/piece";
import type { ScoreSource } from "../../services/scores/scoreSource";
import { useScoreActions } from "./useScoreActions";
import { useScoreStatus } from "./useScoreStatus";

/** The score section of a piece that has an attachment. */
export function AttachedScore({ piece, source }: { piece: Piece; source: ScoreSource }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { readerActions, shareAction } = useScoreActions(piece, source);
  const transfer = useScoreTransfers()[source.id];
  const status = useScoreStatus(source, transfer);

  return (
    <Section title={t("scores.title")} caption={status}>
      {transfer?.status === "tooLarge" && (
        <Banner message={t("sync.scoresTooLarge", { count: 1 })} />
      )}
      {transfer?.status === "quotaExceeded" && <Banner message={t("sync.failure.quota")} />}
      <Button
        icon="menu-book"
        label={t("scores.open")}
        onPress={() => navigation.navigate("ScoreViewer", { pieceId: piece.id })}
      />
      <CardList>
        {[...readerActions, shareAction].map(({ label, icon, onPress }) => (
          <ActionRow key={label} label={label} icon={icon} onPress={onPress} />
        ))}
      </CardList>
    </Section>
  );
}
