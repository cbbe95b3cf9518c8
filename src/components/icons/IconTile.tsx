import { clsx } from "clsx";
import { View } from "react-native";

import { TONES, type Tone } from "../../theme/tones";
import { Icon, type IconName } from "./Icon";

const SIZE_CLASS_NAMES = {
  small: "h-8 w-8 rounded-[9px]",
  portrait: "h-[50px] w-10 rounded-lg",
  large: "h-16 w-16 rounded-card",
};

interface IconTileProps {
  icon: IconName;
  tone: Tone;
  size?: keyof typeof SIZE_CLASS_NAMES;
}

export function IconTile({ icon, tone, size = "small" }: IconTileProps) {
  return (
    <View
      className={clsx(
        "items-center justify-center",
        SIZE_CLASS_NAMES[size],
        TONES[tone].mutedClassName,
      )}
    >
      <Icon name={icon} size={size === "large" ? 32 : 19} color={TONES[tone].foreground} />
    </View>
  );
}
