import { omit } from "es-toolkit";

import type { GradeScale } from "./course";
import type { Criterion, Rubric, RubricScores } from "./rubric";

// Weights and points are multiplied as integers, because 0.1 × 3 is not 0.3 in floating point.
const FIXED_POINT_FACTOR = 1_000_000;

export function getMaxPoints(criterion: Criterion): number {
  return Math.max(0, ...criterion.levels.map((level) => level.points));
}

export function countScoredCriteria(rubric: Rubric, scores: RubricScores): number {
  return rubric.criteria.filter((criterion) => criterion.id in scores).length;
}

/** Null `points` makes the criterion blank. */
export function setCriterionScore(
  scores: RubricScores,
  criterionId: string,
  points: number | null,
): RubricScores {
  return points === null ? omit(scores, [criterionId]) : { ...scores, [criterionId]: points };
}

/** False when the total weight or the weighted maximum is zero. */
export function canRubricGrade({ criteria }: Pick<Rubric, "criteria">): boolean {
  return sumWeightedPoints(criteria, getMaxPoints) > 0n;
}

/**
 * Σ(points × weight) / Σ(maxPoints × weight) × gradeScale, rounded half up to one decimal.
 * Null while a criterion is blank.
 */
export function calculateRubricGrade(
  rubric: Rubric,
  scores: RubricScores,
  gradeScale: GradeScale,
): number | null {
  const { criteria } = rubric;
  if (countScoredCriteria(rubric, scores) < criteria.length || !canRubricGrade(rubric)) return null;

  const maximum = sumWeightedPoints(criteria, getMaxPoints);
  const earned = sumWeightedPoints(criteria, (criterion) =>
    Math.min(scores[criterion.id] ?? 0, getMaxPoints(criterion)),
  );
  // Integer division truncates, so adding half of the divisor rounds half up.
  const tenths = (2n * earned * BigInt(gradeScale * 10) + maximum) / (2n * maximum);
  return Number(tenths) / 10;
}

function sumWeightedPoints(
  criteria: Criterion[],
  getPoints: (criterion: Criterion) => number,
): bigint {
  return criteria.reduce(
    (sum, criterion) => sum + toFixedPoint(getPoints(criterion)) * toFixedPoint(criterion.weight),
    0n,
  );
}

function toFixedPoint(value: number): bigint {
  return BigInt(Math.round(value * FIXED_POINT_FACTOR));
}
