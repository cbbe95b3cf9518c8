import { clsx } from "clsx";
import { Pressable } from "react-native";

import type { ColorToken } from "../../theme/colors";
import { Icon, type IconName } from "../icons/Icon";

const VARIANTS = {
  plain: { className: "", color: "action" },
  tonal: { className: "bg-action-muted", color: "action" },
  surface: { className: "bg-surface", color: "text" },
  filled: { className: "bg-action", color: "onAction" },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = VARIANTS[variant].color,
  iconSize = 22,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "h-11 w-11 items-center justify-center rounded-full active:opacity-60",
        VARIANTS[variant].className,
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Pressable>
  );
}
