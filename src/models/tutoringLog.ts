import { z } from "zod";

import { addMinutesToDateTime, getDatePart, getToday } from "./dates";
import { dateTimeSchema, durationSchema, textSchema } from "./fields";
import { ValidationMessage } from "./validationMessage";

const DEFAULT_DURATION_MINUTES = 15;

/** A tutoring session that has already taken place. */
export const tutoringSessionSchema = z.object({
  start: dateTimeSchema.refine(
    (start) => getDatePart(start) <= getToday(),
    ValidationMessage.futureDate,
  ),
  durationMin: durationSchema,
  content: textSchema,
  tasks: textSchema,
});
export type TutoringSession = z.infer<typeof tutoringSessionSchema>;

/** Returns a session that ends at `now`. */
export function buildTutoringSession(now: string): TutoringSession {
  return {
    start: addMinutesToDateTime(now, -DEFAULT_DURATION_MINUTES),
    durationMin: DEFAULT_DURATION_MINUTES,
    content: "",
    tasks: "",
  };
}
