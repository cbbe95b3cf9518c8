import { clsx } from "clsx";
import { useState, type ReactNode } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { useInlineIcon } from "./useInlineIcon";
import { FONT_FAMILIES } from "../../theme/fonts";
import type { IconName } from "../icons/Icon";
import { AppTextInput, type AppTextInputProps } from "../inputs/AppTextInput";
import { AppText } from "../text/AppText";
import { FieldFrame } from "./FieldFrame";

const INLINE_VALUE_STYLE = { textAlign: "right", fontFamily: FONT_FAMILIES.semibold } as const;

export interface LabeledInputProps extends AppTextInputProps {
  label: string;
  icon?: IconName;
  error?: string;
  /** Follows the value, such as "min". */
  unit?: string;
  trailing?: ReactNode;
  footer?: ReactNode;
}

/** A text field without form state. Return moves to the next field unless `enterKeyHint` is set. */
export function LabeledInput({
  label,
  icon: preferredIcon,
  error,
  unit,
  trailing,
  footer,
  onFocus,
  onBlur,
  ...inputProps
}: LabeledInputProps) {
  const icon = useInlineIcon(preferredIcon);
  const [isFocused, setIsFocused] = useState(false);
  const returnKeyProps: AppTextInputProps =
    inputProps.multiline || inputProps.enterKeyHint
      ? {}
      : {
          enterKeyHint: "next",
          submitBehavior: "submit",
          onSubmitEditing: () => KeyboardController.setFocusTo("next"),
        };

  return (
    <FieldFrame label={label} icon={icon} error={error} isFocused={isFocused} footer={footer}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        className={clsx(
          "flex-1 py-3",
          inputProps.multiline ? "min-h-[68px] web:[field-sizing:content]" : "min-h-11",
        )}
        style={icon && INLINE_VALUE_STYLE}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...returnKeyProps}
        {...inputProps}
      />
      {unit ? <AppText color="textMuted">{unit}</AppText> : null}
      {trailing}
    </FieldFrame>
  );
}
