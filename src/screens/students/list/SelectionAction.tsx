import { clsx } from "clsx";
import { Pressable } from "react-native";

import { Icon, type IconName } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";

interface SelectionActionProps {
  label: string;
  icon: IconName;
  isDisabled: boolean;
  onPress: () => void;
}

export function SelectionAction({ label, icon, isDisabled, onPress }: SelectionActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        "min-h-14 flex-1 items-center gap-0.5 px-1 py-2 active:opacity-60",
        isDisabled && "opacity-40",
      )}
    >
      <Icon name={icon} color="surface" />
      <AppText variant="tiny" color="surface" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
