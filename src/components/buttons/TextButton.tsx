import { clsx } from "clsx";
import { Pressable } from "react-native";

import { AppText } from "../text/AppText";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  size?: "regular" | "small";
  isDisabled?: boolean;
  "aria-label"?: string;
}

/** An unpadded action for a header bar or a section title. */
export function TextButton({
  label,
  onPress,
  size = "regular",
  isDisabled = false,
  "aria-label": accessibleName = label,
}: TextButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-11 min-w-11 shrink items-center justify-center py-1.5 active:opacity-60",
        isDisabled && "opacity-40",
      )}
    >
      <AppText
        variant={size === "small" ? "label" : "rowTitle"}
        weight="semibold"
        color="action"
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
