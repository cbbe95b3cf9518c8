import { useTranslation } from "react-i18next";

import { Chip } from "../../components/chips/Chip";
import { ChipGroup } from "../../components/chips/ChipGroup";
import { ChipRow } from "../../components/chips/ChipRow";
import { FilterChip } from "../../components/chips/FilterChip";
import { useGroupOptions } from "./useGroupOptions";

const MAX_GROUP_CHIP_COUNT = 6;

interface GroupChipsProps {
  /** Names the choice without a group. */
  nullLabel: string;
  value: string | null;
  onChange: (groupId: string | null) => void;
}

/** One chip for each group, or a searchable picker when there are many. */
export function GroupChips({ nullLabel, value, onChange }: GroupChipsProps) {
  const { t } = useTranslation();
  const options = useGroupOptions();
  const label = t("common.group");

  if (options.length <= MAX_GROUP_CHIP_COUNT) {
    return (
      <ChipGroup<string | null>
        label={label}
        options={[{ value: null, label: nullLabel }, ...options]}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <ChipRow>
      <Chip label={nullLabel} isSelected={value === null} onPress={() => onChange(null)} />
      <FilterChip label={label} options={options} value={value} onChange={onChange} />
    </ChipRow>
  );
}
