import type { DateRange } from "./dates";

const FIRST_MONTH_OF_NEW_YEAR = 7;

/** September to June. In July and August the coming year starts on `today`, so it contains it. */
export function suggestSchoolYear(today: string): DateRange & { name: string } {
  const year = Number(today.slice(0, 4));
  const startYear = Number(today.slice(5, 7)) >= FIRST_MONTH_OF_NEW_YEAR ? year : year - 1;
  const usualStartDate = `${startYear}-09-01`;
  return {
    name: `${startYear}–${String(startYear + 1).slice(2)}`,
    startDate: today < usualStartDate ? today : usualStartDate,
    endDate: `${startYear + 1}-06-30`,
  };
}
