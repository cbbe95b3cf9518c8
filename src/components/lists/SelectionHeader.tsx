import { difference, union } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { SectionHeader } from "./SectionHeader";

interface SelectionHeaderProps {
  selectedIds: string[];
  /** The ids that pass the search and the filters. */
  listedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

export function SelectionHeader({ selectedIds, listedIds, onChange }: SelectionHeaderProps) {
  const { t } = useTranslation();
  const areAllSelected = selectedIds.length > 0 && difference(listedIds, selectedIds).length === 0;
  return (
    <SectionHeader
      title={t("common.selectedCount", { count: selectedIds.length })}
      action={{
        label: t(areAllSelected ? "common.deselectAll" : "common.selectAll"),
        onPress: () => onChange(areAllSelected ? [] : union(selectedIds, listedIds)),
      }}
    />
  );
}
