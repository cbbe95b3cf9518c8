import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Banner } from "../../../components/feedback/Banner";
import { getPieceKey, type PieceFormValues } from "../../../models/pieceForm";
import { useGetPiecesQuery } from "../../../store/repertoireApi";

export function DuplicatePieceWarning() {
  const { t } = useTranslation();
  const { data: pieces } = useGetPiecesQuery();
  const [id, title, composer] = useWatch<PieceFormValues, ["id", "title", "composer"]>({
    name: ["id", "title", "composer"],
  });
  const otherKeys = useMemo(
    () => new Set(pieces?.filter((piece) => piece.id !== id).map(getPieceKey)),
    [pieces, id],
  );
  if (!otherKeys.has(getPieceKey({ title, composer }))) return null;
  return <Banner message={t("repertoire.duplicate")} />;
}
