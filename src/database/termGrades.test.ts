import { createTestNotebook } from "../../test/support/createTestNotebook";
import { COURSE } from "../../test/support/recordBuilders";
import { AUTUMN, SPRING, TRIO, WORKED_NOTEBOOK } from "../../test/support/workedNotebook";
import type { Period } from "../models/course";
import { findCurrentTerm, roundAverageGrade } from "../models/termGradeList";
import type { Notebook } from "./Notebook";
import { selectTermGradeEntries, type TermGradeUpdate, updateTermGrades } from "./termGrades";

let notebook: Notebook;

beforeEach(async () => {
  notebook = await createTestNotebook(WORKED_NOTEBOOK);
});

async function readEntries(term: Period, groupId: string | null) {
  const entries = await notebook.read((reader) =>
    selectTermGradeEntries(reader, { courseId: COURSE.id, term, groupId }),
  );
  return Object.fromEntries(entries.map((entry) => [entry.student.firstName, entry]));
}

async function updateAnasTrioGrade(fields: TermGradeUpdate["fields"]) {
  const { termGrade } = (await readEntries(AUTUMN, TRIO.id)).Ana!;
  await notebook.write((transaction) => updateTermGrades(transaction, [{ termGrade, fields }]));
}

test("the suggested average is separate for individual classes and for each group", async () => {
  // Individually 8, blank and 6; in the trio the group's 9.
  expect(roundAverageGrade((await readEntries(AUTUMN, null)).Ana!.summary)).toBe(7);
  expect(roundAverageGrade((await readEntries(AUTUMN, TRIO.id)).Ana!.summary)).toBe(9);
});

test("only the term's activities count", async () => {
  expect((await readEntries(SPRING, null)).Ana!.summary).toEqual({
    participationCount: 1,
    attendedCount: 1,
    averageGrade: 7.5,
  });
});

test("a student who left the group is listed only in the terms they took part in", async () => {
  const expectedSummary = { attendedCount: 2, participationCount: 3 };

  expect((await readEntries(AUTUMN, TRIO.id)).Cleo!.summary).toMatchObject(expectedSummary);
  expect(Object.keys(await readEntries(SPRING, TRIO.id)).sort()).toEqual(["Ana", "Ben"]);
});

test("individual classes leave out students taught only in a group or withdrawn before the term", async () => {
  expect(Object.keys(await readEntries(SPRING, null)).sort()).toEqual(["Ana", "Cleo"]);
});

test("a grade and a comment are stored for one term and one group", async () => {
  await updateAnasTrioGrade({ grade: 9.5 });
  await updateAnasTrioGrade({ comment: "Listens closely" });

  expect((await readEntries(AUTUMN, TRIO.id)).Ana!.termGrade).toMatchObject({
    grade: 9.5,
    comment: "Listens closely",
  });
  expect((await readEntries(AUTUMN, null)).Ana!.termGrade.grade).toBe(7.5);
  expect((await readEntries(SPRING, TRIO.id)).Ana!.termGrade.grade).toBeNull();
});

test("a grade above the course's scale is refused", async () => {
  await expect(updateAnasTrioGrade({ grade: 11 })).rejects.toThrow("exceeds gradeScale=10");
});

test.each([
  ["2026-08-15", "Autumn"],
  ["2026-12-28", "Autumn"],
  ["2027-01-07", "Spring"],
])("on %s the current term is %s", (today, expectedName) => {
  expect(findCurrentTerm([SPRING, AUTUMN], today)?.name).toBe(expectedName);
});
