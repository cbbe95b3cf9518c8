import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
} from "../../../test/support/recordBuilders";
import { createId } from "../ids";
import { buildParticipation } from "../participation";
import type { RecordData } from "../recordChange";
import type { RecordVersion } from "../recordVersion";
import { mergeVersions } from "./mergeVersions";

type Entity = RecordData & { id: string };

function buildVersion(type: string, data: Entity, updatedAt: number): RecordVersion {
  return { id: data.id, type, data, isDeleted: false, updatedAt };
}

/** The local edit is the earlier one. */
function mergeEdits<Data extends Entity>(
  type: string,
  base: Data,
  local: Partial<Data>,
  remote: Partial<Data>,
) {
  const { version, conflicts } = mergeVersions(
    buildVersion(type, base, 1),
    buildVersion(type, { ...base, ...local }, 2),
    buildVersion(type, { ...base, ...remote }, 3),
  );
  return { data: version.data, lostValues: conflicts.map(({ lostValue }) => lostValue) };
}

const slot = buildTestSlot();
const student = buildTestStudent({ classSlots: [slot] });
const activity = buildTestActivity({ studentId: student.id });
const participation = buildParticipation(activity, student.id);

test("edits of different fields are both kept", () => {
  expect(mergeEdits("student", student, { level: "3" }, { phone: "555" })).toEqual({
    data: { ...student, level: "3", phone: "555" },
    lostValues: [],
  });
});

test("the later edit of one field wins and the earlier is reported", () => {
  expect(mergeEdits("student", student, { level: "3" }, { level: "4" })).toEqual({
    data: { ...student, level: "4" },
    lostValues: [{ kind: "fields", values: { level: "3" } }],
  });
});

test("the same edit on both devices is no conflict", () => {
  expect(
    mergeEdits("student", student, { level: "3", notes: "a" }, { level: "3" }).lostValues,
  ).toEqual([]);
});

test("members merge as a set of additions and removals", () => {
  const [kept, removed, addedHere, addedThere] = [createId(), createId(), createId(), createId()];
  const group = buildTestGroup({ studentIds: [kept, removed] });

  const { data } = mergeEdits(
    "group",
    group,
    { studentIds: [kept, addedHere] },
    { studentIds: [kept, removed, addedThere] },
  );

  expect(data.studentIds).toEqual([kept, addedThere, addedHere]);
});

test("slots merge by item and by the item's fields", () => {
  const addedSlot = buildTestSlot({ weekday: 3 });

  const result = mergeEdits(
    "student",
    student,
    { classSlots: [{ ...slot, room: "12" }, addedSlot] },
    { classSlots: [{ ...slot, durationMin: 45 }] },
  );

  expect(result.data.classSlots).toEqual([{ ...slot, room: "12", durationMin: 45 }, addedSlot]);
  expect(result.lostValues).toEqual([]);
});

test("removing a slot wins over editing it, and the edit is reported", () => {
  const item = { ...slot, room: "12" };

  expect(mergeEdits("student", student, { classSlots: [] }, { classSlots: [item] })).toEqual({
    data: { ...student, classSlots: [] },
    lostValues: [{ kind: "item", listField: "classSlots", item, fields: ["room"] }],
  });
});

test("a grade is never combined with another device's rubric scores", () => {
  const rubricScores = { [createId()]: 4 };

  expect(mergeEdits("participation", participation, { rubricScores }, { grade: 6 })).toEqual({
    data: { ...participation, grade: 6 },
    lostValues: [{ kind: "fields", values: { rubricScores, grade: null } }],
  });
});

test("an activity that both devices reassigned keeps exactly one target", () => {
  const studentId = createId();

  const { data } = mergeEdits(
    "activity",
    activity,
    { studentId: null, groupId: createId() },
    { studentId },
  );

  expect(data).toMatchObject({ studentId, groupId: null });
});

test("a field of a newer app version survives a merge", () => {
  const { data } = mergeEdits<Entity>("student", student, { level: "3" }, { pronouns: "she" });

  expect(data).toMatchObject({ level: "3", pronouns: "she" });
});

test("a later record with only default values takes the other device's version", () => {
  const remote = buildVersion("participation", { ...participation, attendance: "absent" }, 1);

  const merge = mergeVersions(null, buildVersion("participation", participation, 2), remote);

  expect(merge).toEqual({ version: remote, conflicts: [] });
});
