import { memoize, once, range, uniq } from "es-toolkit";

import { LANGUAGES, type Language } from "../../../models/deviceSettings";
import { normalizeSearchText } from "../../../models/search";
import { getFormatter } from "../../../translations/formatter";

const MIN_MONTH_PREFIX_LENGTH = 3;
const MONTH_ALIASES = new Map([
  ["mrz", 3],
  ["maerz", 3],
  ["janner", 1],
]);

const getMonthNames = once(() =>
  LANGUAGES.map((language) =>
    range(1, 13).map((month) => {
      const date = `2024-${String(month).padStart(2, "0")}-01`;
      return normalizeSearchText(getFormatter(language, null).formatDate(date, "month"));
    }),
  ),
);

const getWeekdayNames = memoize((language: Language) =>
  range(1, 8).map((weekday) =>
    normalizeSearchText(getFormatter(language, null).formatWeekday(weekday)),
  ),
);

/** Returns the 1-based position of the names that start with `prefix`, or null unless they agree. */
function findPosition(nameLists: string[][], prefix: string): number | null {
  const positions = uniq(
    nameLists.flatMap((names) =>
      names.flatMap((name, index) => (name.startsWith(prefix) ? index + 1 : [])),
    ),
  );
  return positions.length === 1 ? (positions[0] ?? null) : null;
}

/** `word` is a normalized month name or abbreviation in any of the app's languages. */
export function findMonth(word: string): number | null {
  if (word.length < MIN_MONTH_PREFIX_LENGTH) return null;
  return MONTH_ALIASES.get(word) ?? findPosition(getMonthNames(), word);
}

/** Tries `language` first, because "Do" is Thursday in German and Sunday in Spanish. */
export function findWeekday(word: string, language: Language): number | null {
  const prefix = normalizeSearchText(word).replace(/s$/, "");
  return (
    findPosition([getWeekdayNames(language)], prefix) ??
    findPosition(LANGUAGES.map(getWeekdayNames), prefix)
  );
}
