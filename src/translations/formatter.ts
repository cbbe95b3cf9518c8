import { memoize, upperFirst } from "es-toolkit";

import {
  addDaysToDate,
  addMinutesToDateTime,
  getDatePart,
  getTimePart,
  joinDateTime,
  type DateRange,
} from "../models/dates";
import type { Language } from "../models/deviceSettings";
import { i18n } from "./i18n";

const DATE_STYLES = {
  /** 11/01/2027 */
  numeric: { day: "2-digit", month: "2-digit", year: "numeric" },
  /** 11 Jan */
  short: { day: "numeric", month: "short" },
  /** 11 January */
  dayMonth: { day: "numeric", month: "long" },
  /** 11 Jan 2027 */
  medium: { day: "numeric", month: "short", year: "numeric" },
  /** 11 January 2027 */
  long: { day: "numeric", month: "long", year: "numeric" },
  /** Mon 11 */
  weekdayDay: { weekday: "short", day: "numeric" },
  /** Mon 11 Jan */
  weekdayShort: { weekday: "short", day: "numeric", month: "short" },
  /** Monday 11 January */
  weekdayLong: { weekday: "long", day: "numeric", month: "long" },
  month: { month: "long" },
  monthShort: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;
type WeekdayWidth = "long" | "short" | "narrow";

// From the Unicode CLDR week data; Hermes has no Intl.Locale to ask.
const SUNDAY_FIRST_REGIONS =
  "AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW".split(
    " ",
  );
const SATURDAY_FIRST_REGIONS = "AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY".split(" ");

// This month starts on a Monday, so its first seven days are the weekday numbers.
const REFERENCE_MONTH = "2024-01";
const REFERENCE_MONDAY = `${REFERENCE_MONTH}-01`;
const BYTES_PER_KILOBYTE = 1024;
const MISSING_VALUE = "–";

function getFirstWeekday(regionCode: string | null): number {
  if (SUNDAY_FIRST_REGIONS.includes(regionCode ?? "")) return 7;
  return SATURDAY_FIRST_REGIONS.includes(regionCode ?? "") ? 6 : 1;
}

/** Wall-clock values are parsed and printed in UTC, so the device's zone never shifts them. */
function toUtcDate(dateOrDateTime: string): Date {
  return new Date(dateOrDateTime.includes("T") ? `${dateOrDateTime}:00Z` : dateOrDateTime);
}

function toDateTime(timeOrDateTime: string): string {
  return timeOrDateTime.includes("T") ? timeOrDateTime : `${REFERENCE_MONDAY}T${timeOrDateTime}`;
}

export function uses24HourClock(locale: string): boolean {
  const hourFormat = new Intl.DateTimeFormat(locale, { hour: "numeric", timeZone: "UTC" });
  return hourFormat.format(toUtcDate(toDateTime("13:00"))).includes("13");
}

function createFormatter(language: Language, regionCode: string | null) {
  const locale = regionCode ? `${language}-${regionCode}` : language;
  const t = i18n.getFixedT(language);
  const firstWeekday = getFirstWeekday(regionCode);

  // Rows and tiles repeat few dates and times, and on Android each Intl call crosses into Java.
  const createDatePrinter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
    return memoize((dateOrDateTime: string) => format.format(toUtcDate(dateOrDateTime)));
  };
  const getDatePrinter = memoize((style: DateStyle) => createDatePrinter(DATE_STYLES[style]));
  const getWeekdayPrinter = memoize((weekday: WeekdayWidth) => createDatePrinter({ weekday }));
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits }),
  );
  const printTime = createDatePrinter({
    hour: uses24HourClock(locale) ? "2-digit" : "numeric",
    minute: "2-digit",
  });
  const gradeFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 2,
  });
  const printGrade = memoize((grade: number) => gradeFormat.format(grade));
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });

  /** Accepts a date or a date-time. Keeps the language's own case, as inside a sentence. */
  function formatDate(date: string, style: DateStyle = "medium"): string {
    return getDatePrinter(style)(getDatePart(date));
  }

  /** `formatDate` with a capital first letter, for a title or the start of a line. */
  function formatDateHeading(date: string, style: DateStyle = "weekdayLong"): string {
    return upperFirst(formatDate(date, style));
  }

  function formatDateRange({ startDate, endDate }: DateRange, style: DateStyle = "medium"): string {
    if (startDate === endDate) return formatDate(startDate, style);
    return `${formatDate(startDate, style)} – ${formatDate(endDate, style)}`;
  }

  /** Accepts `HH:mm` or a date-time. */
  function formatTime(time: string): string {
    return printTime(joinDateTime(REFERENCE_MONDAY, getTimePart(toDateTime(time))));
  }

  function formatTimeRange(start: string, durationMin: number): string {
    return `${formatTime(start)}–${formatTime(addMinutesToDateTime(toDateTime(start), durationMin))}`;
  }

  function formatDateTime(dateTime: string, style: DateStyle = "weekdayShort"): string {
    return `${formatDateHeading(dateTime, style)}, ${formatTime(dateTime)}`;
  }

  /** "Today", "Tomorrow", "Yesterday", otherwise the date in `style`. */
  function formatRelativeDay(
    dateOrDateTime: string,
    today: string,
    style: DateStyle = "weekdayShort",
  ): string {
    const date = getDatePart(dateOrDateTime);
    if (date === today) return t("common.today");
    if (date === addDaysToDate(today, 1)) return t("common.tomorrow");
    if (date === addDaysToDate(today, -1)) return t("common.yesterday");
    return formatDateHeading(date, style);
  }

  /** "Today, 17:00" */
  function formatRelativeDateTime(dateTime: string, today: string): string {
    return `${formatRelativeDay(dateTime, today)}, ${formatTime(dateTime)}`;
  }

  /** `weekday` runs from 1 (Monday) to 7 (Sunday). The name has a capital first letter. */
  function formatWeekday(weekday: number, width: WeekdayWidth = "long"): string {
    return upperFirst(getWeekdayPrinter(width)(`${REFERENCE_MONTH}-0${weekday}`));
  }

  function formatNumber(value: number, maximumFractionDigits = 1): string {
    return getNumberFormat(maximumFractionDigits).format(value);
  }

  /** "8.0" or "7.25"; a dash for a blank. Round averages before formatting them. */
  function formatGrade(grade: number | null): string {
    return grade === null ? MISSING_VALUE : printGrade(grade);
  }

  /** `ratio` runs from 0 to 1; a dash for null. */
  function formatPercent(ratio: number | null): string {
    return ratio === null ? MISSING_VALUE : percentFormat.format(ratio);
  }

  /** "90 min" */
  function formatMinutes(minuteCount: number): string {
    return t("common.minutes", { value: formatNumber(minuteCount, 0) });
  }

  /** "1 h 30 min" */
  function formatDuration(minuteCount: number): string {
    const roundedCount = Math.round(minuteCount);
    if (roundedCount < 60) return formatMinutes(roundedCount);
    const hours = t("common.hours", { value: formatNumber(Math.floor(roundedCount / 60)) });
    return roundedCount % 60 === 0 ? hours : `${hours} ${formatMinutes(roundedCount % 60)}`;
  }

  function formatFileSize(byteCount: number): string {
    const kilobyteCount = byteCount / BYTES_PER_KILOBYTE;
    return kilobyteCount < BYTES_PER_KILOBYTE
      ? t("common.kilobytes", { value: formatNumber(Math.ceil(kilobyteCount)) })
      : t("common.megabytes", { value: formatNumber(kilobyteCount / BYTES_PER_KILOBYTE) });
  }

  return {
    language,
    locale,
    decimalSeparator: formatNumber(0.5).charAt(1),
    /** From 1 (Monday) to 7 (Sunday). */
    firstWeekday,
    /** The seven weekdays in the region's order. */
    weekdays: Array.from({ length: 7 }, (_, offset) => ((firstWeekday - 1 + offset) % 7) + 1),
    formatDate,
    formatDateHeading,
    formatDateRange,
    formatTime,
    formatTimeRange,
    formatDateTime,
    formatRelativeDay,
    formatRelativeDateTime,
    formatWeekday,
    formatNumber,
    formatGrade,
    formatPercent,
    formatMinutes,
    formatDuration,
    formatFileSize,
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

const getRegionalFormatters = memoize((regionCode: string | null) =>
  memoize((language: Language) => createFormatter(language, regionCode)),
);

/** Returns one cached formatter for each language and region. */
export function getFormatter(language: Language, regionCode: string | null): Formatter {
  return getRegionalFormatters(regionCode)(language);
}
