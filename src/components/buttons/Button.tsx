import { clsx } from "clsx";
import { ActivityIndicator, Pressable } from "react-native";

import { useThemeColors } from "../../hooks/useThemeColors";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";

const VARIANTS = {
  filled: { className: "bg-action", color: "onAction" },
  tonal: { className: "bg-action-muted", color: "action" },
  neutral: { className: "bg-surface-muted", color: "text" },
  text: { className: "", color: "action" },
  danger: { className: "bg-danger-muted", color: "danger" },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Use one `filled` button a screen. */
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
  "aria-label"?: string;
}

export function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isLoading = false,
  className,
  "aria-label": accessibleName = label,
}: ButtonProps) {
  const colors = useThemeColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        "min-h-12 flex-row items-center justify-center gap-1.5 rounded-button px-5 py-2 active:opacity-70",
        variantClassName,
        isDisabled && "opacity-40",
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
