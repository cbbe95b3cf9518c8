import { changeTestCourse, NEXT_COURSE_ID } from "../../test/support/changeTestCourse";
import { createDevicePair, syncInOrder } from "../../test/support/createTestDevice";
import { applyTestChanges, createTestNotebook } from "../../test/support/createTestNotebook";
import { readAllVersions } from "../../test/support/readAllVersions";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
} from "../../test/support/recordBuilders";
import { setUpStandInApi } from "../../test/support/standInApi";
import { type AssignmentStatus, buildAssignment } from "../models/assignment";
import { buildContact } from "../models/contact";
import { deriveCopyId } from "../models/courseChange";
import type { EntityType } from "../models/entities";
import { createId } from "../models/ids";
import { buildPiece, type Piece } from "../models/piece";
import { createRecord, deleteRecord, updateRecord } from "../models/recordChange";
import { buildShareCode } from "../models/shareCode";
import { selectOtherYears } from "./archive";
import { copyArchivedStudent } from "./courseChange";
import { selectActiveCourse } from "./courses";
import type { Notebook } from "./Notebook";
import { selectRecord, selectRecords } from "./selectRecords";
import { countQueueEntries } from "./syncQueue";

const lucia = buildTestStudent({
  level: "Grade 3",
  guardians: [{ id: createId(), name: "Marta", relation: "Mother", phone: "", email: "" }],
  classSlots: [buildTestSlot(), buildTestSlot({ weekday: 3, validUntil: "2026-10-01" })],
});
const noah = buildTestStudent({ firstName: "Noah", level: "Grade 1" });
const trio = buildTestGroup({ studentIds: [lucia.id, noah.id], slots: [buildTestSlot()] });
const pianist = buildContact({ name: "Elena", studentIds: [lucia.id] });
const [sonata, etude] = [buildPiece({ title: "Sonata" }), buildPiece({ title: "Étude" })];
const activity = buildTestActivity({ studentId: lucia.id });

function assignToLucia({ id: pieceId }: Piece, status: AssignmentStatus) {
  const target = { courseId: COURSE.id, studentId: lucia.id, groupId: null };
  return buildAssignment({ ...target, pieceId, status, startedAt: COURSE.startDate });
}

const RECORDS = {
  student: [lucia, noah],
  group: [trio],
  contact: [pianist],
  piece: [sonata, etude],
  assignment: [assignToLucia(sonata, "ready"), assignToLucia(etude, "performed")],
  activity: [activity],
};

const getCopyId = ({ id }: { id: string }) => deriveCopyId(NEXT_COURSE_ID, id);

function readCopies<Type extends EntityType>(notebook: Notebook, type: Type) {
  return notebook.read((reader) => selectRecords(reader, type, { courseId: NEXT_COURSE_ID }));
}

async function readActiveCourseNames(notebook: Notebook): Promise<string[]> {
  const courses = await notebook.read((reader) => selectRecords(reader, "course"));
  return courses.filter(({ archived }) => !archived).map(({ name }) => name);
}

