import { z } from "zod";

import { idSchema, requiredTextSchema } from "./fields";
import { ValidationMessage } from "./validationMessage";

const pointsSchema = z.number(ValidationMessage.number).nonnegative(ValidationMessage.number);

export const rubricLevelSchema = z.object({ label: requiredTextSchema, points: pointsSchema });
export type RubricLevel = z.infer<typeof rubricLevelSchema>;

export const criterionSchema = z.object({
  id: idSchema,
  label: requiredTextSchema,
  weight: pointsSchema,
  levels: z.array(rubricLevelSchema),
});
export type Criterion = z.infer<typeof criterionSchema>;

export const rubricSchema = z.object({
  id: idSchema,
  name: requiredTextSchema,
  criteria: z.array(criterionSchema),
});
export type Rubric = z.infer<typeof rubricSchema>;

/** Points by criterion id. */
export const rubricScoresSchema = z.record(idSchema, pointsSchema);
export type RubricScores = z.infer<typeof rubricScoresSchema>;
