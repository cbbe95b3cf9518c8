import { sortBy } from "es-toolkit";

import type { Course, Period } from "./course";
import { addDaysToDate, type DateRange } from "./dates";

const TERM_LENGTH_DAYS = 100;

/** Suggests the days after the latest term, up to the end of the course. */
export function suggestTermRange(course: Course): DateRange {
  const lastEndDate = course.terms
    .map((term) => term.endDate)
    .filter(Boolean)
    .sort()
    .at(-1);
  const startDate = lastEndDate ? addDaysToDate(lastEndDate, 1) : course.startDate;
  if (!startDate || startDate > course.endDate) return { startDate, endDate: startDate };
  const endDate = addDaysToDate(startDate, TERM_LENGTH_DAYS);
  return { startDate, endDate: endDate < course.endDate ? endDate : course.endDate };
}

export function sortCoursePeriods(course: Course): Course {
  const sortPeriods = (periods: Period[]) => sortBy(periods, ["startDate"]);
  return { ...course, terms: sortPeriods(course.terms), holidays: sortPeriods(course.holidays) };
}
