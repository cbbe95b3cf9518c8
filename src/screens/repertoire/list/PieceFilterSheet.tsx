import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SelectSheet } from "../../../components/sheets/SelectSheet";
import { useLanguage } from "../../../hooks/useLanguage";
import {
  countAttributeValues,
  type PieceAttribute,
  type PieceEntry,
} from "../../../models/pieceList";
import { describeAttributeValue } from "../describePiece";

interface PieceFilterSheetProps {
  attribute: PieceAttribute;
  /** The pieces that match the search and the other filters. */
  entries: PieceEntry[];
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function PieceFilterSheet({ attribute, entries, onSelect, onClose }: PieceFilterSheetProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const options = useMemo(
    () =>
      countAttributeValues(entries, attribute, language).map(({ value, count }) => ({
        value,
        count,
        label: describeAttributeValue(t, attribute, value),
      })),
    [entries, attribute, language, t],
  );
  return (
    <SelectSheet
      title={t(`repertoire.fields.${attribute}`)}
      options={options}
      value={null}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
