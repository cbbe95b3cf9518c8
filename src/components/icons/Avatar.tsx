import { clsx } from "clsx";
import { View } from "react-native";

import { getToneForId, TONES } from "../../theme/tones";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "./Icon";

const SIZES = {
  small: { className: "h-9 w-9", textVariant: "caption", iconSize: 18 },
  medium: { className: "h-10 w-10", textVariant: "label", iconSize: 20 },
  large: { className: "h-11 w-11", textVariant: "body", iconSize: 22 },
  header: { className: "h-16 w-16", textVariant: "name", iconSize: 32 },
} as const;

interface AvatarProps {
  /** Selects the tint. */
  id: string;
  initials?: string;
  /** Shown when there are no `initials`. */
  icon?: IconName;
  size?: keyof typeof SIZES;
}

export function Avatar({ id, initials, icon = "groups", size = "medium" }: AvatarProps) {
  const { foreground, mutedClassName } = TONES[getToneForId(id)];
  const { className, textVariant, iconSize } = SIZES[size];
  return (
    <View
      aria-hidden
      className={clsx("items-center justify-center rounded-full", className, mutedClassName)}
    >
      {initials ? (
        <AppText
          variant={textVariant}
          weight="semibold"
          color={foreground}
          allowFontScaling={false}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name={icon} size={iconSize} color={foreground} />
      )}
    </View>
  );
}
