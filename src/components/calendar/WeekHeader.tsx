import { Pressable, View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import { getWeekday } from "../../models/dates";
import { AppText } from "../text/AppText";
import { AllDayTiles } from "./AllDayTiles";
import { GRID_FONT_SCALE_LIMIT, HOUR_GUTTER_WIDTH } from "./calendarStyles";
import { DayNumber } from "./DayNumber";
import { HolidayBand } from "./HolidayBand";
import type { WeekDay, WeekHandlers } from "./weekDays";

interface WeekHeaderProps extends WeekHandlers {
  days: WeekDay[];
  today: string;
}

/** The dates, and under them what has no time of day. */
export function WeekHeader({ days, today, ...handlers }: WeekHeaderProps) {
  const formatter = useFormatter();
  return (
    <View
      className="gap-0.5 border-b border-border pb-1 pr-1 pt-2"
      style={{ paddingLeft: HOUR_GUTTER_WIDTH }}
    >
      <View className="flex-row">
        {days.map(({ date }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-label={formatter.formatDateHeading(date)}
            onPress={() => handlers.onOpenDay(date)}
            className="flex-1 items-center gap-0.5 pb-0.5 active:opacity-60"
          >
            <AppText
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            >
              {formatter.formatWeekday(getWeekday(date), "short")}
            </AppText>
            <DayNumber date={date} isToday={date === today} />
          </Pressable>
        ))}
      </View>
      <HolidayBand days={days} />
      <View className="flex-row">
        {days.map((day, index) => (
          <AllDayTiles key={index} day={day} {...handlers} />
        ))}
      </View>
    </View>
  );
}
