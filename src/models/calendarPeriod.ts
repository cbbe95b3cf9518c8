import { addMonths } from "date-fns/addMonths";
import { endOfMonth } from "date-fns/endOfMonth";
import { startOfMonth } from "date-fns/startOfMonth";

import { addDaysToDate, type DateRange, getWeekday, toDateString, toInstant } from "./dates";
import type { DeviceSettings } from "./deviceSettings";

export type CalendarView = DeviceSettings["calendarView"];

export const CALENDAR_VIEWS: CalendarView[] = ["month", "week", "agenda"];
export const DAYS_PER_WEEK = 7;

/** `firstWeekday` runs from 1 (Monday) to 7 (Sunday). */
function getWeekRange(date: string, firstWeekday: number): DateRange {
  const dayOffset = (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startDate = addDaysToDate(date, -dayOffset);
  return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

function getMonthRange(date: string): DateRange {
  const instant = toInstant(date);
  return {
    startDate: toDateString(startOfMonth(instant)),
    endDate: toDateString(endOfMonth(instant)),
  };
}

/** Returns the whole weeks that cover the month of `date`. */
function getMonthGridRange(date: string, firstWeekday: number): DateRange {
  const { startDate, endDate } = getMonthRange(date);
  return {
    startDate: getWeekRange(startDate, firstWeekday).startDate,
    endDate: getWeekRange(endDate, firstWeekday).endDate,
  };
}

/** The agenda shows seven days from `date`. */
export function getVisibleRange(view: CalendarView, date: string, firstWeekday: number): DateRange {
  if (view === "month") return getMonthGridRange(date, firstWeekday);
  if (view === "week") return getWeekRange(date, firstWeekday);
  return { startDate: date, endDate: addDaysToDate(date, DAYS_PER_WEEK - 1) };
}

/** The month view moves by months, the other two by weeks. */
export function addPeriods(view: CalendarView, date: string, periodCount: number): string {
  return view === "month"
    ? toDateString(addMonths(toInstant(date), periodCount))
    : addDaysToDate(date, periodCount * DAYS_PER_WEEK);
}

/** Returns consecutive ranges of seven days; the last one ends with `range`. */
export function splitIntoWeeks(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let { startDate } = range;
  while (startDate <= range.endDate) {
    const endDate = addDaysToDate(startDate, DAYS_PER_WEEK - 1);
    weeks.push({ startDate, endDate: endDate < range.endDate ? endDate : range.endDate });
    startDate = addDaysToDate(endDate, 1);
  }
  return weeks;
}

export function getDayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function isInSameMonth(date: string, otherDate: string): boolean {
  return date.slice(0, 7) === otherDate.slice(0, 7);
}
