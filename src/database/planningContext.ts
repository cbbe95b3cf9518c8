import type { SqlReader } from "../interfaces/SqlConnection";
import type { Group } from "../models/group";
import type { Target } from "../models/target";
import { selectRecords } from "./selectRecords";
import { selectTargets } from "./targets";

/** What the editor needs to prefill a new activity from the timetable. */
export interface PlanningContext {
  target: Target | null;
  groups: Group[];
}

export async function selectPlanningContext(
  reader: SqlReader,
  { courseId, targetId }: { courseId: string; targetId?: string },
): Promise<PlanningContext> {
  const [target = null] = await selectTargets(reader, targetId ? [targetId] : []);
  return { target, groups: await selectRecords(reader, "group", { courseId }) };
}
