import { range } from "es-toolkit";

import { changeTestCourse } from "../../../test/support/changeTestCourse";
import {
  createDevicePair,
  syncInOrder,
  type TestDevice,
} from "../../../test/support/createTestDevice";
import { LUCIA, TRIO, TRIO_RECORDS } from "../../../test/support/createTrioNotebook";
import { buildTestActivity, COURSE } from "../../../test/support/recordBuilders";
import { buildTestAssignment } from "../../../test/support/repertoireRecords";
import { setUpStandInApi } from "../../../test/support/standInApi";
import { buildParticipation } from "../../models/participation";
import { buildPiece } from "../../models/piece";
import { updateRecord } from "../../models/recordChange";
import { RecordNotFoundError } from "../../models/recordErrors";
import { deleteGroup } from "../groups";
import { deletePiece } from "../pieces";
import { selectResultSummaries } from "../results";
import { deleteStudents } from "../students";
import { deleteReplacedEdits } from "./replacedEdits";
import { restoreReplacedEdit } from "./restoreReplacedEdit";

const getApi = setUpStandInApi();
const lesson = buildTestActivity({ studentId: LUCIA.id, status: "completed" });
const rehearsal = buildTestActivity({ groupId: TRIO.id, status: "completed" });
const attendance = buildParticipation(rehearsal, LUCIA.id);
const piece = buildPiece({ title: "Dumky Trio" });
const assignment = buildTestAssignment(piece, { groupId: TRIO.id });

function createPair(activities = [lesson, rehearsal]) {
  const participation = activities.map((activity) => buildParticipation(activity, LUCIA.id));
  return createDevicePair(getApi(), { ...TRIO_RECORDS, activity: activities, participation });
}

async function findEdit(device: TestDevice, recordId: string) {
  return (await device.getReplacedEdits()).find((edit) => edit.recordId === recordId)!;
}

async function restoreEdit(device: TestDevice, recordId: string) {
  const edit = await findEdit(device, recordId);
  await device.notebook.write((transaction) => restoreReplacedEdit(transaction, edit));
}

async function readSummary({ notebook }: TestDevice) {
  const query = { studentIds: [LUCIA.id] };
  return (await notebook.read((reader) => selectResultSummaries(reader, query)))[LUCIA.id];
}

const deleteLucia = ({ notebook }: TestDevice) =>
  notebook.write((transaction) => deleteStudents(transaction, [LUCIA.id]));
const deleteTrio = ({ notebook }: TestDevice) =>
  notebook.write((transaction) => deleteGroup(transaction, TRIO.id));
const gradeLucia = (device: TestDevice) =>
  device.write(updateRecord("participation", attendance.id, { grade: 8 }));

/** The phone deletes a piece that is assigned and was rehearsed, while the tablet edits it. */
async function createPieceConflict() {
  const { phone, tablet } = await createDevicePair(getApi(), {
    ...TRIO_RECORDS,
    piece: [piece],
    assignment: [assignment],
    activity: [{ ...rehearsal, pieceIds: [piece.id] }],
  });
  await phone.notebook.write((transaction) =>
    deletePiece(transaction, { courseId: COURSE.id, pieceId: piece.id }),
  );
  await tablet.write(updateRecord("piece", piece.id, { composer: "Dvořák" }));
  return { phone, tablet };
}

describe.each(["deleting", "editing"])("when the %s device syncs first", (firstDevice) => {
  /** The phone deletes and the tablet edits. The second device to sync lists the conflict. */
  async function restoreOnBoth(phone: TestDevice, tablet: TestDevice, recordId: string) {
    const [first, second] = firstDevice === "deleting" ? [phone, tablet] : [tablet, phone];
    await syncInOrder(first, second);
    await restoreEdit(second, recordId);
    await syncInOrder(second, first);
    return first;
  }

  test("a restored student has their classes, attendance and groups again", async () => {
    const { phone, tablet } = await createPair();
    await deleteLucia(phone);
    await tablet.write(updateRecord("student", LUCIA.id, { notes: "New bow" }));

    const device = await restoreOnBoth(phone, tablet, LUCIA.id);

    expect(await readSummary(device)).toMatchObject({ participationCount: 2 });
    expect((await device.getRecord("group", TRIO.id))?.studentIds).toContain(LUCIA.id);
  });

  test("a restored piece is in its assignments and activities again", async () => {
    const { phone, tablet } = await createPieceConflict();

    const device = await restoreOnBoth(phone, tablet, piece.id);

    expect(await device.getRecord("assignment", assignment.id)).toEqual(assignment);
    expect((await device.getRecord("activity", rehearsal.id))?.pieceIds).toEqual([piece.id]);
  });

  test("restoring a grade brings back its deleted rehearsal and group", async () => {
    const { phone, tablet } = await createPair();
    await deleteTrio(phone);
    await gradeLucia(tablet);

    const device = await restoreOnBoth(phone, tablet, attendance.id);

    expect(await device.getRecord("group", TRIO.id)).toEqual(TRIO);
    expect(await readSummary(device)).toMatchObject({ participationCount: 2, averageGrade: 8 });
  });
});

test("a history that fills several pages of a pull is restored whole", async () => {
  const { phone, tablet } = await createPair(
    range(1_100).map(() => buildTestActivity({ groupId: TRIO.id, status: "completed" })),
  );
  await deleteTrio(phone);
  await tablet.write(updateRecord("group", TRIO.id, { level: "Advanced" }));
  await syncInOrder(phone, tablet);

  await restoreEdit(tablet, TRIO.id);

  expect(await readSummary(tablet)).toMatchObject({ participationCount: 1_100 });
});

test("a grade whose deleted student was dismissed is refused instead of staying hidden", async () => {
  const { phone, tablet } = await createPair();
  await deleteLucia(phone);
  await gradeLucia(tablet);
  await syncInOrder(phone, tablet);
  const { id } = await findEdit(tablet, LUCIA.id);
  await tablet.notebook.write((transaction) => deleteReplacedEdits(transaction, [id]));

  await expect(restoreEdit(tablet, attendance.id)).rejects.toThrow(RecordNotFoundError);
});

test("a piece can still be restored after a course change", async () => {
  const { phone, tablet } = await createPieceConflict();
  await syncInOrder(phone, tablet);
  await changeTestCourse(tablet.notebook);

  await restoreEdit(tablet, piece.id);

  expect(await tablet.getRecord("piece", piece.id)).toMatchObject({ composer: "Dvořák" });
});
