import { partition } from "es-toolkit";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../../components/chips/Chip";
import { ChipRow } from "../../../components/chips/ChipRow";
import {
  PIECE_ATTRIBUTES,
  type PieceAttribute,
  type PieceFilters,
} from "../../../models/pieceList";
import { describeAttributeValue } from "../describePiece";

interface PieceFilterChipsProps {
  filters: PieceFilters;
  onChange: (filters: PieceFilters) => void;
  onOpen: (attribute: PieceAttribute) => void;
}

/** The filters that are set come first. The screen owns the picker, which counts only when open. */
export const PieceFilterChips = memo(function PieceFilterChips({
  filters,
  onChange,
  onOpen,
}: PieceFilterChipsProps) {
  const { t } = useTranslation();
  const [setAttributes, unsetAttributes] = partition(
    PIECE_ATTRIBUTES,
    (attribute) => filters[attribute] !== undefined,
  );
  return (
    <ChipRow>
      {setAttributes.map((attribute) => {
        const name = describeAttributeValue(t, attribute, filters[attribute] ?? "");
        return (
          <Chip
            key={attribute}
            isSelected
            label={name}
            trailingIcon="close"
            aria-label={t("common.removeFilter", { name })}
            onPress={() => onChange({ ...filters, [attribute]: undefined })}
          />
        );
      })}
      {unsetAttributes.map((attribute) => (
        <Chip
          key={attribute}
          label={t(`repertoire.fields.${attribute}`)}
          trailingIcon="expand-more"
          onPress={() => onOpen(attribute)}
        />
      ))}
    </ChipRow>
  );
});
