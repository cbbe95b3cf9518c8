import type { DateTimeMode } from "../../interfaces/DateTimeInput";

// The pickers run in UTC, where every wall-clock time exists, also on the day of a clock change.
export const PICKER_TIME_ZONE = "UTC";

const DATE_FORMAT = { day: "numeric", month: "short", year: "numeric" } as const;
const TIME_FORMAT = { hour: "numeric", minute: "2-digit" } as const;
const FORMAT_BY_MODE: Record<DateTimeMode, Intl.DateTimeFormatOptions> = {
  date: DATE_FORMAT,
  time: TIME_FORMAT,
  datetime: { weekday: "short", ...DATE_FORMAT, ...TIME_FORMAT },
};

/** A null `value` gives the current wall-clock time. */
export function toPickerDate(value: string | null, mode: DateTimeMode): Date {
  if (value === null) return new Date(Date.now() - new Date().getTimezoneOffset() * 60_000);
  const dateTimeByMode = { date: `${value}T12:00`, time: `2000-01-01T${value}`, datetime: value };
  return new Date(`${dateTimeByMode[mode]}:00Z`);
}

export function fromPickerDate(date: Date, mode: DateTimeMode): string {
  const dateTime = date.toISOString().slice(0, 16);
  return { date: dateTime.slice(0, 10), time: dateTime.slice(11), datetime: dateTime }[mode];
}

export function formatPickerValue(value: string, mode: DateTimeMode, locale: string): string {
  const options = { ...FORMAT_BY_MODE[mode], timeZone: PICKER_TIME_ZONE };
  return new Intl.DateTimeFormat(locale, options).format(toPickerDate(value, mode));
}
