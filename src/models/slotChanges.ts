import type { Activity } from "./activity";
import { type Course, findHoliday } from "./course";
import { addDaysToDate, getDatePart, getTimePart, getWeekday, joinDateTime } from "./dates";
import { createId } from "./ids";
import type { Slot } from "./slot";

const DEFAULT_START_TIME = "17:00";
export const DEFAULT_DURATION_MINUTES = 60;

/** A slot whose day or time changed. */
export interface SlotMove {
  previous: Slot;
  next: Slot;
}

export type ActivityMove = Pick<Activity, "id" | "start" | "durationMin" | "room">;

export function buildSlot(today: string, fields: Partial<Slot> = {}): Slot {
  return {
    id: createId(),
    weekday: getWeekday(today),
    startTime: DEFAULT_START_TIME,
    durationMin: DEFAULT_DURATION_MINUTES,
    room: "",
    validFrom: today,
    validUntil: null,
    ...fields,
  };
}

/** Makes new and moved slots valid from `today`, so that an edit creates no past classes. */
export function applySlotValidity(
  originalSlots: Slot[],
  editedSlots: Slot[],
  today: string,
): Slot[] {
  return editedSlots.map((slot) => {
    const original = originalSlots.find(({ id }) => id === slot.id);
    const isUnmoved = original !== undefined && hasSameStart(original, slot);
    return { ...slot, validFrom: isUnmoved ? original.validFrom : today };
  });
}

export function listSlotMoves(originalSlots: Slot[], editedSlots: Slot[]): SlotMove[] {
  return editedSlots.flatMap((next) => {
    const previous = originalSlots.find(({ id }) => id === next.id);
    return previous && !hasSameStart(previous, next) ? [{ previous, next }] : [];
  });
}

/**
 * Returns where `activity` goes when it follows its slot within its own week. Null if it is not a
 * planned future one, was already moved on its own, or would land in the past or in a holiday.
 */
export function planActivityMove(
  activity: Activity,
  { previous, next }: SlotMove,
  { course, now }: { course: Course; now: string },
): ActivityMove | null {
  const date = getDatePart(activity.start);
  const followsSlot =
    activity.slotId === previous.id &&
    hasSameStart(previous, { weekday: getWeekday(date), startTime: getTimePart(activity.start) });
  if (!followsSlot || activity.status !== "planned" || activity.start < now) return null;

  const nextDate = addDaysToDate(date, next.weekday - previous.weekday);
  const start = joinDateTime(nextDate, next.startTime);
  if (start < now || findHoliday(course, nextDate)) return null;
  return {
    id: activity.id,
    start,
    durationMin:
      activity.durationMin === previous.durationMin ? next.durationMin : activity.durationMin,
    room: activity.room === previous.room ? next.room : activity.room,
  };
}

type SlotStart = Pick<Slot, "weekday" | "startTime">;

function hasSameStart(left: SlotStart, right: SlotStart): boolean {
  return left.weekday === right.weekday && left.startTime === right.startTime;
}
