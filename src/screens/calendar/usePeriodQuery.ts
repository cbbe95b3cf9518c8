import { useEffect } from "react";

import type { CalendarQuery } from "../../database/calendarItems";
import { useFormatter } from "../../hooks/useFormatter";
import { addPeriods, type CalendarView, getVisibleRange } from "../../models/calendarPeriod";
import { calendarApi } from "../../store/calendarApi";

// Long enough for the swipe's animation to finish first.
const PREFETCH_DELAY_MS = 250;

/** The course and the filter. */
export type CalendarScope = Omit<CalendarQuery, "startDate" | "endDate">;

/** Returns the query for the period around `date`, and loads the two adjacent periods ahead. */
export function usePeriodQuery(
  view: CalendarView,
  date: string,
  { courseId, type, targetIds }: CalendarScope,
): CalendarQuery {
  const { firstWeekday } = useFormatter();
  const prefetch = calendarApi.usePrefetch(
    view === "month" ? "getTypesByDate" : "getCalendarItems",
  );

  useEffect(() => {
    const timer = setTimeout(() => {
      for (const direction of [1, -1]) {
        const range = getVisibleRange(view, addPeriods(view, date, direction), firstWeekday);
        void prefetch({ courseId, type, targetIds, ...range });
      }
    }, PREFETCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [prefetch, view, date, firstWeekday, courseId, type, targetIds]);

  return { courseId, type, targetIds, ...getVisibleRange(view, date, firstWeekday) };
}
