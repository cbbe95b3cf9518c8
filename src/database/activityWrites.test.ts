import { applyTestChanges } from "../../test/support/createTestNotebook";
import {
  createTrioNotebook,
  INES,
  LUCIA,
  MARCO,
  TRIO,
  type TrioNotebook,
} from "../../test/support/createTrioNotebook";
import { buildTestActivity, COURSE, TODAY } from "../../test/support/recordBuilders";
import type { AgendaItem } from "../models/occurrences";
import { updateRecord } from "../models/recordChange";
import { calculateAttendanceRate } from "../models/results";
import { selectLastClass } from "./activityDetail";
import { selectTargetActivities } from "./activityEntries";
import {
  cancelActivity,
  completeActivity,
  deleteActivity,
  reopenActivity,
  saveActivity,
  updateActivity,
} from "./activityWrites";
import { selectNextItem, selectUncompletedItems } from "./homeAgenda";
import { updateParticipation } from "./participationWrites";
import { selectRecords } from "./selectRecords";

let trio: TrioNotebook;
let item: AgendaItem;

beforeEach(async () => {
  trio = await createTrioNotebook();
  item = trio.rehearsals[0]!;
});

async function readAttendance() {
  const { participants } = await trio.readDetail(item);
  return Object.fromEntries(
    participants.map(({ student, participation }) => [
      student.firstName,
      participation?.attendance,
    ]),
  );
}

function markAbsent(studentId: string, rehearsal = item) {
  return trio.write(updateParticipation, {
    item: rehearsal,
    studentId,
    fields: { attendance: "absent", isExcused: true },
  });
}

function setMembers(...studentIds: string[]) {
  return applyTestChanges(trio.notebook, updateRecord("group", TRIO.id, { studentIds }));
}

describe("completing", () => {
  test("marks every member present", async () => {
    await trio.write(completeActivity, item);

    expect(await readAttendance()).toEqual({ Lucía: "present", Marco: "present", Inès: "present" });
  });

  test("keeps an absence that was excused in advance", async () => {
    await markAbsent(MARCO.id);

    await trio.write(completeActivity, item);

    const { participants } = await trio.readDetail(item);
    expect(await readAttendance()).toEqual({ Lucía: "present", Marco: "absent", Inès: "present" });
    expect(participants.filter(({ participation }) => participation?.isExcused)).toHaveLength(1);
  });

  test("a second time changes nothing", async () => {
    await trio.write(completeActivity, item);
    const listener = jest.fn();
    trio.notebook.subscribe(listener);

    await trio.write(completeActivity, item);

    expect(listener).not.toHaveBeenCalled();
  });

  test("skips a member who has withdrawn", async () => {
    await applyTestChanges(
      trio.notebook,
      updateRecord("student", INES.id, { withdrawnAt: COURSE.startDate }),
    );

    await trio.write(completeActivity, item);

    expect(await readAttendance()).toEqual({ Lucía: "present", Marco: "present" });
  });

  test("again drops only the untouched participations of former members", async () => {
    await trio.write(completeActivity, item);
    await markAbsent(MARCO.id);
    await trio.write(reopenActivity, item);
    await setMembers(LUCIA.id);

    await trio.write(completeActivity, item);

    expect(await readAttendance()).toEqual({ Lucía: "present", Marco: "absent" });
  });

  test("a cancelled activity is refused", async () => {
    await trio.write(cancelActivity, { item, isMakeUpOwed: false });

    await expect(trio.write(completeActivity, item)).rejects.toThrow("status=cancelled");
  });
});

describe("attendance totals", () => {
  test("leave out a completion that was undone", async () => {
    await trio.write(completeActivity, item);

    await trio.write(reopenActivity, item);

    expect(await trio.readSummary(LUCIA.id)).toBeUndefined();
  });

  test("are 75% after 30 classes planned, 4 held and 3 attended", async () => {
    for (const rehearsal of trio.rehearsals.slice(0, 30)) {
      await trio.write(updateActivity, { item: rehearsal, fields: { content: "Haydn" } });
    }
    for (const rehearsal of trio.rehearsals.slice(0, 4))
      await trio.write(completeActivity, rehearsal);
    await markAbsent(LUCIA.id);
    await markAbsent(LUCIA.id, trio.rehearsals[10]);

    expect(calculateAttendanceRate((await trio.readSummary(LUCIA.id))!)).toBe(0.75);
  });

  test("still show 2 of 3 after the student leaves the trio", async () => {
    for (const rehearsal of trio.rehearsals.slice(0, 3))
      await trio.write(completeActivity, rehearsal);
    await markAbsent(INES.id);

    await setMembers(LUCIA.id, MARCO.id);

    expect(await trio.readSummary(INES.id)).toMatchObject({
      attendedCount: 2,
      participationCount: 3,
    });
  });
});

