import type { z } from "zod";

import { activitySchema } from "./activity";
import { assignmentSchema } from "./assignment";
import { contactSchema } from "./contact";
import { courseSchema } from "./course";
import { groupSchema } from "./group";
import { participationSchema } from "./participation";
import { pieceSchema } from "./piece";
import { rubricSchema } from "./rubric";
import { shareCodeSchema } from "./shareCode";
import { sharedItemSchema } from "./sharedItem";
import { studentSchema } from "./student";
import { subjectRecordSchema } from "./subjectRecord";
import { teacherSettingsSchema } from "./teacherSettings";
import { termGradeSchema } from "./termGrade";

/** Every kind of record that is stored and synced. */
export const ENTITY_SCHEMAS = {
  activity: activitySchema,
  assignment: assignmentSchema,
  contact: contactSchema,
  course: courseSchema,
  group: groupSchema,
  participation: participationSchema,
  piece: pieceSchema,
  rubric: rubricSchema,
  shareCode: shareCodeSchema,
  sharedItem: sharedItemSchema,
  student: studentSchema,
  subjectRecord: subjectRecordSchema,
  teacherSettings: teacherSettingsSchema,
  termGrade: termGradeSchema,
};

export type EntityType = keyof typeof ENTITY_SCHEMAS;
export type Entity<Type extends EntityType> = z.infer<(typeof ENTITY_SCHEMAS)[Type]>;

export const ENTITY_TYPES = Object.keys(ENTITY_SCHEMAS) as EntityType[];

export function isEntityType(type: string): type is EntityType {
  return Object.hasOwn(ENTITY_SCHEMAS, type);
}
