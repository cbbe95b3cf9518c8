import { clsx } from "clsx";
import { View } from "react-native";

import { TONES, type Tone } from "../../theme/tones";
import { AppText } from "../text/AppText";

export function Badge({ label, tone = "neutral" }: { label: string; tone?: Tone }) {
  return (
    <View className={clsx("shrink rounded-lg px-2 py-1", TONES[tone].mutedClassName)}>
      <AppText variant="badge" maxFontSizeMultiplier={1.5} color={TONES[tone].foreground}>
        {label}
      </AppText>
    </View>
  );
}
