import type { Option } from "../inputs/option";
import { Chip } from "./Chip";
import { ChipRow } from "./ChipRow";

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `tab` for the sub-tabs of a detail screen. */
  role?: "radio" | "tab";
}

/** A row of chips of which exactly one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  role = "radio",
}: ChipGroupProps<Value>) {
  return (
    <ChipRow role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
