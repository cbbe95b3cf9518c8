import { addDays } from "date-fns/addDays";
import { differenceInYears } from "date-fns/differenceInYears";
import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { getISODay } from "date-fns/getISODay";
import { getISOWeek } from "date-fns/getISOWeek";
import { getISOWeekYear } from "date-fns/getISOWeekYear";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { millisecondsInMinute } from "date-fns/constants";

// Dates are "YYYY-MM-DD", times "HH:mm" and date-times "YYYY-MM-DDTHH:mm". All are wall-clock
// values without a zone, and they order correctly as strings.

export const MAX_DATE = "9999-12-31";

/** Both ends are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toDateString(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd");
}

export function toDateTimeString(instant: Date): string {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

/** Interprets a date or date-time in the device's zone. */
export function toInstant(dateOrDateTime: string): Date {
  return parseISO(dateOrDateTime);
}

export function getToday(): string {
  return toDateString(new Date());
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function getTimePart(dateTime: string): string {
  return dateTime.slice(11);
}

export function joinDateTime(date: string, time: string): string {
  return `${date}T${time}`;
}

export function getMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return toDateString(addDays(toInstant(date), dayCount));
}

/** Computes in UTC, which has no clock changes. */
export function addMinutesToDateTime(dateTime: string, minuteCount: number): string {
  const timestamp = Date.parse(`${dateTime}:00Z`) + minuteCount * millisecondsInMinute;
  return new Date(timestamp).toISOString().slice(0, 16);
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: string): number {
  return getISODay(toInstant(date));
}

/** Returns the ISO week as "2027-W02". */
export function getIsoWeek(date: string): string {
  const instant = toInstant(date);
  return `${getISOWeekYear(instant)}-W${String(getISOWeek(instant)).padStart(2, "0")}`;
}

export function isDateInRange(date: string, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  if (endDate < startDate) return [];
  return eachDayOfInterval({ start: toInstant(startDate), end: toInstant(endDate) }).map(
    toDateString,
  );
}

export function calculateAge(birthDate: string, today: string): number {
  return differenceInYears(toInstant(today), toInstant(birthDate));
}
