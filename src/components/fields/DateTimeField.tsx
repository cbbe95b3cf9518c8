import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import type { DateTimeMode } from "../../interfaces/DateTimeInput";
import { describeFieldError } from "../../translations/describeError";
import { IconButton } from "../buttons/IconButton";
import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  mode: DateTimeMode;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
  onValueChange?: (value: string | null) => void;
}

export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  mode,
  isClearable = false,
  onValueChange,
}: DateTimeFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { locale } = useFormatter();
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string | null) {
    field.onChange(value);
    onValueChange?.(value);
  }

  return (
    <FieldFrame label={label} icon={icon} error={describeFieldError(fieldState.error)}>
      <View className="min-h-11 flex-1 justify-center">
        <DateTimeInput
          mode={mode}
          label={label}
          locale={locale}
          placeholder={t("common.notSet")}
          value={field.value || null}
          onChange={changeValue}
        />
      </View>
      {isClearable && field.value ? (
        <IconButton
          icon="cancel"
          iconSize={18}
          color="textMuted"
          label={t("common.clearField", { name: label })}
          onPress={() => changeValue(null)}
        />
      ) : null}
    </FieldFrame>
  );
}
