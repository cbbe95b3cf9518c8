import { clsx } from "clsx";
import { useController, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useInlineIcon } from "./useInlineIcon";
import { useFormatter } from "../../hooks/useFormatter";
import { useServices } from "../../hooks/useServices";
import type { DateTimeMode } from "../../interfaces/DateTimeInput";
import { describeFieldError } from "../../translations/describeError";
import { IconButton } from "../buttons/IconButton";
import { FieldError } from "./FieldError";
import { FieldFrame } from "./FieldFrame";
import type { FieldProps } from "./fieldProps";
import { InlineLabel } from "./InlineLabel";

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
  icon: preferredIcon,
  mode,
  isClearable = false,
  onValueChange,
}: DateTimeFieldProps<Values, Output>) {
  const icon = useInlineIcon(preferredIcon);
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { locale } = useFormatter();
  const { field, fieldState } = useController({ control, name });

  function changeValue(value: string | null) {
    field.onChange(value);
    onValueChange?.(value);
  }

  const error = describeFieldError(fieldState.error);
  const input = (
    <View className="flex-1 flex-row items-start gap-1">
      <View className="min-h-11 flex-1 justify-center">
        <DateTimeInput
          mode={mode}
          label={label}
          locale={locale}
          placeholder={t("common.notSet")}
          value={field.value || null}
          onChange={changeValue}
          leading={
            icon && <InlineLabel icon={icon} label={label} color={error ? "danger" : undefined} />
          }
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
    </View>
  );

  if (!icon)
    return (
      <FieldFrame label={label} error={error}>
        {input}
      </FieldFrame>
    );
  // The input draws the inline label, so that the picker wheels of iOS get the row's full width.
  return (
    <View className={clsx("px-3.5 pt-1", error ? "pb-2.5" : "pb-1")}>
      <View className="flex-row">{input}</View>
      <FieldError message={error} />
    </View>
  );
}
