import { chunk } from "es-toolkit";
import { View } from "react-native";

import { useFormatter } from "../../hooks/useFormatter";
import type { CalendarItemType } from "../../models/calendarItem";
import { DAYS_PER_WEEK, isInSameMonth } from "../../models/calendarPeriod";
import type { Course } from "../../models/course";
import { type DateRange, listDates } from "../../models/dates";
import { listPeriodMarks } from "../../models/periodMarks";
import { CARD_SHADOW } from "../../theme/colors";
import { AppText } from "../text/AppText";
import { GRID_FONT_SCALE_LIMIT } from "./calendarStyles";
import { MonthCell } from "./MonthCell";

interface MonthGridProps {
  course: Course;
  /** Whole weeks. */
  range: DateRange;
  selectedDate: string;
  today: string;
  typesByDate: Record<string, CalendarItemType[]>;
  onSelectDate: (date: string) => void;
}

export function MonthGrid({
  course,
  range,
  selectedDate,
  today,
  typesByDate,
  onSelectDate,
}: MonthGridProps) {
  const formatter = useFormatter();
  return (
    <View className="gap-0.5 rounded-card bg-surface px-1.5 py-2" style={CARD_SHADOW}>
      <View aria-hidden className="flex-row pb-1">
        {formatter.weekdays.map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            className="flex-1 text-center"
          >
            {formatter.formatWeekday(weekday, "short")}
          </AppText>
        ))}
      </View>
      {chunk(listDates(range), DAYS_PER_WEEK).map((dates, weekIndex) => (
        <View key={weekIndex} className="flex-row">
          {dates.map((date, dayIndex) => (
            <MonthCell
              key={dayIndex}
              date={date}
              types={typesByDate[date] ?? []}
              marks={listPeriodMarks(course, date)}
              isToday={date === today}
              isSelected={date === selectedDate}
              isInMonth={isInSameMonth(date, selectedDate)}
              onPress={() => onSelectDate(date)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
