import { mean, sortBy, sumBy } from "es-toolkit";

import { roundToTenth } from "./decimal";
import type { Assessment } from "./subjectRecord";

export interface SubjectSummary {
  /** Rounded to one decimal. Null without a grade; blanks do not count. */
  averageGrade: number | null;
  absenceCount: number;
  nextAssessmentDate: string | null;
}

/** Orders by date, with undated assessments last. */
export function sortAssessments(assessments: Assessment[]): Assessment[] {
  return sortBy(assessments, [({ date }) => Number(date === null), ({ date }) => date ?? ""]);
}

export function summarizeAssessments(assessments: Assessment[], today: string): SubjectSummary {
  const grades = assessments.flatMap(({ grade }) => grade ?? []);
  const nextAssessment = sortAssessments(assessments).find(
    ({ date, grade }) => date !== null && date >= today && grade === null,
  );
  return {
    averageGrade: grades.length === 0 ? null : roundToTenth(mean(grades)),
    absenceCount: sumBy(assessments, ({ absences }) => absences),
    nextAssessmentDate: nextAssessment?.date ?? null,
  };
}
