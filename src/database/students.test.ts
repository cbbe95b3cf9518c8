import {
  applyTestChanges,
  createTestNotebook,
  type TestRecords,
} from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestSlot,
  buildTestStudent,
  COURSE,
  TODAY,
} from "../../test/support/recordBuilders";
import type { Activity } from "../models/activity";
import { buildAssignment } from "../models/assignment";
import { buildContact } from "../models/contact";
import { getDatePart, getIsoWeek } from "../models/dates";
import { createId } from "../models/ids";
import { getOccurrenceId } from "../models/occurrences";
import { buildParticipation } from "../models/participation";
import { updateRecord } from "../models/recordChange";
import type { ShareCode } from "../models/shareCode";
import type { Slot } from "../models/slot";
import { buildTermGrade } from "../models/termGrade";
import { selectAgenda } from "./agenda";
import { deleteContact } from "./contacts";
import { countGroupDependents, deleteGroup, saveGroup } from "./groups";
import type { Notebook } from "./Notebook";
import { selectRecord } from "./selectRecords";
import {
  countStudentDependents,
  deleteStudents,
  reinstateStudents,
  saveStudent,
  withdrawStudents,
} from "./students";
import { saveSubjectRecord } from "./subjectRecords";

const courseId = COURSE.id;
const slot = buildTestSlot();
const student = buildTestStudent({ classSlots: [slot] });
const classmate = buildTestStudent({ firstName: "Marco" });
const group = buildTestGroup({ studentIds: [student.id, classmate.id] });
const contact = buildContact({ name: "Elena Ruiz", studentIds: [student.id, classmate.id] });
const individualClass = buildTestActivity({ studentId: student.id, status: "completed" });
const rehearsal = buildTestActivity({ groupId: group.id, status: "completed" });
const shareCode: ShareCode = {
  id: createId(),
  personId: student.personId,
  code: "0123456789ABCDEF",
  createdAt: 0,
  revokedAt: null,
};
const subjectRecord = {
  id: createId(),
  courseId,
  studentId: student.id,
  subject: "Harmony",
  teacherContactId: contact.id,
  slots: [],
  assessments: [],
};
const assignmentFields = {
  courseId,
  pieceId: createId(),
  startedAt: TODAY,
  status: "learning",
} as const;

const LINKED_RECORDS: TestRecords = {
  student: [student, classmate],
  group: [group],
  contact: [contact],
  activity: [individualClass, rehearsal],
  participation: [
    buildParticipation(individualClass, student.id),
    buildParticipation(rehearsal, student.id),
    buildParticipation(rehearsal, classmate.id),
  ],
  assignment: [
    buildAssignment({ ...assignmentFields, studentId: student.id, groupId: null }),
    buildAssignment({ ...assignmentFields, studentId: null, groupId: group.id }),
  ],
  subjectRecord: [subjectRecord],
  termGrade: [
    buildTermGrade({ courseId, studentId: student.id, termId: createId(), groupId: group.id }),
  ],
  sharedItem: [
    {
      id: createId(),
      courseId,
      studentId: student.id,
      kind: "study",
      receivedAt: 0,
      payload: { date: TODAY, minutes: 30, pieceTitle: "", text: "" },
      reply: "",
      read: false,
    },
  ],
  shareCode: [shareCode],
};

beforeEach(() => jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

/** Returns the types of the live records that contain `id` anywhere. */
async function selectReferringTypes(notebook: Notebook, id: string): Promise<string[]> {
  const rows = await notebook.read((reader) =>
    reader.query<{ type: string }>(
      "SELECT type FROM live_records WHERE instr(data, ?) ORDER BY type",
      [id],
    ),
  );
  return rows.map((row) => row.type);
}

async function selectJanuaryStarts(notebook: Notebook): Promise<string[]> {
  const items = await notebook.read((reader) =>
    selectAgenda(reader, { courseId, startDate: "2027-01-04", endDate: "2027-01-24" }),
  );
  return items.map(({ activity }) => activity.start);
}

function buildStoredClass(start: string, fields: Partial<Activity> = {}): Activity {
  const isoWeek = getIsoWeek(getDatePart(start));
  const id = getOccurrenceId(slot.id, isoWeek);
  return buildTestActivity({
    id,
    studentId: student.id,
    start,
    slotId: slot.id,
    isoWeek,
    ...fields,
  });
}

describe("deleting", () => {
  test("a deleted student leaves no dangling reference", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    await notebook.write((transaction) => deleteStudents(transaction, [student.id]));
    expect(await selectReferringTypes(notebook, student.id)).toEqual([]);
    expect(await selectReferringTypes(notebook, individualClass.id)).toEqual([]);
  });

  test("deleting a student keeps the classmates' records", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    await notebook.write((transaction) => deleteStudents(transaction, [student.id]));
    expect(await selectReferringTypes(notebook, classmate.id)).toEqual([
      "contact",
      "group",
      "participation",
      "student",
    ]);
  });

  test("the confirmation counts each of a student's records once", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    expect(await notebook.read((reader) => countStudentDependents(reader, [student.id]))).toEqual({
      activity: 1,
      participation: 2,
      assignment: 1,
      subjectRecord: 1,
      termGrade: 1,
      sharedItem: 1,
      group: 1,
      contact: 1,
    });
  });

  test.each([
    ["deleting", deleteStudents],
    ["withdrawing", withdrawStudents],
  ])("%s a student revokes the share code", async (_name, write) => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    await notebook.write((transaction) => write(transaction, [student.id]));
    const storedCode = await notebook.read((reader) =>
      selectRecord(reader, "shareCode", shareCode.id),
    );
    expect(storedCode?.revokedAt).toEqual(expect.any(Number));
  });

  test("a deleted group leaves no dangling reference and keeps its students", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    await notebook.write((transaction) => deleteGroup(transaction, group.id));
    expect(await selectReferringTypes(notebook, group.id)).toEqual([]);
    expect(await selectReferringTypes(notebook, classmate.id)).toEqual(["contact", "student"]);
  });

  test("the confirmation counts a group's records", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    expect(await notebook.read((reader) => countGroupDependents(reader, group.id))).toEqual({
      activity: 1,
      participation: 2,
      assignment: 1,
      termGrade: 1,
    });
  });

  test("a deleted contact's subjects stay without a teacher", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    await notebook.write((transaction) => deleteContact(transaction, contact.id));
    expect(
      await notebook.read((reader) => selectRecord(reader, "subjectRecord", subjectRecord.id)),
    ).toEqual({ ...subjectRecord, teacherContactId: null });
  });
});

