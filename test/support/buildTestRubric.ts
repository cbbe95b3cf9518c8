import { createId } from "../../src/models/ids";
import type { Rubric } from "../../src/models/rubric";
import { buildCriterion } from "../../src/models/rubricEditing";

/** One criterion for each weight, named "Criterion 1" and so on, each with the same levels. */
export function buildTestRubric(weights = [1, 1], levelPoints = [0, 1, 2, 3, 4]): Rubric {
  const levels = levelPoints.map((points) => ({ label: `Level ${points}`, points }));
  return {
    id: createId(),
    name: "Scales",
    criteria: weights.map((weight, index) =>
      buildCriterion(`Criterion ${index + 1}`, levels, weight),
    ),
  };
}
