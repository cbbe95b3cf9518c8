import { clsx } from "clsx";
import { View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { TONES, type Tone } from "../../theme/tones";
import { TextButton } from "../buttons/TextButton";
import { Icon, type IconName } from "../icons/Icon";
import { AppText } from "../text/AppText";

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  message,
  tone = "warning",
  icon = tone === "danger" ? "error-outline" : "info-outline",
  action,
}: BannerProps) {
  const { foreground, mutedClassName } = TONES[tone];
  useAnnouncement(tone === "danger" ? message : undefined);
  return (
    <View className={clsx("flex-row gap-2.5 rounded-control px-3.5 py-3", mutedClassName)}>
      <Icon name={icon} size={20} color={foreground} />
      <View className={clsx("flex-1 items-start", action && "-mb-3")}>
        <AppText role="alert" variant="label" color={foreground}>
          {message}
        </AppText>
        {action && <TextButton size="small" {...action} />}
      </View>
    </View>
  );
}
