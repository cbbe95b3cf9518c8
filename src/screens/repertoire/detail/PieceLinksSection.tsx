import { useNavigation } from "@react-navigation/native";
import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Icon } from "../../../components/icons/Icon";
import { CardList } from "../../../components/lists/CardList";
import { MenuRow } from "../../../components/lists/MenuRow";
import { Section } from "../../../components/lists/Section";
import { useOpenUrl } from "../../../hooks/useOpenUrl";
import type { Piece } from "../../../models/piece";
import { buildImslpSearchUrl, getLinkHost, isPdfLink } from "../../../models/pieceLinks";

export function PieceLinksSection({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  const getBrowserProps = (url: string) =>
    ({
      role: "link",
      hasChevron: false,
      trailing: <Icon name="open-in-new" size={18} />,
      onPress: () => openUrl(url),
    }) as const;

  const getViewerProps = (link: string) => ({
    onPress: () => navigation.navigate("ScoreViewer", { pieceId: piece.id, link }),
  });

  return (
    <Section title={t("repertoire.links")}>
      <CardList>
        {uniq(piece.links).map((link) => (
          <MenuRow
            key={link}
            icon={isPdfLink(link) ? "picture-as-pdf" : "link"}
            tone="tutoring"
            title={getLinkHost(link)}
            subtitle={link}
            {...(isPdfLink(link) ? getViewerProps(link) : getBrowserProps(link))}
          />
        ))}
        <MenuRow
          icon="search"
          tone="neutral"
          title={t("repertoire.searchImslp")}
          {...getBrowserProps(buildImslpSearchUrl(piece))}
        />
      </CardList>
    </Section>
  );
}
