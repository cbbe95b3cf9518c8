import { View } from "react-native";

import type { Tone } from "../../theme/tones";
import type { IconName } from "../icons/Icon";
import { IconTile } from "../icons/IconTile";
import { AppText } from "../text/AppText";

interface StatusHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

/** Introduces a task or states its outcome. */
export function StatusHeading({ icon, tone, title, message }: StatusHeadingProps) {
  return (
    <View className="items-center px-4 py-5">
      <IconTile icon={icon} tone={tone} size="large" />
      <AppText role="heading" aria-live="polite" variant="figure" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="textMuted" className="mt-1.5 text-center">
        {message}
      </AppText>
    </View>
  );
}
