import { isExists } from "date-fns/isExists";

import { addDaysToDate } from "../../../models/dates";
import { normalizeSearchText } from "../../../models/search";
import { findMonth } from "./calendarNames";
import { isPlaceholder } from "./parseValues";

export const DATE_ORDERS = ["DMY", "MDY"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_COUNT = 12;
const MAX_DAY = 31;
const MIN_YEAR = 1900;
const SERIAL_DATE_EPOCH = "1899-12-30";

const TIME_SUFFIX = /(t|,?\s)\d{1,2}:\d{2}.*$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/. ]*(\d{2}|\d(?=\D))[-/. ]*(\d{1,2})\.?$/;
const YEAR_LAST_DATE = /^(\d{1,2})[-/.\s]+(\d{1,2})[-/.\s]+(\d{4}|\d{2})\.?$/;
const INCOMPLETE_DATE = /^(\d{1,2}[-/.]\d{1,2}\.?|(\d{1,2}[-/.])?(19|20)\d{2}|\d{4}-\d{2})$/;
// Days since the epoch, which a spreadsheet writes for a date cell in General format.
const SERIAL_DATE = /^(\d{5})([.,]\d+)?$/;

function normalizeDateText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[‐-―−]/g, "-")
    .replace(TIME_SUFFIX, "")
    .trim();
}

/** A two-digit year falls in the latest century that does not put it after `today`'s year. */
function expandYear(yearText: string, today: string): number {
  if (yearText.length > 2) return Number(yearText);
  const currentYear = Number(today.slice(0, 4));
  return currentYear - ((currentYear - Number(yearText)) % 100);
}

function buildDate(year: number, month: number, day: number): string | undefined {
  if (year < MIN_YEAR || !isExists(year, month - 1, day)) return undefined;
  return [year, month, day].map((part) => String(part).padStart(2, "0")).join("-");
}

function parseDateWithMonthName(text: string, today: string): string | null | undefined {
  const words = normalizeSearchText(text).match(/[a-z]+/g) ?? [];
  // From the end, because the weekday in "mar. 4 nov. 2014" also abbreviates a month.
  const month = words.map(findMonth).findLast((candidate) => candidate !== null);
  const numbers = text.match(/\d+/g) ?? [];
  const [first, second] = numbers;
  if (!month || !first || numbers.length > 2) return undefined;
  if (!second) return null;
  const [dayText, yearText] = first.length > 2 ? [second, first] : [first, second];
  return buildDate(expandYear(yearText, today), month, Number(dayText));
}

/**
 * Returns `YYYY-MM-DD`, null for a blank or incomplete date, and undefined for anything else.
 * `dateOrder` decides only where both readings exist.
 */
export function parseDate(
  cell: string,
  dateOrder: DateOrder,
  today: string,
): string | null | undefined {
  const text = normalizeDateText(cell);
  if (isPlaceholder(text) || INCOMPLETE_DATE.test(text)) return null;

  const [, first, second, yearText] = YEAR_LAST_DATE.exec(text) ?? [];
  if (yearText) {
    const year = expandYear(yearText, today);
    const [day, month] =
      dateOrder === "DMY" ? [Number(first), Number(second)] : [Number(second), Number(first)];
    return buildDate(year, month, day) ?? buildDate(year, day, month);
  }
  const [, serialNumber] = SERIAL_DATE.exec(text) ?? [];
  if (serialNumber) return addDaysToDate(SERIAL_DATE_EPOCH, Number(serialNumber));
  const [, year, month, day] = YEAR_FIRST_DATE.exec(text) ?? [];
  if (year) return buildDate(Number(year), Number(month), Number(day));
  return parseDateWithMonthName(text, today);
}

export type DateOrderResult = { dateOrder: DateOrder } | { dateOrder: null; ambiguousText: string };

/** The order is null when some cell has two readings and the others show no order, or both. */
export function detectDateOrder(cells: string[]): DateOrderResult {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;
  for (const cell of cells) {
    const match = YEAR_LAST_DATE.exec(normalizeDateText(cell));
    if (!match) continue;
    const [first, second] = [Number(match[1]), Number(match[2])];
    const [smaller, larger] = [Math.min(first, second), Math.max(first, second)];
    if (smaller < 1 || smaller > MONTH_COUNT || larger > MAX_DAY || first === second) continue;
    if (larger <= MONTH_COUNT) ambiguousText ??= cell;
    else provenOrders.add(first === larger ? "DMY" : "MDY");
  }
  if (ambiguousText && provenOrders.size !== 1) return { dateOrder: null, ambiguousText };
  return { dateOrder: [...provenOrders][0] ?? "DMY" };
}
