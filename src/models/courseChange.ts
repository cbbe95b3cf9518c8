import { addYears } from "date-fns/addYears";
import { memoize } from "es-toolkit";

import { type Assignment, buildAssignment } from "./assignment";
import type { Contact } from "./contact";
import type { Course } from "./course";
import { toDateString, toInstant } from "./dates";
import type { Group } from "./group";
import { deriveId } from "./ids";
import { createRecord, type RecordChange, updateRecord } from "./recordChange";
import { suggestSchoolYear } from "./schoolYear";
import type { Slot } from "./slot";
import type { Student } from "./student";
import { hasSlotEnded } from "./timetable";

export type CourseDetails = Pick<Course, "name" | "startDate" | "endDate" | "gradeScale">;

/** What the teacher chose to take from the course `sourceCourseId` into the next one. */
export interface CourseChangePlan {
  sourceCourseId: string;
  details: CourseDetails;
  studentIds: string[];
  groupIds: string[];
  isEveryoneMovedUp: boolean;
  /** The levels that the teacher entered, by student id. They precede `isEveryoneMovedUp`. */
  levels: Record<string, string>;
  keepsSlots: boolean;
  keepsRepertoire: boolean;
}

export interface CopyOptions {
  courseId: string;
  /** `deriveCopyId` for `courseId`. */
  getCopyId: (sourceId: string) => string;
  /** Slots that had ended by `sourceDate` are dropped, the others start on `validFrom`. */
  slotDates: { sourceDate: string; validFrom: string } | null;
}

export function deriveNextCourseId(courseId: string): string {
  return deriveId("nextCourse", courseId);
}

export function deriveCopyId(courseId: string, sourceId: string): string {
  return deriveId("copy", courseId, sourceId);
}

/** Memoizes the ids, because hashing them is most of the work of building the copies. */
export function buildCopyOptions(
  courseId: string,
  slotDates: CopyOptions["slotDates"],
): CopyOptions {
  const getCopyId = memoize((sourceId: string) => deriveCopyId(courseId, sourceId));
  return { courseId, getCopyId, slotDates };
}

export function getLastTaughtDate({ endDate }: Course, today: string): string {
  return today < endDate ? today : endDate;
}

/** The same dates a year later, or the current school year if those have passed too. */
export function suggestNextCourse(course: Course, today: string): Course {
  const addYear = (date: string) => toDateString(addYears(toInstant(date), 1));
  const range = { startDate: addYear(course.startDate), endDate: addYear(course.endDate) };
  const hasYearInName = /\d{4}/.test(course.name);
  const name = hasYearInName
    ? course.name.replace(/\d{4}(\s*[-–/]\s*\d{2,4})?/, (years) =>
        years.replace(/\d+/g, incrementDigits),
      )
    : suggestSchoolYear(range.startDate).name;
  return {
    id: deriveNextCourseId(course.id),
    ...(range.endDate < today ? suggestSchoolYear(today) : { name, ...range }),
    archived: false,
    gradeScale: course.gradeScale,
    terms: [],
    holidays: [],
  };
}

/** "Grade 3" becomes "Grade 4". A level without exactly one number stays as it is. */
export function suggestNextLevel(level: string): string {
  return level.match(/\d+/g)?.length === 1 ? level.replace(/\d+/, incrementDigits) : level;
}

export function getNewLevel(
  { id, level }: Student,
  plan: Pick<CourseChangePlan, "levels" | "isEveryoneMovedUp">,
): string {
  return plan.levels[id] ?? (plan.isEveryoneMovedUp ? suggestNextLevel(level) : level);
}

// The teacher's choices are written as edits, so that sync merges those of two devices.

export function buildStudentCopy(
  student: Student,
  level: string,
  options: CopyOptions,
): RecordChange[] {
  const { courseId, getCopyId } = options;
  const id = getCopyId(student.id);
  const defaults = { id, courseId, classSlots: [], withdrawnAt: null, archived: false };
  return [
    createRecord("student", { ...student, ...defaults }),
    updateRecord("student", id, { level, classSlots: copySlots(student.classSlots, options) }),
  ];
}

export function buildGroupCopy(group: Group, options: CopyOptions): RecordChange[] {
  const { courseId, getCopyId } = options;
  const id = getCopyId(group.id);
  return [
    createRecord("group", { ...group, id, courseId, slots: [], studentIds: [], archived: false }),
    updateRecord("group", id, { slots: copySlots(group.slots, options) }),
  ];
}

export function buildAssignmentCopy(
  assignment: Assignment,
  { courseId, getCopyId }: CopyOptions,
): RecordChange {
  const studentId = assignment.studentId && getCopyId(assignment.studentId);
  const groupId = assignment.groupId && getCopyId(assignment.groupId);
  return createRecord(
    "assignment",
    buildAssignment({ ...assignment, courseId, studentId, groupId }),
  );
}

/** The ids of the copies of those of `record`'s students that are in `copyIds`, by source id. */
export function listLinkedCopyIds(record: Group | Contact, copyIds: Map<string, string>): string[] {
  return record.studentIds.flatMap((id) => copyIds.get(id) ?? []);
}

function copySlots(slots: Slot[], { getCopyId, slotDates }: CopyOptions): Slot[] {
  if (!slotDates) return [];
  return slots
    .filter((slot) => !hasSlotEnded(slot, slotDates.sourceDate))
    .map((slot) => ({
      ...slot,
      id: getCopyId(slot.id),
      validFrom: slotDates.validFrom,
      validUntil: null,
    }));
}

function incrementDigits(digits: string): string {
  return String(Number(digits) + 1).padStart(digits.length, "0");
}
