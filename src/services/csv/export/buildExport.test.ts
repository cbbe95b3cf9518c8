import { createTestNotebook, type TestRecords } from "../../../../test/support/createTestNotebook";
import { importTestFile } from "../../../../test/support/importTestFile";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../../../test/support/recordBuilders";
import { countExportRecords, type ExportEntity } from "../../../database/exportRecords";
import type { Notebook } from "../../../database/Notebook";
import { selectRecords } from "../../../database/selectRecords";
import { buildContact, CONTACT_ROLES } from "../../../models/contact";
import { LANGUAGES, type Language } from "../../../models/deviceSettings";
import { createId } from "../../../models/ids";
import { buildParticipation } from "../../../models/participation";
import { buildPiece } from "../../../models/piece";
import { getFormatter } from "../../../translations/formatter";
import { i18n } from "../../../translations/i18n";
import { buildTemplate } from "../import/buildTemplate";
import { IMPORT_ENTITIES, type ImportEntity } from "../import/importFields";
import { recognizeHeaders } from "../import/recognizeHeaders";
import { formatCsv } from "../writeCsv";
import { buildExport } from "./buildExport";

const RECORD_TYPES = { students: "student", pieces: "piece", contacts: "contact" } as const;
const GENERATED_FIELDS = ["id", "personId", "validFrom", "createdAt"];

const lucia = buildTestStudent();
const noah = buildTestStudent({ firstName: "Noah", lastName: "Weber" });
const trio = buildTestGroup({ studentIds: [lucia.id, noah.id], slots: [buildTestSlot()] });

async function exportRows(entity: ExportEntity, records: TestRecords, language: Language = "en") {
  const notebook = await createTestNotebook(records);
  const formatter = getFormatter(language, null);
  return (await notebook.read((reader) => buildExport(reader, entity, COURSE, formatter))).rows;
}

async function serializeRecords(notebook: Notebook, entity: ImportEntity): Promise<string[]> {
  const records = await notebook.read((reader) => selectRecords(reader, RECORD_TYPES[entity]));
  const omitGenerated = (field: string, value: unknown) =>
    GENERATED_FIELDS.includes(field) ? undefined : value;
  return records.map((record) => JSON.stringify(record, omitGenerated)).sort();
}

const IMPORTABLE_RECORDS: Record<ImportEntity, TestRecords> = {
  students: {
    student: [
      lucia,
      buildTestStudent({
        firstName: "=Ana; María",
        lastName: "'t Hooft, Jr.",
        birthDate: "2012-03-01",
        instrument: "-",
        level: "3/4",
        email: "ana@example.org",
        phone: "0612345678",
        notes: 'Says "no", often\n\n- bring rosin',
        withdrawnAt: "2027-01-08",
        classSlots: [
          buildTestSlot({ weekday: 2, room: "Hall (east); 2" }),
          buildTestSlot({ weekday: 7, startTime: "23:30", durationMin: 45 }),
        ],
        guardians: ["Eva", "Luis", "Rosa"].map((name) => ({
          id: createId(),
          name,
          relation: "Aunt",
          phone: "+34 600 000 001",
          email: `${name}@example.org`,
        })),
      }),
    ],
  },
  pieces: {
    piece: [
      buildPiece({ title: "Minuet", level: "Grade 1" }),
      buildPiece({ title: "Minuet", level: "Grade 2" }),
      buildPiece({
        title: '"Trout" Quintet, D. 667',
        composer: "Schubert",
        style: "Romantic",
        genre: "Chamber music",
        instrument: "Piano",
        ensemble: "Quintet",
        level: "8",
        difficulty: 5,
        links: ["https://example.org/Quintet,_D.667_(Schubert)", "http://example.org/?a=1;b"],
      }),
    ],
  },
  contacts: {
    contact: CONTACT_ROLES.map((role) =>
      buildContact({ name: "Rey, Inés", role, phone: "+39 02", studentIds: [lucia.id, noah.id] }),
    ),
  },
};

