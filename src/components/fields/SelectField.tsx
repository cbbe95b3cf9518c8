import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable } from "react-native";

import { useInlineIcon } from "./useInlineIcon";
import { describeFieldError } from "../../translations/describeError";
import { Icon } from "../icons/Icon";
import type { Option } from "../inputs/option";
import { SelectSheet } from "../sheets/SelectSheet";
import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { FieldValue } from "./FieldValue";

interface SelectFieldProps<Values extends FieldValues, Output, Value> extends FieldProps<
  Values,
  Output
> {
  /** For an optional field, include an option whose value is null. */
  options: readonly Option<Value>[];
  placeholder?: string;
  onValueChange?: (value: Value) => void;
}

export function SelectField<Values extends FieldValues, Output, Value>({
  control,
  name,
  label,
  icon: preferredIcon,
  options,
  placeholder,
  onValueChange,
}: SelectFieldProps<Values, Output, Value>) {
  const icon = useInlineIcon(preferredIcon);
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);
  const valueLabel = selectedOption?.label ?? placeholder ?? t("common.choose");

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectValue(value: Value) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <FieldFrame label={label} icon={icon} error={describeFieldError(fieldState.error)}>
      <Pressable
        role="button"
        aria-label={`${label}, ${valueLabel}`}
        onPress={openSheet}
        className="min-h-11 flex-1 flex-row items-center gap-1 py-2 active:opacity-60"
      >
        <FieldValue
          text={valueLabel}
          isPlaceholder={!selectedOption}
          isInline={icon !== undefined}
        />
        <Icon name="expand-more" />
      </Pressable>
      {isOpen && (
        <SelectSheet
          title={label}
          options={options}
          value={selectedOption?.value ?? null}
          onSelect={selectValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
