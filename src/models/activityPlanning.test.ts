import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../test/support/recordBuilders";
import type { Activity } from "./activity";
import { findNextSlotTime, getDefaultTiming, listOverlaps } from "./activityPlanning";
import type { Group } from "./group";
import { createId } from "./ids";
import type { Student } from "./student";

const student = buildTestStudent({ classSlots: [buildTestSlot({ durationMin: 45, room: "12" })] });

function getTiming(enrolledStudent: Student, now: string, course = COURSE, groups: Group[] = []) {
  return getDefaultTiming(
    findNextSlotTime(course, { kind: "student", student: enrolledStudent }, groups, now),
    now,
  );
}

describe("the default start", () => {
  test("is today's class while it has not begun, with its duration and room", () => {
    expect(getTiming(student, "2027-01-11T16:52")).toEqual({
      start: "2027-01-11T17:00",
      durationMin: 45,
      room: "12",
    });
  });

  test("is next week's class once today's has begun", () => {
    expect(getTiming(student, "2027-01-11T17:01").start).toBe("2027-01-18T17:00");
  });

  test("skips holidays", () => {
    const holiday = {
      id: createId(),
      name: "Break",
      startDate: "2027-01-11",
      endDate: "2027-01-18",
    };

    expect(getTiming(student, "2027-01-11T09:00", { ...COURSE, holidays: [holiday] }).start).toBe(
      "2027-01-25T17:00",
    );
  });

  test("ignores the course dates", () => {
    expect(getTiming(student, "2027-08-03T09:00").start).toBe("2027-08-09T17:00");
  });

  test("is the earliest class of the student's groups when the student has no slot", () => {
    const member = buildTestStudent();
    const groups = [
      buildTestGroup({ studentIds: [member.id], slots: [buildTestSlot({ weekday: 5 })] }),
      buildTestGroup({ studentIds: [member.id], slots: [buildTestSlot({ weekday: 4 })] }),
      buildTestGroup({ slots: [buildTestSlot({ weekday: 3 })] }),
    ];

    expect(getTiming(member, "2027-01-12T09:00", COURSE, groups).start).toBe("2027-01-14T17:00");
  });

  test("is the next full hour when the only slot has ended", () => {
    const formerStudent = buildTestStudent({
      classSlots: [buildTestSlot({ validUntil: "2026-12-01" })],
    });

    expect(getTiming(formerStudent, "2026-12-31T23:10").start).toBe("2027-01-01T00:00");
  });
});

test.each<[string, Partial<Activity>, number]>([
  ["that is under way overlaps", { start: "2027-01-11T16:30" }, 1],
  ["that ends at the start does not overlap", { start: "2027-01-11T16:00" }, 0],
  ["that is cancelled does not overlap", { status: "cancelled" }, 0],
])("an activity %s", (_description, fields, expectedCount) => {
  const activity = buildTestActivity({ studentId: student.id, ...fields });

  const overlaps = listOverlaps(buildTestActivity({ studentId: student.id }), [
    { activity, target: { kind: "student", student }, isStored: true },
  ]);

  expect(overlaps).toHaveLength(expectedCount);
});
