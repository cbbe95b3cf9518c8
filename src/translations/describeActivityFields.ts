import type { TFunction } from "i18next";

import { type Activity, isMakeUpClass } from "../models/activity";
import type { Participation } from "../models/participation";
import { joinDetails } from "./joinDetails";

export function getActivityTypeLabel(t: TFunction, activity: Activity): string {
  return isMakeUpClass(activity)
    ? t("activities.makeUpClass")
    : t(`common.activityType.${activity.type}`);
}

/** The activity's own name, or else its type. A make-up class has both. */
export function getActivityLabel(t: TFunction, activity: Activity): string {
  const hasTypeLabel = activity.title === "" || isMakeUpClass(activity);
  return joinDetails(hasTypeLabel && getActivityTypeLabel(t, activity), activity.title);
}

export function describeAttendance(
  t: TFunction,
  { attendance, isExcused }: Pick<Participation, "attendance" | "isExcused">,
): string {
  return t(`common.attendance.${attendance === "absent" && isExcused ? "excused" : attendance}`);
}
