import fc from "fast-check";

import { buildTestRubric } from "../../test/support/buildTestRubric";
import { GRADE_SCALES } from "./course";
import type { Rubric } from "./rubric";
import { editedRubricSchema } from "./rubricEditing";
import { calculateRubricGrade } from "./rubricGrade";

const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 300 };

function calculateGrade(rubric: Rubric, points: number[], gradeScale: 10 | 100 = 10) {
  const scores = Object.fromEntries(
    points.map((value, index) => [rubric.criteria[index]!.id, value]),
  );
  return calculateRubricGrade(rubric, scores, gradeScale);
}

function listErrors(rubric: Rubric) {
  return editedRubricSchema.safeParse(rubric).error?.issues.map((issue) => issue.message);
}

test("4 and 2 out of 4 with equal weights is 7.5 out of 10", () => {
  expect(calculateGrade(buildTestRubric([1, 1]), [4, 2])).toBe(7.5);
});

test("a heavier criterion counts more", () => {
  expect(calculateGrade(buildTestRubric([3, 1]), [4, 2], 100)).toBe(87.5);
});

test("an exact half rounds up although floating point falls below it", () => {
  expect(calculateGrade(buildTestRubric([0.1, 0.7]), [3, 3], 100)).toBe(75);
  expect(calculateGrade(buildTestRubric([1], [0, 2.01, 4]), [2.01], 100)).toBe(50.3);
});

test("a blank criterion gives no grade", () => {
  expect(calculateGrade(buildTestRubric([1, 1]), [4])).toBeNull();
});

test("a score of zero is not a blank", () => {
  expect(calculateGrade(buildTestRubric([1, 1]), [4, 0])).toBe(5);
});

test("the editor refuses a total weight of zero", () => {
  expect(listErrors(buildTestRubric([0, 0]))).toEqual(["rubrics.errors.zeroWeight"]);
});

test("the editor refuses a maximum of zero points", () => {
  expect(listErrors(buildTestRubric([1], [0]))).toEqual(["rubrics.errors.zeroPoints"]);
});

test("the editor refuses two levels with the same points", () => {
  expect(listErrors(buildTestRubric([1], [2, 2]))).toEqual(["rubrics.errors.duplicatePoints"]);
});

test.each([NaN, -1, 1e308])("the editor refuses the weight %p", (weight) => {
  expect(listErrors(buildTestRubric([weight, 1]))).toEqual(["rubrics.errors.points"]);
});

describe("for any rubric", () => {
  const scoredCriteria = fc.array(
    fc.record({ weightTenths: fc.integer({ min: 1, max: 100 }), points: fc.nat(4) }),
    { minLength: 1, maxLength: 8 },
  );
  const gradeScales = fc.constantFrom(...GRADE_SCALES);

  test("the grade is the exact quotient rounded half up to one decimal", () => {
    const property = fc.property(scoredCriteria, gradeScales, (criteria, gradeScale) => {
      const rubric = buildTestRubric(criteria.map(({ weightTenths }) => weightTenths / 10));
      const earned = criteria.reduce((sum, item) => sum + item.points * item.weightTenths, 0);
      const maximum = criteria.reduce((sum, item) => sum + 4 * item.weightTenths, 0);

      const grade = calculateGrade(
        rubric,
        criteria.map(({ points }) => points),
        gradeScale,
      );

      // tenths − ½ ≤ exact < tenths + ½, multiplied out so that only integers are compared.
      const tenths = Math.round(grade! * 10);
      expect(grade).toBe(tenths / 10);
      expect(20 * earned * gradeScale).toBeGreaterThanOrEqual((2 * tenths - 1) * maximum);
      expect(20 * earned * gradeScale).toBeLessThan((2 * tenths + 1) * maximum);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("weights given as decimals or as whole numbers give the same grade", () => {
    const property = fc.property(scoredCriteria, (criteria) => {
      const points = criteria.map((criterion) => criterion.points);
      const weights = criteria.map((criterion) => criterion.weightTenths);

      expect(calculateGrade(buildTestRubric(weights.map((weight) => weight / 100)), points)).toBe(
        calculateGrade(buildTestRubric(weights), points),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
