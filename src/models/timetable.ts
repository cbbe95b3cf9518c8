import { getMinuteOfDay } from "./dates";
import type { Group } from "./group";
import { compareSlots, type Slot } from "./slot";
import type { Student } from "./student";
import { getFullName } from "./studentName";
import type { SubjectRecord } from "./subjectRecord";

const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** A slot with the student, group or subject record that it belongs to. */
export interface TimetableEntry {
  slot: Slot;
  ownerKind: "student" | "group" | "subject";
  ownerId: string;
  ownerName: string;
}

interface TimetableOwners {
  students?: Student[];
  groups?: Group[];
  subjectRecords?: SubjectRecord[];
}

export function hasSlotEnded(slot: Slot, date: string): boolean {
  return slot.validUntil !== null && slot.validUntil < date;
}

/** Returns the slots that have not ended by `date`, by weekday and time. */
export function listCurrentSlots(slots: Slot[], date: string): Slot[] {
  return slots.filter((slot) => !hasSlotEnded(slot, date)).sort(compareSlots);
}

/** Returns the owners' slots that have not ended by `date`, by weekday and time. */
export function buildTimetable(
  { students = [], groups = [], subjectRecords = [] }: TimetableOwners,
  date: string,
): TimetableEntry[] {
  return [
    ...students.flatMap((student) =>
      buildEntries(student.classSlots, "student", student.id, getFullName(student)),
    ),
    ...groups.flatMap((group) => buildEntries(group.slots, "group", group.id, group.name)),
    ...subjectRecords.flatMap((record) =>
      buildEntries(record.slots, "subject", record.id, record.subject),
    ),
  ]
    .filter(({ slot }) => !hasSlotEnded(slot, date))
    .sort((left, right) => compareSlots(left.slot, right.slot));
}

/** Back-to-back slots do not overlap. */
export function findOverlaps<Entry extends { slot: Slot }>(
  slot: Slot,
  timetable: Entry[],
): Entry[] {
  return timetable.filter(
    ({ slot: other }) =>
      other.id !== slot.id &&
      !hasSlotEnded(slot, other.validFrom) &&
      !hasSlotEnded(other, slot.validFrom) &&
      (startsDuring(slot, other) || startsDuring(other, slot)),
  );
}

/** Wraps around the week, because a Sunday slot can run into Monday. */
function startsDuring(slot: Slot, other: Slot): boolean {
  const offset = getMinuteOfWeek(slot) - getMinuteOfWeek(other);
  return (offset + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < other.durationMin;
}

function getMinuteOfWeek(slot: Slot): number {
  return (slot.weekday - 1) * MINUTES_PER_DAY + getMinuteOfDay(slot.startTime);
}

function buildEntries(
  slots: Slot[],
  ownerKind: TimetableEntry["ownerKind"],
  ownerId: string,
  ownerName: string,
): TimetableEntry[] {
  return slots.map((slot) => ({ slot, ownerKind, ownerId, ownerName }));
}
