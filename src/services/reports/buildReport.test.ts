import { changeTestCourse } from "../../../test/support/changeTestCourse";
import {
  applyTestChanges,
  createTestNotebook,
  type TestRecords,
} from "../../../test/support/createTestNotebook";
import { buildTestGroup, buildTestStudent, TODAY } from "../../../test/support/recordBuilders";
import {
  ANA,
  AUTUMN,
  BEN,
  buildHeldActivity,
  EXAM_RUBRIC,
  SPRING,
  TRIO,
  WORKED_NOTEBOOK,
} from "../../../test/support/workedNotebook";
import type { Notebook } from "../../database/Notebook";
import { selectReportData } from "../../database/reportData";
import { deleteRecord, updateRecord } from "../../models/recordChange";
import { REPORT_SECTIONS, type ReportSectionName } from "../../models/report";
import { getFormatter } from "../../translations/formatter";
import { buildReport } from "./buildReport";
import { getCellText } from "./reportDocument";

let notebook: Notebook;

beforeEach(async () => {
  notebook = await createTestNotebook(WORKED_NOTEBOOK);
});

async function readReport(
  targetId: string,
  termId: string | null,
  sections: readonly ReportSectionName[] = REPORT_SECTIONS,
) {
  const data = await notebook.read((reader) => selectReportData(reader, { targetId, termId }));
  const formatter = getFormatter("en", "GB");
  return buildReport(data!, { sections, formatter, nameOrder: "lastName", today: TODAY });
}

/** Each table of one section, with each row as "cell | cell | note". */
async function readTables(
  section: ReportSectionName,
  targetId: string,
  termId: string | null = null,
) {
  const { sections } = await readReport(targetId, termId, [section]);
  return sections[0]!.tables.map(({ rows }) =>
    rows.map(({ cells, notes = [], link }) =>
      [...cells.map(getCellText), ...notes, link].filter(Boolean).join(" | "),
    ),
  );
}

async function openNotebookWith(
  records: TestRecords,
  history: ReturnType<typeof buildHeldActivity>[],
) {
  notebook = await createTestNotebook({
    ...records,
    activity: history.map(({ activity }) => activity),
    participation: history.flatMap(({ participations }) => participations),
  });
}

describe("a student's report", () => {
  test("the headline figures cover individual and group activities of the term", async () => {
    // 6 of 7 attended; grades 8, 6 and the trio's 9.
    expect((await readReport(ANA.id, AUTUMN.id)).figures).toEqual([
      { label: "Activities", value: "7" },
      { label: "Attendance", value: "86%" },
      { label: "Average", value: "7.7" },
    ]);
  });

  test("attendance has a row for each class and lists absences and late arrivals", async () => {
    expect(await readTables("attendance", ANA.id, AUTUMN.id)).toEqual([
      [
        "Individual classes | 3 of 4 | 1 | 1 | 1 | 75%",
        "Piano Trio | 3 of 3 | 0 | 0 | 0 | 100%",
        "Total | 6 of 7 | 1 | 1 | 1 | 86%",
      ],
      [
        "12 Oct 2026 | Individual classes | Class | Excused",
        "19 Oct 2026 | Individual classes | Class | Late",
      ],
    ]);
  });

  test("grades 8, blank and 6 average 7.0, apart from the group's grades", async () => {
    expect(await readTables("grades", ANA.id, AUTUMN.id)).toEqual([
      ["5 Oct 2026 | Class | 8.0 | Even bow", "19 Oct 2026 | Class | 6.0", "Average | 7.0"],
      ["7 Oct 2026 | Class · Group grade | 9.0", "Average | 9.0"],
    ]);
  });

  test("grades 8, 0 and 6 average 4.7", async () => {
    const history = [8, 0, 6].map((grade) =>
      buildHeldActivity({ studentId: ANA.id }, [[ANA, { grade }]]),
    );
    await openNotebookWith({ student: [ANA] }, history);

    expect((await readTables("grades", ANA.id))[0]).toContain("Average | 4.7");
  });

  test("an absent student does not get the group grade", async () => {
    const rehearsal = buildHeldActivity({ groupId: TRIO.id, groupGrade: 9 }, [
      [ANA, { attendance: "absent" }],
    ]);
    await openNotebookWith({ student: [ANA], group: [TRIO] }, [rehearsal]);

    expect(await readTables("grades", ANA.id)).toEqual([]);
  });

  test("rubric detail stays as it was scored after the rubric is edited", async () => {
    await applyTestChanges(notebook, updateRecord("rubric", EXAM_RUBRIC.id, { criteria: [] }));

    expect(await readTables("grades", ANA.id, SPRING.id)).toEqual([
      [
        "8 Jan 2027 | Exam | 7.5 | Intonation: Excellent (4/4) · Rhythm: Fair (2/4)",
        "Average | 7.5",
      ],
    ]);
  });

  test("a rubric with a blank criterion is shown as incomplete, without a grade", async () => {
    const rubricScores = { [EXAM_RUBRIC.criteria[0]!.id]: 4 };
    const exam = buildHeldActivity({ studentId: ANA.id, rubricSnapshot: EXAM_RUBRIC }, [
      [ANA, { rubricScores }],
    ]);
    await openNotebookWith({ student: [ANA] }, [exam]);

    expect(await readTables("grades", ANA.id)).toEqual([
      ["11 Jan 2027 | Class | – | Intonation: Excellent (4/4) · Incomplete"],
    ]);
  });

  test("a term grade appears with its comment in its own term only", async () => {
    expect(await readTables("termGrades", ANA.id, AUTUMN.id)).toEqual([
      ["Individual classes | 7.5 | A steady term"],
    ]);
    expect(await readTables("termGrades", ANA.id, SPRING.id)).toEqual([]);
  });

  test("repertoire includes the pieces of the student's groups", async () => {
    expect(await readTables("repertoire", ANA.id)).toEqual([
      [
        "Concerto in A minor | Bach | Individual classes | Learning",
        "Trio in G | Haydn | Piano Trio | Performed",
      ],
    ]);
  });

  test("an archived course still names the pieces that were deleted later", async () => {
    await changeTestCourse(notebook);
    const deletions = WORKED_NOTEBOOK.piece.map(({ id }) => deleteRecord("piece", id));
    await applyTestChanges(notebook, ...deletions);

    expect((await readTables("repertoire", ANA.id)).flat()).toContain(
      "Trio in G | Haydn | Piano Trio | Performed",
    );
  });

  test("a concert on the term's last evening has its programme and recording link", async () => {
    expect(await readTables("recitals", ANA.id, AUTUMN.id)).toEqual([
      [
        "20 Dec 2026 | Winter concert · Piano Trio | Haydn · Trio in G | Bach · Air | https://example.org/winter?take=1&part=2",
      ],
    ]);
  });

  test("a subject's average and absences follow the period", async () => {
    expect(await readTables("subjects", ANA.id, AUTUMN.id)).toEqual([
      ["Harmony | Marta Gil | 2 | 6.0 | 10 Nov 2026 · Grade 6.0 · Revise cadences"],
    ]);
    expect((await readTables("subjects", ANA.id))[0]![0]).toMatch(
      /^Harmony \| Marta Gil \| 3 \| 7\.5/,
    );
  });

  test("tutoring lists each session with its notes", async () => {
    expect(await readTables("tutoring", ANA.id)).toEqual([
      ["20 Oct 2026 | Tutoring | 20 | Audition plan | Tasks: Pick a date"],
    ]);
  });

  test("shared practice adds sessions and minutes by piece, without questions", async () => {
    expect(await readTables("practice", ANA.id)).toEqual([
      ["Concerto | 2 | 75", "No piece named | 1 | 20", "Total | 3 | 95"],
      ["Concerto | 1 | 40"],
    ]);
    expect(await readTables("practice", ANA.id, SPRING.id)).toEqual([["No piece named | 1 | 20"]]);
  });

  test("private notes and other students' data do not appear", async () => {
    const text = JSON.stringify(await readReport(ANA.id, null));

    expect(text).toContain("Ana Abad");
    expect(text).not.toMatch(/Confidential|Ben|Cleo|new bow|Leads well|Swan/);
  });

  test("the notes of a group's tutoring session do not appear", async () => {
    const session = buildHeldActivity(
      { groupId: TRIO.id, type: "tutoring", content: "Ben is struggling" },
      [[ANA], [BEN]],
    );
    await openNotebookWith({ student: [ANA, BEN], group: [TRIO] }, [session]);

    expect(await readTables("tutoring", ANA.id)).toEqual([
      ["11 Jan 2027 | Tutoring · Piano Trio | 60"],
    ]);
  });

  test("a section that is left out takes its headline figure with it", async () => {
    const report = await readReport(ANA.id, null, ["repertoire"]);

    expect(report.sections.map(({ title }) => title)).toEqual(["Repertoire"]);
    expect(report.figures).toEqual([]);
  });
});

