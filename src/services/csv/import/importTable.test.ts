import { createTestNotebook } from "../../../../test/support/createTestNotebook";
import { importTestFile } from "../../../../test/support/importTestFile";
import { buildTestGroup, buildTestStudent } from "../../../../test/support/recordBuilders";
import type { Notebook } from "../../../database/Notebook";
import { selectRecord, selectRecords } from "../../../database/selectRecords";
import { createId } from "../../../models/ids";
import { buildSkippedRowsDocument } from "./importMessages";

const LONG_FILE = `Name${Array.from({ length: 1_200 }, (_, index) => `\nPupil${index}`).join("")}`;

function readStudents(notebook: Notebook) {
  return notebook.read((reader) => selectRecords(reader, "student"));
}

test("a student who is already in the course is skipped", async () => {
  const notebook = await createTestNotebook({ student: [buildTestStudent()] });

  const result = await importTestFile(notebook, "Name\nlucía ferrer\nAda Byrne");

  expect(result).toMatchObject({
    importedCount: 1,
    skippedRows: [{ rowNumber: 2, reason: "duplicate" }],
  });
});

test("a student of another course is no duplicate", async () => {
  const notebook = await createTestNotebook({
    student: [buildTestStudent({ courseId: createId() })],
  });

  expect((await importTestFile(notebook, "Name\nLucía Ferrer")).importedCount).toBe(1);
});

test("new and existing students join the chosen group", async () => {
  const group = buildTestGroup();
  const notebook = await createTestNotebook({ student: [buildTestStudent()], group: [group] });

  await importTestFile(notebook, "Name\nLucía Ferrer\nAda Byrne", { groupId: group.id });

  const storedGroup = await notebook.read((reader) => selectRecord(reader, "group", group.id));
  expect(storedGroup?.studentIds).toHaveLength(2);
});

test("the default instrument fills only the rows without one", async () => {
  const notebook = await createTestNotebook();

  await importTestFile(notebook, "Name,Instrument\nAda,\nBen,Tuba", { defaultInstrument: "Oboe" });

  const students = await readStudents(notebook);
  expect(students.map(({ instrument }) => instrument).sort()).toEqual(["Oboe", "Tuba"]);
});

test("a contact's list of students may be longer than a text field", async () => {
  const notebook = await createTestNotebook({ student: [buildTestStudent()] });
  const text = `Name,Students\nInés Rey,${"Unknown Pupil; ".repeat(1_000)}Lucía Ferrer`;

  await importTestFile(notebook, text, { entity: "contacts" });

  const [contact] = await notebook.read((reader) => selectRecords(reader, "contact"));
  expect(contact?.studentIds).toHaveLength(1);
});

test("a failure after the last row imports nothing", async () => {
  const notebook = await createTestNotebook();

  await expect(importTestFile(notebook, LONG_FILE, { groupId: createId() })).rejects.toThrow();

  expect(await readStudents(notebook)).toEqual([]);
});

test("progress rises to the number of rows", async () => {
  const onProgress = jest.fn();

  await importTestFile(await createTestNotebook(), LONG_FILE, {}, onProgress);

  expect(onProgress.mock.calls).toEqual([[1_000], [1_200]]);
});

test("the exported skipped rows hold their number, reason and cells", async () => {
  const { skippedRows } = await importTestFile(await createTestNotebook(), "Name,Level\n,2");

  expect(buildSkippedRowsDocument(["Name", "Level"], skippedRows, false).rows).toEqual([
    ["Row", "Reason", "Name", "Level"],
    [2, "The name is missing", "", "2"],
  ]);
});
