import { deriveId } from "../../../src/models/ids";
import type { Rubric } from "../../../src/models/rubric";

export const RUBRIC_LEVELS = ["Beginning", "Developing", "Secure", "Excellent"].map(
  (label, index) => ({ label, points: index + 1 }),
);

function buildRubric(name: string, criterionLabels: string[]): Rubric {
  return {
    id: deriveId("sample rubric", name),
    name,
    criteria: criterionLabels.map((label) => ({
      id: deriveId("sample criterion", name, label),
      label,
      weight: 1,
      levels: RUBRIC_LEVELS,
    })),
  };
}

export const CLASS_RUBRIC = buildRubric("Weekly class", [
  "Intonation",
  "Rhythm",
  "Tone",
  "Preparation",
]);
export const EXAM_RUBRIC = buildRubric("Technical exam", ["Scales", "Study", "Sight-reading"]);
