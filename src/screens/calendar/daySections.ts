import { groupBy } from "es-toolkit";

import type { CardSection } from "../../components/lists/SectionedCardList";
import type { CalendarItem } from "../../models/calendarItem";
import type { Course } from "../../models/course";
import { type DateRange, listDates } from "../../models/dates";
import { listPeriodMarks, type PeriodMark } from "../../models/periodMarks";
import type { Formatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";

export type DayEntry = CalendarItem | PeriodMark;

export function getDayEntryKey(entry: DayEntry): string {
  return entry.id;
}

/** Returns a section for each date of `range`. A holiday is listed on its first date only. */
export function buildDaySections(
  course: Course,
  range: DateRange,
  items: CalendarItem[],
  today: string,
  formatter: Formatter,
): CardSection<DayEntry>[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  return listDates(range).map((date) => {
    const marks = listPeriodMarks(course, date).filter(
      ({ kind, period }) =>
        kind !== "holiday" || date === period.startDate || date === range.startDate,
    );
    return {
      key: date,
      title: formatter.formatDateHeading(date),
      caption: date === today ? i18n.t("common.today") : undefined,
      items: [...marks, ...(itemsByDate[date] ?? [])],
    };
  });
}
