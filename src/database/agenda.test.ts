import { applyTestChanges, createTestNotebook } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
  TODAY,
} from "../../test/support/recordBuilders";
import { createId } from "../models/ids";
import { createRecord, deleteRecord } from "../models/recordChange";
import { deleteActivity } from "./activityWrites";
import { selectAgenda, selectAgendaItem } from "./agenda";
import type { Notebook } from "./Notebook";

const student = buildTestStudent({ classSlots: [buildTestSlot()] });
const twoWeeks = { courseId: COURSE.id, startDate: TODAY, endDate: "2027-01-24" };
let notebook: Notebook;

async function readActivities(targetIds?: string[]) {
  const items = await notebook.read((reader) => selectAgenda(reader, { ...twoWeeks, targetIds }));
  return items.map((item) => item.activity);
}

async function readStarts(targetIds?: string[]) {
  return (await readActivities(targetIds)).map((activity) => activity.start);
}

beforeEach(async () => {
  notebook = await createTestNotebook({ student: [student] });
});

test("a slot yields one class a week", async () => {
  expect(await readStarts()).toEqual(["2027-01-11T17:00", "2027-01-18T17:00"]);
});

test("a class moved out of the range still replaces its occurrence", async () => {
  const [occurrence] = await readActivities();

  await applyTestChanges(
    notebook,
    createRecord("activity", { ...occurrence!, start: "2027-02-02T10:00" }),
  );

  expect(await readStarts()).toEqual(["2027-01-18T17:00"]);
});

test("a deleted class does not return as an occurrence", async () => {
  const [occurrence] = await readActivities();

  await applyTestChanges(
    notebook,
    createRecord("activity", occurrence!),
    deleteRecord("activity", occurrence!.id),
  );

  expect(await readStarts()).toEqual(["2027-01-18T17:00"]);
});

test("an activity whose student has not arrived yet is skipped", async () => {
  const activity = buildTestActivity({ studentId: createId(), start: "2027-01-12T10:00" });

  await applyTestChanges(notebook, createRecord("activity", activity));

  expect(await readStarts()).not.toContain(activity.start);
});

test("targetIds limits the agenda to those students", async () => {
  const otherStudent = buildTestStudent({ firstName: "Noah" });
  const activity = buildTestActivity({ studentId: otherStudent.id, start: "2027-01-12T10:00" });

  await applyTestChanges(
    notebook,
    createRecord("student", otherStudent),
    createRecord("activity", activity),
  );

  expect(await readStarts([otherStudent.id])).toEqual([activity.start]);
});

test("a deleted occurrence is not found", async () => {
  const activity = (await readActivities())[0]!;
  await notebook.write((transaction) => deleteActivity(transaction, { activity, isStored: false }));

  const query = { courseId: COURSE.id, activityId: activity.id, date: TODAY };

  expect(await notebook.read((reader) => selectAgendaItem(reader, query))).toBeNull();
});

test("an occurrence is found by its id and date", async () => {
  const [occurrence] = await readActivities();

  const query = { courseId: COURSE.id, activityId: occurrence!.id, date: TODAY };
  const item = await notebook.read((reader) => selectAgendaItem(reader, query));

  expect(item).toMatchObject({ activity: occurrence, isStored: false });
});
