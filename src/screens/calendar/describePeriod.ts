import {
  type CalendarView,
  getDayOfMonth,
  getVisibleRange,
  isInSameMonth,
} from "../../models/calendarPeriod";
import type { Course } from "../../models/course";
import { addDaysToDate, type DateRange, isDateInRange } from "../../models/dates";
import type { Formatter } from "../../translations/formatter";
import { i18n } from "../../translations/i18n";
import { joinDetails } from "../../translations/joinDetails";

const MIDDLE_DAY_OFFSET = 3;

/** Returns the heading of the period that `view` shows around `date`. */
export function describePeriod(
  view: CalendarView,
  date: string,
  course: Course,
  today: string,
  formatter: Formatter,
): { title: string; eyebrow: string } {
  const range = getVisibleRange(view, date, formatter.firstWeekday);
  // A week belongs to the month that has most of its days.
  const titleDate = view === "week" ? addDaysToDate(range.startDate, MIDDLE_DAY_OFFSET) : date;
  const title = formatter.formatDateHeading(titleDate, "month");
  const year = titleDate.slice(0, 4);

  if (view === "month") {
    const term = course.terms.find((candidate) => isDateInRange(date, candidate));
    return { title, eyebrow: joinDetails(year, term?.name) };
  }
  const days = formatDayRange(range, formatter);
  if (!today.startsWith(year)) return { title, eyebrow: joinDetails(days, year) };
  return { title, eyebrow: view === "week" ? i18n.t("calendar.weekOf", { range: days }) : days };
}

/** "11–17 January" or "January 11–17"; "28 Dec – 3 Jan" across two months. */
function formatDayRange(range: DateRange, formatter: Formatter): string {
  const { startDate, endDate } = range;
  if (!isInSameMonth(startDate, endDate)) return formatter.formatDateRange(range, "short");
  const days = i18n.t("calendar.dayRange", {
    start: getDayOfMonth(startDate),
    end: getDayOfMonth(endDate),
  });
  return formatter.formatDate(endDate, "dayMonth").replace(/\d+/, days);
}
