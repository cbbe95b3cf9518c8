import { sortBy } from "es-toolkit";

import type { Period } from "./course";
import { roundToTenth } from "./decimal";
import type { ResultSummary } from "./results";
import type { Student } from "./student";
import type { TermGradeFields } from "./termGrade";

export interface TermGradeEntry {
  student: Student;
  /** Null without a completed activity in the term. */
  summary: ResultSummary | null;
  /** Blank, and not stored, until the teacher enters a grade or a comment. */
  termGrade: TermGradeFields;
}

/** The average rounded to one decimal; null without a grade. */
export function roundAverageGrade(summary: Pick<ResultSummary, "averageGrade"> | null) {
  const averageGrade = summary?.averageGrade ?? null;
  return averageGrade === null ? null : roundToTenth(averageGrade);
}

export function isTermGradeBlank({ grade, comment }: TermGradeFields): boolean {
  return grade === null && comment === "";
}

export function sortTerms(terms: Period[]): Period[] {
  return sortBy(terms, ["startDate"]);
}

/** The term that started last, or the first one before any has started. */
export function findCurrentTerm(terms: Period[], today: string): Period | undefined {
  const sortedTerms = sortTerms(terms);
  return sortedTerms.filter(({ startDate }) => startDate <= today).at(-1) ?? sortedTerms[0];
}
