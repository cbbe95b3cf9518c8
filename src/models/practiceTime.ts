import { sumBy } from "es-toolkit";

import { addDaysToDate, type DateRange, getWeekday, isDateInRange } from "./dates";
import { normalizeSearchText } from "./search";
import type { SharedItem } from "./sharedItem";

export interface WeekMinutes extends DateRange {
  minutes: number;
}

export interface PieceMinutes {
  /** Empty for the sessions that name no piece. */
  pieceTitle: string;
  minutes: number;
}

/** Study sessions and rehearsals count as practice; questions do not. */
export function listSessions(items: SharedItem[]): SharedItem[] {
  return items.filter(({ kind }) => kind !== "question");
}

/** Returns `weekCount` weeks, oldest first, the last of which contains `lastDate`. */
export function sumMinutesByWeek(
  sessions: SharedItem[],
  options: { lastDate: string; weekCount: number; firstWeekday: number },
): WeekMinutes[] {
  const { lastDate, weekCount, firstWeekday } = options;
  const daysIntoWeek = (getWeekday(lastDate) - firstWeekday + 7) % 7;
  return Array.from({ length: weekCount }, (_, index) => {
    const startDate = addDaysToDate(lastDate, (index + 1 - weekCount) * 7 - daysIntoWeek);
    const week = { startDate, endDate: addDaysToDate(startDate, 6) };
    const weekSessions = sessions.filter(({ payload }) => isDateInRange(payload.date, week));
    return { ...week, minutes: sumBy(weekSessions, ({ payload }) => payload.minutes) };
  });
}

/** Titles that differ only in case or accents are one piece. The longest time comes first. */
export function sumMinutesByPiece(sessions: SharedItem[]): PieceMinutes[] {
  const totals = new Map<string, PieceMinutes>();
  for (const { payload } of sessions) {
    const key = normalizeSearchText(payload.pieceTitle);
    const total = totals.get(key) ?? { pieceTitle: payload.pieceTitle, minutes: 0 };
    totals.set(key, { ...total, minutes: total.minutes + payload.minutes });
  }
  return [...totals.values()].sort((left, right) => right.minutes - left.minutes);
}
