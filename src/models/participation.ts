import { z } from "zod";

import type { Activity } from "./activity";
import { gradeSchema, idSchema, textSchema } from "./fields";
import { deriveId } from "./ids";
import { rubricScoresSchema } from "./rubric";

export const ATTENDANCE_VALUES = ["present", "late", "absent"] as const;
export type Attendance = (typeof ATTENDANCE_VALUES)[number];

export const participationSchema = z.object({
  id: idSchema,
  courseId: idSchema,
  activityId: idSchema,
  studentId: idSchema,
  attendance: z.enum(ATTENDANCE_VALUES),
  isExcused: z.boolean(),
  /** Entered directly, or the result of `rubricScores`. */
  grade: gradeSchema,
  rubricScores: rubricScoresSchema,
  comment: textSchema,
});
export type Participation = z.infer<typeof participationSchema>;

export function buildParticipation(
  activity: Pick<Activity, "id" | "courseId">,
  studentId: string,
): Participation {
  return {
    id: deriveId("participation", activity.id, studentId),
    courseId: activity.courseId,
    activityId: activity.id,
    studentId,
    attendance: "present",
    isExcused: false,
    grade: null,
    rubricScores: {},
    comment: "",
  };
}