describe("withdrawing", () => {
  test("a withdrawn student keeps past classes and has no further ones, planned or not", async () => {
    const notebook = await createTestNotebook({
      student: [student],
      activity: [buildStoredClass("2027-01-18T17:00")],
    });
    await notebook.write((transaction) => withdrawStudents(transaction, [student.id]));
    expect(await selectJanuaryStarts(notebook)).toEqual(["2027-01-04T17:00"]);
  });

  test("reinstating brings the classes back from today, without the weeks away", async () => {
    const notebook = await createTestNotebook({
      student: [{ ...student, withdrawnAt: "2026-12-01" }],
    });
    await notebook.write((transaction) => reinstateStudents(transaction, [student.id]));
    expect(await selectJanuaryStarts(notebook)).toEqual(["2027-01-11T17:00", "2027-01-18T17:00"]);
  });
});

describe("editing a slot", () => {
  async function editSlot(
    fields: Partial<Slot>,
    records: TestRecords = {},
    shouldMoveActivities = true,
  ): Promise<string[]> {
    const notebook = await createTestNotebook({ student: [student], ...records });
    const edited = { ...student, classSlots: [{ ...slot, ...fields }] };
    await notebook.write((transaction) =>
      saveStudent(transaction, { original: student, edited, shouldMoveActivities }),
    );
    return selectJanuaryStarts(notebook);
  }

  test("a new slot has no classes before today", async () => {
    expect(await editSlot({ id: createId() })).toEqual(["2027-01-11T17:00", "2027-01-18T17:00"]);
  });

  test("a slot moved to another day is valid from today", async () => {
    expect(await editSlot({ weekday: 3 })).toEqual(["2027-01-13T17:00", "2027-01-20T17:00"]);
  });

  test("changing only the room keeps the earlier classes", async () => {
    expect(await editSlot({ room: "12" })).toContain("2027-01-04T17:00");
  });

  test("planned future classes follow the slot, and past ones stay", async () => {
    const activity = [buildStoredClass("2027-01-04T17:00"), buildStoredClass("2027-01-18T17:00")];
    expect(await editSlot({ weekday: 3, startTime: "18:00" }, { activity })).toEqual([
      "2027-01-04T17:00",
      "2027-01-13T18:00",
      "2027-01-20T18:00",
    ]);
  });

  test("a planned class that is not moved still replaces its week's class", async () => {
    const activity = [buildStoredClass("2027-01-18T17:00")];
    expect(await editSlot({ weekday: 3 }, { activity }, false)).toEqual([
      "2027-01-13T17:00",
      "2027-01-18T17:00",
    ]);
  });

  test("a class that was moved on its own does not follow the slot", async () => {
    const activity = [buildStoredClass("2027-01-22T10:00")];
    expect(await editSlot({ weekday: 3 }, { activity })).toContain("2027-01-22T10:00");
  });

  test("a class does not follow the slot into the past", async () => {
    const activity = [buildStoredClass("2027-01-11T17:00")];
    expect(await editSlot({ startTime: "09:00" }, { activity })).toContain("2027-01-11T17:00");
  });

  test("a class does not follow the slot into a holiday", async () => {
    const holiday = {
      id: createId(),
      name: "Feast",
      startDate: "2027-01-20",
      endDate: "2027-01-20",
    };
    const records = {
      course: [{ ...COURSE, holidays: [holiday] }],
      activity: [buildStoredClass("2027-01-18T17:00")],
    };
    expect(await editSlot({ weekday: 3 }, records)).toContain("2027-01-18T17:00");
  });
});

describe("linking", () => {
  test("saving a group keeps a member who was added while its form was open", async () => {
    const notebook = await createTestNotebook(LINKED_RECORDS);
    const syncedId = createId();
    await applyTestChanges(
      notebook,
      updateRecord("group", group.id, { studentIds: [...group.studentIds, syncedId] }),
    );
    const edited = { ...group, studentIds: [student.id] };
    await notebook.write((transaction) =>
      saveGroup(transaction, { original: group, edited, shouldMoveActivities: false }),
    );
    const storedGroup = await notebook.read((reader) => selectRecord(reader, "group", group.id));
    expect(storedGroup?.studentIds).toEqual([student.id, syncedId]);
  });

  test("choosing a subject's teacher links the contact to the student", async () => {
    const notebook = await createTestNotebook({
      student: [student],
      contact: [{ ...contact, studentIds: [] }],
    });
    await notebook.write((transaction) =>
      saveSubjectRecord(transaction, { original: null, edited: subjectRecord }),
    );
    const storedContact = await notebook.read((reader) =>
      selectRecord(reader, "contact", contact.id),
    );
    expect(storedContact?.studentIds).toEqual([student.id]);
  });
});
