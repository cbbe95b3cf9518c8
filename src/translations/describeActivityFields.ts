import type { TFunction } from "i18next";

import type { Activity } from "../models/activity";
import type { Participation } from "../models/participation";

/** The activity's own name, or else its type. */
export function getActivityLabel(t: TFunction, { title, type }: Activity): string {
  return title || t(`common.activityType.${type}`);
}

export function describeAttendance(
  t: TFunction,
  { attendance, isExcused }: Pick<Participation, "attendance" | "isExcused">,
): string {
  return t(`common.attendance.${attendance === "absent" && isExcused ? "excused" : attendance}`);
}