describe("a group's report", () => {
  test("a student who attended 2 of 3 rehearsals and left still shows 2 of 3", async () => {
    expect((await readTables("attendance", TRIO.id)).at(-1)).toEqual([
      "Ana Abad | 3 of 3 | 0 | 0 | 0 | 100%",
      "Ben Berg | 3 of 3 | 0 | 0 | 0 | 100%",
      "Cleo Cruz | 2 of 3 | 0 | 1 | 0 | 67%",
      "Total | 8 of 9 | 0 | 1 | 0 | 89%",
    ]);
  });

  test("3 violins with one absent and 2 cellos give 2 of 3, 2 of 2 and 4 of 5", async () => {
    const students = ["Violin", "Violin", "Violin", "Cello", "Cello"].map((instrument) =>
      buildTestStudent({ instrument }),
    );
    const group = buildTestGroup({ studentIds: students.map(({ id }) => id) });
    const rehearsal = buildHeldActivity(
      { groupId: group.id },
      students.map((student, index) => [
        student,
        { attendance: index === 0 ? "absent" : "present" },
      ]),
    );
    await openNotebookWith({ student: students, group: [group] }, [rehearsal]);

    expect((await readTables("attendance", group.id))[0]).toEqual([
      "Cello | 2 of 2 | 0 | 0 | 0 | 100%",
      "Violin | 2 of 3 | 0 | 1 | 0 | 67%",
      "Total | 4 of 5 | 0 | 1 | 0 | 80%",
    ]);
  });

  test("grades give each student's average in the group, then the group grades", async () => {
    expect(await readTables("grades", TRIO.id)).toEqual([
      ["Ana Abad | 1 | 9.0", "Ben Berg | 1 | 9.0", "Cleo Cruz | 1 | 4.0", "Total | 3 | 7.3"],
      ["7 Oct 2026 | Class | 9.0"],
    ]);
  });

  test("term grades are those given in the group", async () => {
    expect(await readTables("termGrades", TRIO.id)).toEqual([["Ben Berg | 8.5 | Leads well"]]);
  });

  test("shared practice is added up for each member", async () => {
    expect(await readTables("practice", TRIO.id)).toEqual([
      ["Ana Abad | 3 | 95"],
      ["Ana Abad | 1 | 40"],
    ]);
  });
});