describe.each(LANGUAGES)("in %s", (language) => {
  test.each(IMPORT_ENTITIES)("an export of %s imports back unchanged", async (entity) => {
    const linkedRecords = entity === "contacts" ? { student: [lucia, noah] } : {};
    const records = { ...linkedRecords, ...IMPORTABLE_RECORDS[entity] };
    const text = formatCsv(
      await exportRows(entity, records, language),
      getFormatter(language, null),
    );
    const notebook = await createTestNotebook(linkedRecords);

    await importTestFile(notebook, text, { entity });

    const expected = await serializeRecords(await createTestNotebook(records), entity);
    expect(await serializeRecords(notebook, entity)).toEqual(expected);
  });

  test.each(IMPORT_ENTITIES)("every header of the template for %s is recognized", (entity) => {
    const [headers] = buildTemplate(entity, i18n.getFixedT(language)).rows;

    expect(recognizeHeaders(headers!.map(String), entity)).not.toContain(null);
  });
});

test("a group is exported with its schedule and members", async () => {
  const [, ...rows] = await exportRows("groups", { student: [lucia, noah], group: [trio] });

  expect(rows).toEqual([["Piano Trio", "", "", "Monday 17:00–18:00", "Lucía Ferrer; Noah Weber"]]);
});

test("an activity is exported with its student and pieces", async () => {
  const piece = buildPiece({ title: "Minuet" });
  const activity = buildTestActivity({ studentId: lucia.id, pieceIds: [piece.id] });

  const [, row] = await exportRows("activities", {
    student: [lucia],
    piece: [piece],
    activity: [activity],
  });

  expect(row?.filter(Boolean)).toEqual([
    "2027-01-11",
    "17:00",
    "Class",
    "Lucía Ferrer",
    60,
    "Planned",
    "Minuet",
  ]);
});

describe("with a completed and a planned rehearsal", () => {
  const completed = buildTestActivity({ groupId: trio.id, status: "completed", groupGrade: 7.5 });
  const planned = buildTestActivity({ groupId: trio.id });
  const records: TestRecords = {
    student: [lucia, noah],
    group: [trio],
    activity: [completed, planned],
    participation: [
      buildParticipation(completed, lucia.id),
      { ...buildParticipation(completed, noah.id), attendance: "absent", isExcused: true },
      buildParticipation(planned, lucia.id),
    ],
  };

  test("attendance lists the completed one, and the absent student gets no group grade", async () => {
    const [, ...rows] = await exportRows("results", records);

    expect(rows.map((row) => row.slice(5, 9)).sort()).toEqual([
      ["Lucía", "Ferrer", "Present", 7.5],
      ["Noah", "Weber", "Excused", null],
    ]);
  });

  test("the counts tell completed activities from all", async () => {
    const notebook = await createTestNotebook(records);

    const counts = await notebook.read((reader) => countExportRecords(reader, COURSE.id));

    expect(counts).toMatchObject({ students: 2, groups: 1, activities: 2, results: 1, pieces: 0 });
  });
});

test("a subject has a row for each assessment, or one without any", async () => {
  const subjectFields = {
    courseId: COURSE.id,
    studentId: lucia.id,
    teacherContactId: null,
    slots: [],
  };
  const assessment = { id: createId(), date: "2026-12-15", grade: 8, absences: 2, comment: "Good" };

  const [, ...rows] = await exportRows("subjects", {
    student: [lucia],
    subjectRecord: [
      { ...subjectFields, id: createId(), subject: "Harmony", assessments: [assessment] },
      { ...subjectFields, id: createId(), subject: "Choir", assessments: [] },
    ],
  });

  expect(rows.map((row) => row.filter(Boolean))).toEqual([
    ["Lucía", "Ferrer", "Choir"],
    ["Lucía", "Ferrer", "Harmony", "2026-12-15", 8, 2, "Good"],
  ]);
});
