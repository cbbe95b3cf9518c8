import { z } from "zod";

import { addMinutesToDateTime } from "./dates";
import {
  dateTimeSchema,
  durationSchema,
  gradeSchema,
  idSchema,
  optionalLinkSchema,
  textSchema,
} from "./fields";
import { createId } from "./ids";
import { rubricSchema, rubricScoresSchema } from "./rubric";
import { hasOneTarget } from "./target";
import { ValidationMessage } from "./validationMessage";

export const ACTIVITY_TYPES = ["class", "recital", "exam", "concert", "tutoring"] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const EVALUATION_METHODS = ["none", "grade", "rubric"] as const;
export type EvaluationMethod = (typeof EVALUATION_METHODS)[number];

export const activitySchema = z
  .object({
    id: idSchema,
    courseId: idSchema,
    type: z.enum(ACTIVITY_TYPES),
    /** An optional name, such as "Winter concert". */
    title: textSchema,
    studentId: idSchema.nullable(),
    groupId: idSchema.nullable(),
    start: dateTimeSchema,
    durationMin: durationSchema,
    room: textSchema,
    content: textSchema,
    pieceIds: z.array(idSchema),
    exercises: textSchema,
    tasks: textSchema,
    evalMethod: z.enum(EVALUATION_METHODS),
    rubricId: idSchema.nullable(),
    /** The rubric as it was at the first score, so that later edits change no past grade. */
    rubricSnapshot: rubricSchema.nullable(),
    recordingUrl: optionalLinkSchema,
    status: z.enum(["planned", "completed", "cancelled"]),
    isMakeUpOwed: z.boolean(),
    /** Present only on an activity that was planned to make up for a cancelled one. */
    isMakeUp: z.boolean().optional(),
    /** Entered directly, or the result of `groupRubricScores`. */
    groupGrade: gradeSchema,
    groupRubricScores: rubricScoresSchema,
    /** Set, with `isoWeek`, on an activity that replaces an occurrence of the timetable. */
    slotId: idSchema.nullable(),
    isoWeek: z.string().nullable(),
  })
  .refine(hasOneTarget, { path: ["studentId"], error: ValidationMessage.target });
export type Activity = z.infer<typeof activitySchema>;
export type ActivityStatus = Activity["status"];

export function buildActivity(
  fields: Pick<Activity, "courseId" | "start"> & Partial<Activity>,
): Activity {
  return {
    id: fields.id ?? createId(),
    type: "class",
    title: "",
    studentId: null,
    groupId: null,
    durationMin: 60,
    room: "",
    content: "",
    pieceIds: [],
    exercises: "",
    tasks: "",
    evalMethod: "none",
    rubricId: null,
    rubricSnapshot: null,
    recordingUrl: "",
    status: "planned",
    isMakeUpOwed: false,
    groupGrade: null,
    groupRubricScores: {},
    slotId: null,
    isoWeek: null,
    ...fields,
  };
}

export function getActivityEnd(activity: Pick<Activity, "start" | "durationMin">): string {
  return addMinutesToDateTime(activity.start, activity.durationMin);
}

export function isMakeUpClass({ type, isMakeUp }: Activity): boolean {
  return type === "class" && isMakeUp === true;
}

/** A class that needs no label in a list. */
export function isPlainClass(activity: Activity): boolean {
  return activity.type === "class" && activity.title === "" && !isMakeUpClass(activity);
}
