import { clsx } from "clsx";
import { Pressable } from "react-native";

import { Icon, type IconName } from "../../components/icons/Icon";
import { AppText } from "../../components/text/AppText";

export interface KeypadKeyProps {
  /** The digit, or the accessible name of `icon`. */
  label: string;
  icon?: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export function KeypadKey({ label, icon, isDisabled = false, onPress }: KeypadKeyProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "aspect-square flex-1 items-center justify-center rounded-full active:bg-surface-muted",
        !icon && "bg-surface",
        isDisabled && "opacity-40",
      )}
    >
      {icon ? (
        <Icon name={icon} size={26} color="text" />
      ) : (
        <AppText variant="title" weight="medium" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
