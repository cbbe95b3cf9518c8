import { pick } from "es-toolkit";

import type { Activity } from "./activity";

/** The fields that a make-up inherits from `cancelledActivity`: its plan, without any result. */
export function getMakeUpFields(cancelledActivity: Activity): Partial<Activity> {
  return pick(cancelledActivity, [
    "durationMin",
    "room",
    "title",
    "content",
    "pieceIds",
    "exercises",
    "tasks",
    "evalMethod",
    "rubricId",
  ]);
}
