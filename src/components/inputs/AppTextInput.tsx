import { clsx } from "clsx";
import type { Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useThemeColors } from "../../hooks/useThemeColors";

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the app's type and colours. Its container shows the focus. */
export function AppTextInput({ className, ...inputProps }: AppTextInputProps) {
  const colors = useThemeColors();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.action}
      maxFontSizeMultiplier={2}
      className={clsx(
        "min-w-0 px-0 font-regular text-[16px] text-text web:outline-none web:placeholder-shown:text-text-muted",
        className,
      )}
      {...inputProps}
    />
  );
}
