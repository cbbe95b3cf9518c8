import { applyTestChanges, createTestNotebook } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../test/support/recordBuilders";
import { createRecord, deleteRecord, saveRecord, updateRecord } from "../models/recordChange";
import { ArchivedCourseError, RecordNotFoundError } from "../models/recordErrors";
import type { Notebook } from "./Notebook";
import { selectRecord } from "./selectRecords";
import { selectQueueEntries } from "./syncQueue";
import { selectVersions, storeVersions } from "./versions";

const student = buildTestStudent({ level: "Grade 2", classSlots: [buildTestSlot()] });
let notebook: Notebook;

const readStudent = (id = student.id) =>
  notebook.read((reader) => selectRecord(reader, "student", id));
const readVersion = async () =>
  (await notebook.read((reader) => selectVersions(reader, [student.id]))).get(student.id)!;
const readQueueEntry = async () =>
  (await notebook.read((reader) => selectQueueEntries(reader, [student.id]))).get(student.id);

beforeEach(async () => {
  notebook = await createTestNotebook({ student: [student] });
});

afterEach(() => jest.restoreAllMocks());

test("a created record reads back unchanged", async () => {
  expect(await readStudent()).toEqual(student);
});

test("a created record is queued without edits", async () => {
  expect(await readQueueEntry()).toEqual({
    recordId: student.id,
    baseVersion: null,
    changedFields: [],
  });
});

test("creating an existing record keeps its values", async () => {
  await applyTestChanges(notebook, createRecord("student", { ...student, level: "" }));

  expect(await readStudent()).toEqual(student);
});

test("the queue keeps the version before the first edit and every edited field", async () => {
  await applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" }));
  await applyTestChanges(notebook, updateRecord("student", student.id, { instrument: "Viola" }));

  expect(await readQueueEntry()).toMatchObject({
    baseVersion: { data: student },
    changedFields: ["level", "instrument"],
  });
});

test("an edit is newer than its base when the clock runs behind", async () => {
  const { updatedAt } = await readVersion();
  jest.spyOn(Date, "now").mockReturnValue(updatedAt - 86_400_000);

  await applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" }));

  expect((await readVersion()).updatedAt).toBe(updatedAt + 1);
});

test("a form does not overwrite a field that changed while it was open", async () => {
  await applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" }));

  const edited = { ...student, instrument: "Viola" };
  await applyTestChanges(notebook, saveRecord("student", { original: student, edited }));

  expect(await readStudent()).toMatchObject({ level: "Grade 3", instrument: "Viola" });
});

test("an edit keeps the fields that a newer app version added", async () => {
  const [slot] = student.classSlots;
  const data = { ...student, pronouns: "she", classSlots: [{ ...slot, isOnline: true }] };
  const newerVersion = { ...(await readVersion()), data };
  await notebook.write((transaction) => storeVersions(transaction, [newerVersion]));

  const classSlots = [{ ...slot!, room: "Room 3" }];
  await applyTestChanges(notebook, updateRecord("student", student.id, { classSlots }));

  expect(await readStudent()).toMatchObject({
    pronouns: "she",
    classSlots: [{ isOnline: true, room: "Room 3" }],
  });
});

test("one invalid change stores none of the batch", async () => {
  const validStudent = buildTestStudent();
  const write = applyTestChanges(
    notebook,
    createRecord("student", validStudent),
    createRecord("student", buildTestStudent({ firstName: " " })),
  );

  await expect(write).rejects.toThrow("firstName");
  expect(await readStudent(validStudent.id)).toBeNull();
});

test("a grade above the course's scale is rejected", async () => {
  const activity = buildTestActivity({ studentId: student.id, groupGrade: 10.5 });

  await expect(applyTestChanges(notebook, createRecord("activity", activity))).rejects.toThrow(
    "grade=10.5 exceeds gradeScale=10",
  );
});

test("a tombstone holds no personal data", async () => {
  await applyTestChanges(notebook, deleteRecord("student", student.id));

  expect((await readVersion()).data).toEqual({ id: student.id, courseId: COURSE.id });
});

test("updating a deleted record is rejected", async () => {
  await applyTestChanges(notebook, deleteRecord("student", student.id));

  await expect(
    applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" })),
  ).rejects.toThrow(RecordNotFoundError);
});

test("a record of an archived course cannot be changed", async () => {
  await applyTestChanges(notebook, updateRecord("course", COURSE.id, { archived: true }));

  await expect(applyTestChanges(notebook, deleteRecord("student", student.id))).rejects.toThrow(
    ArchivedCourseError,
  );
});

test("listeners receive the changed topics after the commit", async () => {
  const listener = jest.fn();
  notebook.subscribe(listener);

  await applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" }));

  expect(listener.mock.calls).toEqual([[new Set(["student", "syncQueue"])]]);
});

test("a change without effect notifies no listener", async () => {
  const listener = jest.fn();
  notebook.subscribe(listener);

  await applyTestChanges(notebook, updateRecord("student", student.id, { level: student.level }));

  expect(listener).not.toHaveBeenCalled();
});

test("overlapping writes both commit", async () => {
  await Promise.all([
    applyTestChanges(notebook, updateRecord("student", student.id, { level: "Grade 3" })),
    applyTestChanges(notebook, updateRecord("student", student.id, { instrument: "Viola" })),
  ]);

  expect(await readStudent()).toMatchObject({ level: "Grade 3", instrument: "Viola" });
});
