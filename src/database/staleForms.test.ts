import { applyTestChanges } from "../../test/support/createTestNotebook";
import {
  createTrioNotebook,
  LUCIA,
  TRIO,
  type TrioNotebook,
} from "../../test/support/createTrioNotebook";
import { buildTestActivity, buildTestSlot, COURSE, TODAY } from "../../test/support/recordBuilders";
import type { Entity, EntityType } from "../models/entities";
import { createId } from "../models/ids";
import { deleteRecord, updateRecord } from "../models/recordChange";
import { RecordNotFoundError } from "../models/recordErrors";
import { buildAssessment, buildSubjectRecord } from "../models/subjectForm";
import { saveActivity } from "./activityWrites";
import { saveGroup } from "./groups";
import { setGrade } from "./participationWrites";
import { loadRecord } from "./selectRecords";
import { saveStudent } from "./students";
import { saveAssessment } from "./subjectRecords";
import { selectReplacedEdits } from "./sync/replacedEdits";

// In each test, a record changes through sync after a form has loaded it and before it saves.

const activity = buildTestActivity({ studentId: LUCIA.id });
const assessment = buildAssessment(TODAY);
const subject = buildSubjectRecord({
  courseId: COURSE.id,
  studentId: LUCIA.id,
  subject: "Harmony",
  assessments: [assessment],
});
let trio: TrioNotebook;

const receiveEdit = <Type extends EntityType>(
  type: Type,
  id: string,
  fields: Partial<Entity<Type>>,
) => applyTestChanges(trio.notebook, updateRecord(type, id, fields));
const readRecord = <Type extends EntityType>(type: Type, id: string) =>
  trio.notebook.read((reader) => loadRecord(reader, type, id));

beforeEach(async () => {
  trio = await createTrioNotebook({ activity: [activity], subjectRecord: [subject] });
});

test("editing one weekly class keeps another that was added meanwhile", async () => {
  const [editedSlot, addedSlot] = [{ ...TRIO.slots[0]!, room: "4" }, buildTestSlot({ weekday: 3 })];
  await receiveEdit("group", TRIO.id, { slots: [...TRIO.slots, addedSlot] });

  const edited = { ...TRIO, slots: [editedSlot] };
  await trio.write(saveGroup, { original: TRIO, edited, shouldMoveActivities: false });

  expect((await readRecord("group", TRIO.id)).slots).toEqual([editedSlot, addedSlot]);
});

test("adding a piece to an activity keeps another that was added meanwhile", async () => {
  const [ownId, otherId] = [createId(), createId()];
  await receiveEdit("activity", activity.id, { pieceIds: [otherId] });

  const edited = { ...activity, pieceIds: [ownId] };
  await trio.write(saveActivity, { original: { activity, isStored: true }, edited });

  expect((await readRecord("activity", activity.id)).pieceIds).toEqual([ownId, otherId]);
});

test("commenting on an assessment keeps the grade that was entered meanwhile", async () => {
  await receiveEdit("subjectRecord", subject.id, { assessments: [{ ...assessment, grade: 8 }] });

  const edited = { ...assessment, comment: "Good" };
  await trio.write(saveAssessment, { subjectRecordId: subject.id, original: assessment, edited });

  expect((await readRecord("subjectRecord", subject.id)).assessments).toEqual([
    { ...edited, grade: 8 },
  ]);
});

test("a value that the form overwrites unseen is listed in Replaced edits", async () => {
  await receiveEdit("student", LUCIA.id, { notes: "New bow" });

  const edited = { ...LUCIA, notes: "New strings" };
  await trio.write(saveStudent, { original: LUCIA, edited, shouldMoveActivities: false });

  expect(await readRecord("student", LUCIA.id)).toEqual(edited);
  expect(await trio.notebook.read(selectReplacedEdits)).toMatchObject([
    { lostValue: { kind: "fields", values: { notes: "New bow" } } },
  ]);
});

test("a new activity for a student who was deleted meanwhile is refused", async () => {
  await applyTestChanges(trio.notebook, deleteRecord("student", LUCIA.id));

  const edited = buildTestActivity({ studentId: LUCIA.id });

  await expect(trio.write(saveActivity, { original: null, edited })).rejects.toThrow(
    RecordNotFoundError,
  );
});

test.each([
  ["is listed in Replaced edits if it arrived unseen", null, 1],
  ["is not listed if the field showed it", 6, 0],
])("a grade that is typed over %s", async (_name, originalGrade, editCount) => {
  await receiveEdit("activity", activity.id, { status: "completed", groupGrade: 6 });

  const item = { activity, isStored: true };
  await trio.write(setGrade, { item, studentId: null, grade: 8, originalGrade });

  expect((await readRecord("activity", activity.id)).groupGrade).toBe(8);
  expect(await trio.notebook.read(selectReplacedEdits)).toHaveLength(editCount);
});
