import { View } from "react-native";

import type { PeriodMark } from "../../models/periodMarks";
import { Icon } from "../icons/Icon";
import { AppText } from "../text/AppText";
import { GRID_FONT_SCALE_LIMIT, PERIOD_MARK_ICONS } from "./calendarStyles";
import { describePeriodMark } from "./describeGridItem";
import type { WeekDay } from "./weekDays";

interface Segment {
  holiday: PeriodMark | undefined;
  dayCount: number;
}

function listSegments(days: WeekDay[]): Segment[] {
  const segments: Segment[] = [];
  for (const { marks } of days) {
    const holiday = marks.find((mark) => mark.kind === "holiday");
    const lastSegment = segments.at(-1);
    if (lastSegment && lastSegment.holiday?.id === holiday?.id) lastSegment.dayCount += 1;
    else segments.push({ holiday, dayCount: 1 });
  }
  return segments;
}

/** Names each holiday once, across the columns that it covers. */
export function HolidayBand({ days }: { days: WeekDay[] }) {
  return (
    <View className="flex-row">
      {listSegments(days).map(({ holiday, dayCount }, index) => (
        <View key={index} style={{ flex: dayCount }}>
          {holiday && (
            <View className="mx-px min-h-6 flex-row items-center gap-1 rounded-md bg-success-muted px-1.5">
              <Icon name={PERIOD_MARK_ICONS.holiday} size={12} color="success" />
              <AppText
                variant="tiny"
                weight="semibold"
                color="success"
                numberOfLines={1}
                maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
                accessibilityLabel={describePeriodMark(holiday)}
                className="flex-1"
              >
                {holiday.period.name}
              </AppText>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}
