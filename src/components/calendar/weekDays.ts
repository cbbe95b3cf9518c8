import { groupBy } from "es-toolkit";

import type { ActivityItem, AssessmentItem, CalendarItem } from "../../models/calendarItem";
import type { Course } from "../../models/course";
import {
  type DateRange,
  getMinuteOfDay,
  getTimePart,
  getWeekday,
  listDates,
} from "../../models/dates";
import { MIN_BLOCK_MINUTES, type TimeSpan } from "../../models/dayLayout";
import { listPeriodMarks, type PeriodMark } from "../../models/periodMarks";
import { MINUTES_PER_DAY } from "./calendarStyles";

const SATURDAY = 6;

export interface TimedItem extends TimeSpan {
  item: ActivityItem;
}

export interface WeekDay {
  date: string;
  marks: PeriodMark[];
  assessments: AssessmentItem[];
  timedItems: TimedItem[];
}

export interface WeekHandlers {
  onOpenItem: (item: CalendarItem) => void;
  onOpenDay: (date: string) => void;
}

export function buildWeekDays(course: Course, range: DateRange, items: CalendarItem[]): WeekDay[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  return listDates(range).map((date) => {
    const dayItems = itemsByDate[date] ?? [];
    return {
      date,
      marks: listPeriodMarks(course, date),
      assessments: dayItems.filter((item) => item.kind === "assessment"),
      timedItems: dayItems.filter((item) => item.kind === "activity").map(toTimedItem),
    };
  });
}

export function isEmptyWeekendDay({ date, assessments, timedItems }: WeekDay): boolean {
  return getWeekday(date) >= SATURDAY && assessments.length + timedItems.length === 0;
}

export function isHoliday({ marks }: Pick<WeekDay, "marks">): boolean {
  return marks.some((mark) => mark.kind === "holiday");
}

/** An activity that runs past midnight is drawn up to it. */
function toTimedItem(item: ActivityItem): TimedItem {
  const { start, durationMin } = item.activity;
  const startMinute = Math.min(
    getMinuteOfDay(getTimePart(start)),
    MINUTES_PER_DAY - MIN_BLOCK_MINUTES,
  );
  const endMinute = Math.min(
    startMinute + Math.max(durationMin, MIN_BLOCK_MINUTES),
    MINUTES_PER_DAY,
  );
  return { item, startMinute, endMinute };
}
