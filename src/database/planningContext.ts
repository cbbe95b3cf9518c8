import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import type { Group } from "../models/group";
import type { Target } from "../models/target";
import { selectRosterRecords } from "./cachedRecords";
import { selectRecord } from "./selectRecords";
import { selectTargets } from "./targets";

/** What the editor needs to prefill a new activity from the timetable. */
export interface PlanningContext {
  target: Target | null;
  groups: Group[];
  /** The activity that `makeUpForId` names. */
  cancelledActivity: Activity | null;
}

interface PlanningQuery {
  courseId: string;
  targetId?: string;
  makeUpForId?: string;
}

export async function selectPlanningContext(
  reader: SqlReader,
  { courseId, targetId, makeUpForId }: PlanningQuery,
): Promise<PlanningContext> {
  const [target = null] = await selectTargets(reader, targetId ? [targetId] : []);
  return {
    target,
    groups: await selectRosterRecords(reader, "group", courseId),
    cancelledActivity: makeUpForId ? await selectRecord(reader, "activity", makeUpForId) : null,
  };
}
