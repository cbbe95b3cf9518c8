import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { Option } from "../inputs/option";
import { SelectSheet } from "../sheets/SelectSheet";
import { Chip } from "./Chip";

interface FilterChipProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

/** Opens a picker while unset; once set, shows the value and clears it on a tap. */
export function FilterChip<Value>({ label, options, value, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  if (value !== null) {
    const valueLabel = options.find((option) => option.value === value)?.label ?? label;
    return (
      <Chip
        isSelected
        label={valueLabel}
        trailingIcon="close"
        aria-label={t("common.removeFilter", { name: valueLabel })}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Chip label={label} trailingIcon="expand-more" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={null}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
