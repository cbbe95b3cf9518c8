import { clsx } from "clsx";
import { View } from "react-native";

import { AppText } from "../../components/text/AppText";
import { useFormatter } from "../../hooks/useFormatter";
import type { Activity } from "../../models/activity";
import { TONES } from "../../theme/tones";

// A wider column would break the names beside it.
const MAX_FONT_SCALE = 1.4;

/** The start and duration of a row, beside a bar in the colour of the activity's type. */
export function ActivityTime({ activity }: { activity: Activity }) {
  const { formatTime, formatMinutes } = useFormatter();
  const tone = activity.status === "cancelled" ? "neutral" : activity.type;
  return (
    <View className="flex-row gap-2.5 self-stretch">
      <View className="min-w-[46px] justify-center">
        <AppText isTabular weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatTime(activity.start)}
        </AppText>
        <AppText
          variant="badge"
          weight="regular"
          color="textMuted"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatMinutes(activity.durationMin)}
        </AppText>
      </View>
      <View className={clsx("min-h-11 w-1 rounded-full", TONES[tone].solidClassName)} />
    </View>
  );
}
