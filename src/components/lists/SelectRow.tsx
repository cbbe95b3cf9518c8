import { useState } from "react";

import type { Tone } from "../../theme/tones";
import type { IconName } from "../icons/Icon";
import type { Option } from "../inputs/option";
import { SelectSheet } from "../sheets/SelectSheet";
import { MenuRow } from "./MenuRow";

interface SelectRowProps<Value> {
  title: string;
  icon: IconName;
  tone: Tone;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A setting that shows its value and opens a picker. */
export function SelectRow<Value>({
  title,
  icon,
  tone,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <MenuRow
        title={title}
        icon={icon}
        tone={tone}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={title}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
