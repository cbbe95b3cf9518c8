import { clsx } from "clsx";
import { View } from "react-native";

import { CardList } from "../../../components/lists/CardList";
import { AppText } from "../../../components/text/AppText";
import { useFormatter } from "../../../hooks/useFormatter";
import { useIsTextLarge } from "../../../hooks/useIsTextLarge";
import { findOverlaps, type TimetableEntry } from "../../../models/timetable";
import { TimetableBlock } from "./TimetableBlock";

interface WeekTimetableProps {
  timetable: TimetableEntry[];
  /** Returns what a tap on the entry does, if anything. */
  getEntryAction?: (entry: TimetableEntry) => (() => void) | undefined;
}

/** One row for each weekday that has a slot. */
export function WeekTimetable({ timetable, getEntryAction }: WeekTimetableProps) {
  const { weekdays, formatWeekday } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const days = weekdays
    .map((weekday) => ({
      weekday,
      entries: timetable.filter((entry) => entry.slot.weekday === weekday),
    }))
    .filter((day) => day.entries.length > 0);

  return (
    <CardList>
      {days.map(({ weekday, entries }) => (
        <View
          key={weekday}
          className={clsx("gap-2 py-2.5 pl-3.5 pr-2.5", !isTextLarge && "flex-row")}
        >
          <AppText
            aria-label={formatWeekday(weekday)}
            weight="semibold"
            className={clsx(!isTextLarge && "min-w-11 pt-4")}
          >
            {formatWeekday(weekday, "short")}
          </AppText>
          <View className={clsx("gap-1.5", !isTextLarge && "flex-1")}>
            {entries.map((entry) => (
              <TimetableBlock
                key={entry.slot.id}
                entry={entry}
                hasOverlap={findOverlaps(entry.slot, timetable).length > 0}
                onPress={getEntryAction?.(entry)}
              />
            ))}
          </View>
        </View>
      ))}
    </CardList>
  );
}
