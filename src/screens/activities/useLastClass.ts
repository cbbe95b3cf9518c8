import type { Activity } from "../../models/activity";
import { hasOneTarget } from "../../models/target";
import { useGetLastClassQuery } from "../../store/activityApi";

/** The target's latest completed class with a plan before `start`. */
export function useLastClass({
  studentId,
  groupId,
  start,
}: Pick<Activity, "studentId" | "groupId" | "start">): Activity | null {
  const query = { studentId, groupId, before: start };
  return useGetLastClassQuery(query, { skip: !hasOneTarget(query) }).currentData ?? null;
}
