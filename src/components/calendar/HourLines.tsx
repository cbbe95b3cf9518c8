import { range } from "es-toolkit";
import { memo } from "react";
import { View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { formatMinuteOfDay, MINUTES_PER_HOUR } from "../../models/dayLayout";
import { AppText } from "../text/AppText";
import { HOUR_GUTTER_WIDTH, HOUR_HEIGHT, HOURS_PER_DAY } from "./calendarStyles";

export const HourLines = memo(function HourLines() {
  const formatter = useFormatter();
  // "3:00 PM" does not fit the gutter, and "3 PM" does.
  const formatHour = (hour: number) =>
    formatter.formatTime(formatMinuteOfDay(hour * MINUTES_PER_HOUR)).replace(/:00(?=\s)/, "");

  return range(1, HOURS_PER_DAY).map((hour) => (
    <View
      key={hour}
      aria-hidden
      className="pointer-events-none absolute inset-x-0 -mt-2 h-4 flex-row items-center"
      style={{ top: hour * HOUR_HEIGHT }}
    >
      <AppText
        isTabular
        variant="tiny"
        weight="regular"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className="text-center"
        style={{ width: HOUR_GUTTER_WIDTH }}
      >
        {formatHour(hour)}
      </AppText>
      <View className="h-px flex-1 bg-border" />
    </View>
  ));
});
