import { z } from "zod";

import { dateSchema, durationSchema, idSchema, textSchema, timeSchema } from "./fields";

/** A weekly class time. `weekday` runs from 1 (Monday) to 7 (Sunday). */
export const slotSchema = z.object({
  id: idSchema,
  weekday: z.int().min(1).max(7),
  startTime: timeSchema,
  durationMin: durationSchema,
  room: textSchema,
  validFrom: dateSchema,
  validUntil: dateSchema.nullable(),
});
export type Slot = z.infer<typeof slotSchema>;

export function isSlotValidOn(slot: Slot, date: string): boolean {
  return slot.validFrom <= date && (slot.validUntil === null || date <= slot.validUntil);
}

export function compareSlots(left: Slot, right: Slot): number {
  return left.weekday - right.weekday || left.startTime.localeCompare(right.startTime);
}
