import { z } from "zod";

import { idSchema } from "./fields";
import { deriveId } from "./ids";

export const NAME_ORDERS = ["lastName", "firstName"] as const;
export type NameOrder = (typeof NAME_ORDERS)[number];

/** The settings that sync across devices, as a single record. */
export const teacherSettingsSchema = z.object({ id: idSchema, nameOrder: z.enum(NAME_ORDERS) });
export type TeacherSettings = z.infer<typeof teacherSettingsSchema>;

export const DEFAULT_TEACHER_SETTINGS: TeacherSettings = {
  id: deriveId("teacherSettings"),
  nameOrder: "lastName",
};
