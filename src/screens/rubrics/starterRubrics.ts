import type { TFunction } from "i18next";

import { deriveId } from "../../models/ids";
import type { Rubric, RubricLevel } from "../../models/rubric";
import { buildCriterion } from "../../models/rubricEditing";

const LEVEL_KEYS = ["emerging", "fair", "good", "excellent"] as const;

const STARTER_WEIGHTS = {
  weeklyClass: [
    ["preparation", 1],
    ["technique", 1],
    ["musicality", 1],
    ["attitude", 1],
  ],
  performance: [
    ["accuracy", 2],
    ["rhythm", 2],
    ["tone", 2],
    ["interpretation", 3],
    ["stagePresence", 1],
  ],
} as const;

export function buildDefaultLevels(t: TFunction): RubricLevel[] {
  return LEVEL_KEYS.map((key, index) => ({ label: t(`rubrics.levels.${key}`), points: index + 1 }));
}

/** The ids are derived, so adding a starter twice, or on two devices, stores it once. */
export function buildStarterRubrics(t: TFunction): Rubric[] {
  return (["weeklyClass", "performance"] as const).map((starterKey) => ({
    id: deriveId("starterRubric", starterKey),
    name: t(`rubrics.starters.${starterKey}`),
    criteria: STARTER_WEIGHTS[starterKey].map(([key, weight]) => ({
      ...buildCriterion(t(`rubrics.starters.${key}`), buildDefaultLevels(t), weight),
      id: deriveId("starterCriterion", key),
    })),
  }));
}