describe("on one device", () => {
  let notebook: Notebook;
  beforeEach(async () => {
    notebook = await createTestNotebook(RECORDS);
  });

  test("the new course is the only active one", async () => {
    await changeTestCourse(notebook);
    expect(await readActiveCourseNames(notebook)).toEqual(["2027–28"]);
  });

  test("only the chosen students are copied, with their person id and guardians", async () => {
    await changeTestCourse(notebook, { studentIds: [lucia.id] });
    expect(await readCopies(notebook, "student")).toMatchObject([
      { personId: lucia.personId, guardians: lucia.guardians, level: "Grade 3", archived: false },
    ]);
  });

  test("an entered level precedes moving everyone up", async () => {
    await changeTestCourse(notebook, {
      studentIds: [lucia.id, noah.id],
      isEveryoneMovedUp: true,
      levels: { [noah.id]: "Grade 1" },
    });
    const levels = (await readCopies(notebook, "student")).map(({ level }) => level);
    expect(levels.sort()).toEqual(["Grade 1", "Grade 4"]);
  });

  test("slots that had not ended start again with the new course, under new ids", async () => {
    await changeTestCourse(notebook, { studentIds: [lucia.id] });
    const [copy] = await readCopies(notebook, "student");
    const slot = lucia.classSlots[0]!;
    expect(copy?.classSlots).toEqual([{ ...slot, id: getCopyId(slot), validFrom: "2027-09-01" }]);
  });

  test("only repertoire in progress is copied", async () => {
    await changeTestCourse(notebook, { studentIds: [lucia.id] });
    expect(await readCopies(notebook, "assignment")).toMatchObject([
      { pieceId: sonata.id, studentId: getCopyId(lucia), status: "ready" },
    ]);
  });

  test("slots and repertoire can be left behind", async () => {
    const choices = { studentIds: [lucia.id], keepsSlots: false, keepsRepertoire: false };
    await changeTestCourse(notebook, choices);
    expect(await readCopies(notebook, "student")).toMatchObject([{ classSlots: [] }]);
    expect(await readCopies(notebook, "assignment")).toEqual([]);
  });

  test("a copied group keeps the members who continue", async () => {
    await changeTestCourse(notebook, { studentIds: [noah.id], groupIds: [trio.id] });
    expect(await readCopies(notebook, "group")).toMatchObject([{ studentIds: [getCopyId(noah)] }]);
  });

  test("a contact is linked to the student in both courses", async () => {
    await changeTestCourse(notebook, { studentIds: [lucia.id] });
    const contact = await notebook.read((reader) => selectRecord(reader, "contact", pianist.id));
    expect(contact?.studentIds).toEqual([lucia.id, getCopyId(lucia)]);
  });

  test("an active share code belongs to the student's copy", async () => {
    const code = "7Q2MX9KD4HRT0BVC";
    const shareCode = {
      id: createId(),
      personId: lucia.personId,
      code,
      createdAt: 1,
      revokedAt: null,
    };
    await applyTestChanges(notebook, createRecord("shareCode", shareCode));

    await changeTestCourse(notebook, { studentIds: [lucia.id] });

    const [copy] = await readCopies(notebook, "student");
    expect(await notebook.read((reader) => selectRecords(reader, "shareCode"))).toMatchObject([
      { code, personId: copy?.personId, revokedAt: null },
    ]);
  });

  test("the code of a student who is never copied is revoked at the following change", async () => {
    const codes = [lucia, noah].map(({ personId }) => buildShareCode(personId));
    await applyTestChanges(notebook, ...codes.map((code) => createRecord("shareCode", code)));
    await changeTestCourse(notebook, { studentIds: [lucia.id] });

    await changeTestCourse(notebook, { sourceCourseId: NEXT_COURSE_ID });

    const storedCodes = await notebook.read((reader) => selectRecords(reader, "shareCode"));
    expect(storedCodes.filter(({ revokedAt }) => revokedAt === null)).toEqual([codes[0]]);
  });

  test("the records of the archived course refuse edits", async () => {
    await changeTestCourse(notebook);
    await expect(
      applyTestChanges(notebook, updateRecord("activity", activity.id, { content: "Scales" })),
    ).rejects.toThrow("archived course");
  });

  test("a course cannot be changed twice", async () => {
    await changeTestCourse(notebook);
    await expect(changeTestCourse(notebook)).rejects.toThrow("archived course");
  });

  test("a failure after the copies are written leaves the old course active and whole", async () => {
    const versions = await readAllVersions(notebook);
    await notebook.write((transaction) =>
      transaction.execute(`
        CREATE TRIGGER fail_on_archiving BEFORE INSERT ON records WHEN NEW.data ->> 'archived'
        BEGIN SELECT RAISE(ABORT, 'disk is full'); END`),
    );

    await expect(changeTestCourse(notebook, { studentIds: [lucia.id] })).rejects.toThrow("full");

    expect(await readAllVersions(notebook)).toEqual(versions);
    expect(await notebook.read(countQueueEntries)).toBe(versions.length);
  });

  test("a course that is continued after its successor was archived can change again", async () => {
    await applyTestChanges(
      notebook,
      createRecord("course", { ...COURSE, id: NEXT_COURSE_ID, archived: true }),
    );
    await changeTestCourse(notebook);
    expect(await notebook.read(selectActiveCourse)).toMatchObject({ name: "2027–28" });
  });

  test("a student's record links to their earlier year", async () => {
    await changeTestCourse(notebook, { studentIds: [lucia.id, noah.id] });
    const query = { personId: lucia.personId, courseId: NEXT_COURSE_ID };
    expect(await notebook.read((reader) => selectOtherYears(reader, query))).toMatchObject([
      { student: { id: lucia.id }, course: { name: "2026–27" } },
    ]);
  });

  describe("a forgotten student", () => {
    const copyLucia = () =>
      notebook.write((transaction) =>
        copyArchivedStudent(transaction, { studentId: lucia.id, courseId: NEXT_COURSE_ID }),
      );

    test("rejoins the groups that were copied", async () => {
      await changeTestCourse(notebook, { studentIds: [noah.id], groupIds: [trio.id] });
      await copyLucia();
      const [group] = await readCopies(notebook, "group");
      expect(group?.studentIds).toEqual([getCopyId(noah), getCopyId(lucia)]);
    });

    test("is not assigned a piece that has been deleted since", async () => {
      await changeTestCourse(notebook);
      await applyTestChanges(notebook, deleteRecord("piece", sonata.id));
      await copyLucia();
      expect(await readCopies(notebook, "assignment")).toEqual([]);
    });
  });
});

describe("on two devices", () => {
  const getApi = setUpStandInApi();

  test("both end with one course that has the students and members of either", async () => {
    const { phone, tablet } = await createDevicePair(getApi(), RECORDS);
    await changeTestCourse(phone.notebook, { studentIds: [lucia.id], groupIds: [trio.id] });
    await changeTestCourse(tablet.notebook, {
      studentIds: [lucia.id, noah.id],
      groupIds: [trio.id],
      levels: { [lucia.id]: "Grade 5" },
    });

    await syncInOrder(phone, tablet, phone);

    expect(await readAllVersions(phone.notebook)).toEqual(await readAllVersions(tablet.notebook));
    expect(await readActiveCourseNames(phone.notebook)).toEqual(["2027–28"]);
    expect(await readCopies(phone.notebook, "student")).toHaveLength(2);
    expect((await phone.getRecord("group", getCopyId(trio)))?.studentIds).toHaveLength(2);
    expect(await phone.getRecord("student", getCopyId(lucia))).toMatchObject({
      level: "Grade 5",
      classSlots: [{ weekday: 1 }],
    });
    expect(await tablet.getReplacedEdits()).toEqual([]);
  });
});
