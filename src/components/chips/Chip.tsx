import { clsx } from "clsx";
import { use } from "react";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { SelectedChipRefContext } from "./chipRowContext";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** `radio` and `tab` for one of several, `checkbox` for a toggle. */
  role?: "button" | "radio" | "checkbox" | "tab";
  /** Uses a background that stays visible on a card. */
  isOnSurface?: boolean;
  "aria-label"?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  role = "button",
  isOnSurface = false,
  "aria-label": accessibleName = label,
}: ChipProps) {
  const selectedChipRef = use(SelectedChipRefContext);
  const color = isSelected ? "surface" : "text";
  const unselectedClassName = isOnSurface ? "bg-background" : "bg-surface";
  return (
    <Pressable
      ref={isSelected ? selectedChipRef : null}
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "radio" || role === "checkbox" ? isSelected : undefined}
      aria-selected={role === "tab" ? isSelected : undefined}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 justify-center active:opacity-70"
    >
      <View
        className={clsx(
          "min-h-[34px] flex-row items-center justify-center gap-0.5 rounded-full px-3.5 py-1",
          isSelected ? "bg-text" : unselectedClassName,
        )}
      >
        <AppText variant="label" color={color} numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </View>
    </Pressable>
  );
}
