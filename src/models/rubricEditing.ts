import { z } from "zod";

import { createId } from "./ids";
import {
  type Criterion,
  criterionSchema,
  type Rubric,
  type RubricLevel,
  rubricLevelSchema,
  rubricSchema,
} from "./rubric";
import { canRubricGrade } from "./rubricGrade";

const MAX_POINTS = 1000;
const POINTS_MESSAGE = "rubrics.errors.points";

const boundedPointsSchema = z
  .number(POINTS_MESSAGE)
  .min(0, { error: POINTS_MESSAGE, abort: true })
  .max(MAX_POINTS, { error: POINTS_MESSAGE, abort: true });

const editedCriterionSchema = criterionSchema.extend({
  weight: boundedPointsSchema,
  levels: z
    .array(rubricLevelSchema.extend({ points: boundedPointsSchema }))
    .superRefine((levels, context) => {
      // A score stores only its points, which must therefore identify the level.
      levels.forEach(({ points }, index) => {
        if (levels.findIndex((level) => level.points === points) === index) return;
        const message = "rubrics.errors.duplicatePoints";
        context.addIssue({ code: "custom", path: [index, "points"], message });
      });
    }),
});

/** Stricter than the stored shape, which must also accept a rubric merged from two devices. */
export const editedRubricSchema = rubricSchema.extend({
  criteria: z
    .array(editedCriterionSchema)
    .refine((criteria) => criteria.some(({ weight }) => weight > 0), {
      error: "rubrics.errors.zeroWeight",
      abort: true,
    })
    .refine((criteria) => canRubricGrade({ criteria }), "rubrics.errors.zeroPoints"),
});

export function buildCriterion(label: string, levels: RubricLevel[], weight = 1): Criterion {
  return { id: createId(), label, weight, levels: levels.map((level) => ({ ...level })) };
}

export function duplicateCriterion({ label, levels, weight }: Criterion): Criterion {
  return buildCriterion(label, levels, weight);
}

export function duplicateRubric(rubric: Rubric, name: string): Rubric {
  return { id: createId(), name, criteria: rubric.criteria.map(duplicateCriterion) };
}
