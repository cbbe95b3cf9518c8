import type { Rubric } from "../../models/rubric";
import { joinDetails } from "../../translations/joinDetails";

export function describeCriteria(rubric: Rubric): string {
  return joinDetails(...rubric.criteria.map((criterion) => criterion.label));
}
