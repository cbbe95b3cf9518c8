import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DetailHeading } from "../../../components/layout/DetailHeading";
import { Card } from "../../../components/lists/Card";
import { AppText } from "../../../components/text/AppText";
import type { Piece } from "../../../models/piece";
import { getAttributeValue, PIECE_ATTRIBUTES } from "../../../models/pieceList";
import { describeAttributeValue } from "../describePiece";

export function PieceHeader({ piece }: { piece: Piece }) {
  const { t } = useTranslation();
  const attributes = PIECE_ATTRIBUTES.filter((name) => name !== "composer" && piece[name]);
  return (
    <>
      <DetailHeading title={piece.title} subtitle={piece.composer} />
      {attributes.length > 0 && (
        <Card className="flex-row flex-wrap gap-y-2.5">
          {attributes.map((name) => (
            <View key={name} accessible className="min-w-[50%] max-w-full pr-2">
              <AppText variant="caption">{t(`repertoire.fields.${name}`)}</AppText>
              <AppText weight="medium">
                {describeAttributeValue(t, name, getAttributeValue(piece, name))}
              </AppText>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
