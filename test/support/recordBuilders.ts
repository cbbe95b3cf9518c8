import { type Activity, buildActivity } from "../../src/models/activity";
import type { Course } from "../../src/models/course";
import { buildGroup, type Group } from "../../src/models/group";
import { createId } from "../../src/models/ids";
import type { Slot } from "../../src/models/slot";
import { buildStudent, type Student } from "../../src/models/student";

/** A Monday. */
export const TODAY = "2027-01-11";

export const COURSE: Course = {
  id: "00000000-0000-4000-8000-000000000001",
  name: "2026–27",
  startDate: "2026-09-01",
  endDate: "2027-06-30",
  archived: false,
  gradeScale: 10,
  terms: [],
  holidays: [],
};

/** Mondays at 17:00 unless `fields` says otherwise. */
export function buildTestSlot(fields: Partial<Slot> = {}): Slot {
  return {
    id: createId(),
    weekday: 1,
    startTime: "17:00",
    durationMin: 60,
    room: "",
    validFrom: COURSE.startDate,
    validUntil: null,
    ...fields,
  };
}

export function buildTestStudent(fields: Partial<Student> = {}): Student {
  return buildStudent({ courseId: COURSE.id, firstName: "Lucía", lastName: "Ferrer", ...fields });
}

export function buildTestGroup(fields: Partial<Group> = {}): Group {
  return buildGroup({ courseId: COURSE.id, name: "Piano Trio", ...fields });
}

/** `fields` must name a student or a group. */
export function buildTestActivity(fields: Partial<Activity>): Activity {
  return buildActivity({ courseId: COURSE.id, start: `${TODAY}T17:00`, ...fields });
}
