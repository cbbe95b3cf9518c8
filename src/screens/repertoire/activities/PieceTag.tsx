import { clsx } from "clsx";
import { Pressable, View } from "react-native";

import { Icon, type IconName } from "../../../components/icons/Icon";
import { AppText } from "../../../components/text/AppText";
import { TONES } from "../../../theme/tones";

interface PieceTagProps {
  label: string;
  "aria-label": string;
  icon: IconName;
  tone: "class" | "action";
  onPress: () => void;
}

export function PieceTag({ label, icon, tone, onPress, ...accessibilityProps }: PieceTagProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-60"
      {...accessibilityProps}
    >
      <View
        className={clsx(
          "flex-row items-center gap-1 rounded-lg py-1.5 pl-2.5 pr-1.5",
          TONES[tone].mutedClassName,
        )}
      >
        <AppText variant="caption" weight="semibold" color={tone} className="shrink">
          {label}
        </AppText>
        <Icon name={icon} size={16} color={tone} />
      </View>
    </Pressable>
  );
}
