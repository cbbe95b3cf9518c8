import { sumBy } from "es-toolkit";

import type { ActivityType } from "./activity";
import type { AssignmentStatus } from "./assignment";
import type { GradeScale } from "./course";
import { sectionByText } from "./listSections";
import type { ResultSummary } from "./results";

/** Tenths of the grade scale. The lowest band also holds every grade below it. */
export const GRADE_BANDS = [4, 5, 6, 7, 8, 9, 10] as const;

const AGE_BAND_STARTS = [0, 8, 11, 14, 18, 25];

export interface StatisticsScope {
  courseId: string;
  /** Limits the figures to the group's members, activities and repertoire. */
  groupId: string | null;
  today: string;
}

export interface CategoryTotal<Category = string> {
  category: Category;
  total: number;
}

export interface MonthlyAttendance extends Omit<ResultSummary, "averageGrade"> {
  /** `YYYY-MM` */
  month: string;
}

export interface ResultStatistics extends ResultSummary {
  studentCount: number;
  activityCount: number;
  gradeBands: CategoryTotal<number>[];
  months: MonthlyAttendance[];
}

export interface CategoryStatistics {
  ages: CategoryTotal<number>[];
  instruments: CategoryTotal[];
  activityTypes: CategoryTotal<ActivityType>[];
  roomMinutes: CategoryTotal[];
  assignmentStatuses: CategoryTotal<AssignmentStatus>[];
  composers: CategoryTotal[];
  styles: CategoryTotal[];
  genres: CategoryTotal[];
}

export function sumCategory<Category>(totals: CategoryTotal<Category>[], category: Category) {
  return sumBy(totals, (entry) => (entry.category === category ? entry.total : 0));
}

/** "< 5", "7" or "10" on the 10-point scale; "< 50", "70–79" or "100" on the 100-point scale. */
export function formatGradeBand(band: number, gradeScale: GradeScale): string {
  const bandWidth = gradeScale / 10;
  const minimum = band * bandWidth;
  if (band === GRADE_BANDS[0]) return `< ${minimum + bandWidth}`;
  if (bandWidth === 1 || minimum === gradeScale) return String(minimum);
  return `${minimum}–${minimum + bandWidth - 1}`;
}

export function groupAgesIntoBands(ages: CategoryTotal<number>[]): CategoryTotal[] {
  return AGE_BAND_STARTS.map((start, index) => {
    const end = AGE_BAND_STARTS[index + 1] ?? Infinity;
    return {
      category: formatAgeBand(start, end),
      total: sumBy(ages, ({ category: age, total }) => (start <= age && age < end ? total : 0)),
    };
  });
}

/** `end` is exclusive. */
function formatAgeBand(start: number, end: number): string {
  if (start === 0) return `< ${end}`;
  return end === Infinity ? `${start}+` : `${start}–${end - 1}`;
}

/**
 * Drops the blank category, merges spellings that differ only in case or accents under the most
 * used one, and sorts by descending total.
 */
export function rankCategories(totals: CategoryTotal[], language: string): CategoryTotal[] {
  const compareTotals = (left: CategoryTotal, right: CategoryTotal) => right.total - left.total;
  const namedTotals = totals.filter(({ category }) => category !== "").sort(compareTotals);
  return sectionByText(namedTotals, ({ category }) => category, language)
    .map(({ items }) => ({
      category: items[0]?.category ?? "",
      total: sumBy(items, ({ total }) => total),
    }))
    .sort(compareTotals);
}
