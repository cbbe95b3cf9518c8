import type { GradeScale } from "./course";
import type { RecordData } from "./recordChange";
import type { Assessment } from "./subjectRecord";

/** Returns the first grade of a validated record of any type that exceeds `gradeScale`. */
export function findGradeOutsideScale(
  data: RecordData,
  gradeScale: GradeScale,
): number | undefined {
  const assessments = (data.assessments ?? []) as Assessment[];
  const grades = [data.grade, data.groupGrade, ...assessments.map(({ grade }) => grade)];
  return grades.find((grade): grade is number => typeof grade === "number" && grade > gradeScale);
}
