import { View } from "react-native";

import type { Tone } from "../../theme/tones";
import { ProgressBar } from "../feedback/ProgressBar";
import type { IconName } from "../icons/Icon";
import { IconTile } from "../icons/IconTile";
import { AppText } from "../text/AppText";
import { Screen } from "./Screen";

interface ProgressScreenProps {
  icon: IconName;
  tone: Tone;
  title: string;
  /** From 0 to 1. */
  progress: number;
  caption: string;
}

/** Fills the screen during a task that cannot be left. */
export function ProgressScreen({ icon, tone, title, progress, caption }: ProgressScreenProps) {
  return (
    <Screen>
      <View className="w-full max-w-[340px] grow items-center justify-center gap-4 self-center px-6">
        <IconTile icon={icon} tone={tone} size="large" />
        <AppText role="heading" variant="figure" className="text-center">
          {title}
        </AppText>
        <ProgressBar label={title} progress={progress} isAnimated={false} />
        <AppText isTabular color="textMuted" className="text-center">
          {caption}
        </AppText>
      </View>
    </Screen>
  );
}
