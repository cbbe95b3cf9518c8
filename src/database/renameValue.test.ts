import { sortBy } from "es-toolkit";

import { changeTestCourse, NEXT_COURSE_ID } from "../../test/support/changeTestCourse";
import { createTestNotebook } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../test/support/recordBuilders";
import { buildPiece } from "../models/piece";
import type { Notebook } from "./Notebook";
import { type RenameableField, renameValue, selectFieldValues } from "./renameValue";

const student = buildTestStudent({
  instrument: "violin",
  classSlots: [buildTestSlot({ room: "Aula 1" }), buildTestSlot({ weekday: 2, room: "Hall" })],
});

let notebook: Notebook;
beforeEach(async () => {
  notebook = await createTestNotebook({
    student: [student],
    group: [buildTestGroup({ slots: [buildTestSlot({ room: "Aula 1" })] })],
    activity: [buildTestActivity({ studentId: student.id, room: "Aula 1" })],
    piece: [
      buildPiece({ title: "Chaconne", composer: "J. S. Bach", instrument: "Violin" }),
      buildPiece({ title: "Gavotte", composer: "Bach", instrument: "violin" }),
    ],
  });
});

async function readValues(field: RenameableField, courseId = COURSE.id) {
  const values = await notebook.read((reader) => selectFieldValues(reader, { courseId, field }));
  return sortBy(values, ["value"]).map(({ value, count }) => `${value}: ${count}`);
}

function applyRename(field: RenameableField, from: string, to: string, courseId = COURSE.id) {
  return notebook.write((transaction) => renameValue(transaction, { courseId, field, from, to }));
}

test("spellings that differ in case are listed apart, so that they can be merged", async () => {
  expect(await readValues("instrument")).toEqual(["Violin: 1", "violin: 2"]);
});

test("renaming to a value in use merges the two", async () => {
  await applyRename("composer", "Bach", "J. S. Bach");
  expect(await readValues("composer")).toEqual(["J. S. Bach: 2"]);
});

test("a room changes in slots and activities, and other rooms stay", async () => {
  expect(await applyRename("room", "Aula 1", "Teacher's 100%")).toBe(3);
  expect(await readValues("room")).toEqual(["Hall: 1", "Teacher's 100%: 3"]);
});

test("an archived course keeps its values", async () => {
  await changeTestCourse(notebook, { studentIds: [student.id] });
  await applyRename("room", "Hall", "Auditorium", NEXT_COURSE_ID);
  expect(await readValues("room")).toEqual(["Aula 1: 3", "Hall: 1"]);
});