describe("a new activity at a free occurrence's time", () => {
  const edited = buildTestActivity({ groupId: TRIO.id, content: "Haydn" });

  test("takes it over when it is a class", async () => {
    const id = await trio.write(saveActivity, { original: null, edited });

    expect(await trio.readAgenda(TODAY, TODAY)).toMatchObject([
      { activity: { id, content: "Haydn", slotId: TRIO.slots[0]!.id } },
    ]);
  });

  test("leaves it in place when it is an exam", async () => {
    await trio.write(saveActivity, { original: null, edited: { ...edited, type: "exam" } });

    expect(await trio.readAgenda(TODAY, TODAY)).toHaveLength(2);
  });
});

test("saving the editor keeps a change that arrived while it was open", async () => {
  await trio.write(updateActivity, { item, fields: { tasks: "Bars 1–16" } });

  await trio.write(saveActivity, { original: item, edited: { ...item.activity, room: "3" } });

  expect((await trio.readDetail(item)).item.activity).toMatchObject({
    tasks: "Bars 1–16",
    room: "3",
  });
});

test("planning a make-up clears the flag of the cancelled class", async () => {
  await trio.write(cancelActivity, { item, isMakeUpOwed: true });
  const edited = buildTestActivity({ groupId: TRIO.id, start: "2027-01-13T10:00" });

  await trio.write(saveActivity, { original: null, edited, makeUpForId: item.activity.id });

  expect((await trio.readDetail(item)).item.activity).toMatchObject({
    status: "cancelled",
    isMakeUpOwed: false,
  });
});

test("deleting a class removes its attendance and no other week", async () => {
  await trio.write(completeActivity, item);

  await trio.write(deleteActivity, item);

  expect(await trio.readAgenda()).toEqual(trio.rehearsals.slice(1));
  expect(await trio.notebook.read((reader) => selectRecords(reader, "participation"))).toEqual([]);
});

test("a late write does not bring a deleted activity back", async () => {
  await trio.write(deleteActivity, item);

  const write = trio.write(updateActivity, {
    item: { ...item, isStored: true },
    fields: { tasks: "Scales" },
  });

  await expect(write).rejects.toThrow("does not exist");
});

test("the last class is the latest completed one that has a plan", async () => {
  await trio.write(updateActivity, { item, fields: { tasks: "Bars 1–16" } });
  for (const rehearsal of trio.rehearsals.slice(0, 2))
    await trio.write(completeActivity, rehearsal);

  const query = { studentId: null, groupId: TRIO.id, before: `${TODAY}T17:00` };
  const lastClass = await trio.notebook.read((reader) => selectLastClass(reader, query));

  expect(lastClass?.tasks).toBe("Bars 1–16");
});

test("only the last 14 days are offered for completion", async () => {
  const items = await trio.notebook.read((reader) =>
    selectUncompletedItems(reader, { courseId: COURSE.id, today: TODAY }),
  );

  expect(items.map(({ activity }) => activity.start)).toEqual([
    "2026-12-28T17:00",
    "2027-01-04T17:00",
  ]);
});

test("the next class is found from the summer before the course", async () => {
  const nextItem = await trio.notebook.read((reader) =>
    selectNextItem(reader, { courseId: COURSE.id, today: "2026-07-01" }),
  );

  expect(nextItem).toEqual(item);
});

test("a student's history keeps the rehearsals of a group they left, and none to come", async () => {
  await trio.write(completeActivity, item);
  await setMembers(LUCIA.id);

  const query = { courseId: COURSE.id, today: TODAY, studentId: INES.id, groupId: null };
  const entries = await trio.notebook.read((reader) => selectTargetActivities(reader, query));

  expect(entries).toMatchObject([
    { activity: { id: item.activity.id }, participation: { studentId: INES.id } },
  ]);
});
