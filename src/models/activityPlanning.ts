import { sortBy } from "es-toolkit";

import { type Activity, getActivityEnd } from "./activity";
import { DAYS_PER_WEEK } from "./calendarPeriod";
import { type Course, findHoliday } from "./course";
import {
  addDaysToDate,
  addMinutesToDateTime,
  getDatePart,
  getWeekday,
  joinDateTime,
} from "./dates";
import type { Group } from "./group";
import type { AgendaItem } from "./occurrences";
import { isSlotValidOn, type Slot } from "./slot";
import { getReferencedId, getTargetSlots, type Target } from "./target";

export type ActivityTiming = Pick<Activity, "start" | "durationMin" | "room">;

/** The fields that decide whether an activity collides with another. */
export type ActivityPlacement = Pick<
  Activity,
  "id" | "type" | "studentId" | "groupId" | "start" | "durationMin"
>;

export interface SlotTime {
  slot: Slot;
  start: string;
}

/** Returns the target's own next slot time, or else the earliest of a student's groups. */
export function findNextSlotTime(
  course: Course,
  target: Target,
  groups: Group[],
  now: string,
): SlotTime | null {
  const groupSlots = groups
    .filter((group) => target.kind === "student" && group.studentIds.includes(target.student.id))
    .flatMap((group) => group.slots);
  return (
    findEarliestSlotTime(course, getTargetSlots(target), now) ??
    findEarliestSlotTime(course, groupSlots, now)
  );
}

export function getDefaultTiming(slotTime: SlotTime | null, now: string): ActivityTiming {
  if (!slotTime) {
    return { start: addMinutesToDateTime(`${now.slice(0, 13)}:00`, 60), durationMin: 60, room: "" };
  }
  const { slot, start } = slotTime;
  return { start, durationMin: slot.durationMin, room: slot.room };
}

/** Returns the free occurrence that the new activity `placement` takes over. */
export function findOccurrenceToTakeOver(
  placement: ActivityPlacement,
  agenda: AgendaItem[],
): AgendaItem | undefined {
  return agenda.find((item) => !item.isStored && isSamePlacement(item.activity, placement));
}

/** Returns the stored activity that the new activity `placement` would repeat. */
export function findDuplicate(
  placement: ActivityPlacement,
  agenda: AgendaItem[],
): AgendaItem | undefined {
  return agenda.find(
    ({ activity, isStored }) =>
      isStored &&
      activity.id !== placement.id &&
      activity.status !== "cancelled" &&
      isSamePlacement(activity, placement),
  );
}

/** Activities that only touch, one ending as the other starts, do not overlap. */
export function listOverlaps(placement: ActivityPlacement, agenda: AgendaItem[]): AgendaItem[] {
  const end = getActivityEnd(placement);
  return agenda.filter(
    ({ activity }) =>
      activity.id !== placement.id &&
      activity.status !== "cancelled" &&
      activity.start < end &&
      placement.start < getActivityEnd(activity),
  );
}

function isSamePlacement(left: ActivityPlacement, right: ActivityPlacement): boolean {
  return (
    left.type === right.type &&
    left.start === right.start &&
    getReferencedId(left) === getReferencedId(right)
  );
}

function findEarliestSlotTime(course: Course, slots: Slot[], now: string): SlotTime | null {
  const slotTimes = slots.flatMap((slot) => {
    const date = findNextSlotDate(course, slot, now);
    return isSlotValidOn(slot, date) ? [{ slot, start: joinDateTime(date, slot.startTime) }] : [];
  });
  return sortBy(slotTimes, ["start"])[0] ?? null;
}

function findNextSlotDate(course: Course, slot: Slot, now: string): string {
  const today = getDatePart(now);
  const firstDate = slot.validFrom > today ? slot.validFrom : today;
  const dayOffset = (slot.weekday - getWeekday(firstDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  let date = addDaysToDate(firstDate, dayOffset);
  while (joinDateTime(date, slot.startTime) < now || findHoliday(course, date)) {
    date = addDaysToDate(date, DAYS_PER_WEEK);
  }
  return date;
}
