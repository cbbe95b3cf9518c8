import { memoize } from "es-toolkit";

import { type Activity, buildActivity } from "./activity";
import { type Course, findHoliday } from "./course";
import {
  addDaysToDate,
  type DateRange,
  getIsoWeek,
  getWeekday,
  joinDateTime,
  listDates,
} from "./dates";
import { deriveId } from "./ids";
import { isSlotValidOn, type Slot } from "./slot";
import { isEnrolledOn } from "./student";
import { getTargetReference, getTargetSlots, type Target } from "./target";

/** A stored activity, or an occurrence of the timetable in the shape of a planned class. */
export interface AgendaItem {
  activity: Activity;
  target: Target;
  isStored: boolean;
}

// Every write lists the occurrences on screen again, and each id costs a SHA-1.
const getSlotIdResolver = memoize((slotId: string) =>
  memoize((isoWeek: string) => deriveId("occurrence", slotId, isoWeek)),
);

export function getOccurrenceId(slotId: string, isoWeek: string): string {
  return getSlotIdResolver(slotId)(isoWeek);
}

export function listWeekdays({ startDate, endDate }: DateRange): number[] {
  const weekEndDate = addDaysToDate(startDate, 6);
  return listDates({ startDate, endDate: endDate < weekEndDate ? endDate : weekEndDate }).map(
    getWeekday,
  );
}

/** Returns one class a week for each slot of `targets`, inside the course and outside holidays. */
export function listOccurrences(course: Course, targets: Target[], range: DateRange): AgendaItem[] {
  const timetable = targets.flatMap((target) =>
    getTargetSlots(target).map((slot) => ({ slot, target })),
  );
  const courseDates = listDates({
    startDate: range.startDate > course.startDate ? range.startDate : course.startDate,
    endDate: range.endDate < course.endDate ? range.endDate : course.endDate,
  });

  return courseDates
    .filter((date) => !findHoliday(course, date))
    .flatMap((date) => {
      const weekday = getWeekday(date);
      const isoWeek = getIsoWeek(date);
      return timetable
        .filter(({ slot, target }) => slot.weekday === weekday && isTaughtOn(slot, target, date))
        .map(({ slot, target }) => ({
          target,
          isStored: false,
          activity: buildActivity({
            id: getOccurrenceId(slot.id, isoWeek),
            courseId: course.id,
            ...getTargetReference(target),
            start: joinDateTime(date, slot.startTime),
            durationMin: slot.durationMin,
            room: slot.room,
            slotId: slot.id,
            isoWeek,
          }),
        }));
    });
}

function isTaughtOn(slot: Slot, target: Target, date: string): boolean {
  return (
    isSlotValidOn(slot, date) && (target.kind === "group" || isEnrolledOn(target.student, date))
  );
}
