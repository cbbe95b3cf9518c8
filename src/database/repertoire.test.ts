import { createTestNotebook, type TestRecords } from "../../test/support/createTestNotebook";
import {
  buildTestActivity,
  buildTestGroup,
  buildTestStudent,
  COURSE,
} from "../../test/support/recordBuilders";
import { buildTestAssignment } from "../../test/support/repertoireRecords";
import type { Activity } from "../models/activity";
import { createId } from "../models/ids";
import { type Attendance, buildParticipation } from "../models/participation";
import { buildPiece } from "../models/piece";
import { getTargetName } from "../models/target";
import { archiveCourse } from "./archiveCourse";
import {
  assignPieces,
  markPiecesPerformed,
  selectPieceAssignments,
  selectRepertoire,
} from "./assignments";
import type { Notebook } from "./Notebook";
import {
  deletePiece,
  selectPieceActivities,
  selectPieceStudentCounts,
  selectPieceSummaries,
} from "./pieces";
import { selectRecords } from "./selectRecords";

const piece = buildPiece({ title: "Humoresque", composer: "Dvořák" });
const otherPiece = buildPiece({ title: "Gavotte" });
const lucia = buildTestStudent({ lastName: "" });
const noah = buildTestStudent({ firstName: "Noah", lastName: "" });
const duo = buildTestGroup({ name: "Duo", studentIds: [lucia.id, noah.id] });
const coursePiece = { courseId: COURSE.id, pieceId: piece.id };
const luciaTarget = { courseId: COURSE.id, studentId: lucia.id, groupId: null };

function createNotebook(records: TestRecords) {
  return createTestNotebook({
    piece: [piece, otherPiece],
    student: [lucia, noah],
    group: [duo],
    ...records,
  });
}

function buildRecital(fields: Partial<Activity>) {
  return buildTestActivity({
    type: "recital",
    status: "completed",
    pieceIds: [piece.id],
    ...fields,
  });
}

function buildAttendance(activity: Activity, studentId: string, attendance: Attendance) {
  return { ...buildParticipation(activity, studentId), attendance };
}

async function getStatusesByName(notebook: Notebook) {
  const rows = await notebook.read((reader) => selectPieceAssignments(reader, coursePiece));
  return Object.fromEntries(
    rows.map(({ target, assignment }) => [getTargetName(target), assignment.status]),
  );
}

describe("assignments", () => {
  test("a student's repertoire includes their groups' pieces", async () => {
    const notebook = await createNotebook({
      assignment: [
        buildTestAssignment(piece, { studentId: lucia.id }),
        buildTestAssignment(otherPiece, { groupId: duo.id }),
        buildTestAssignment(otherPiece, { studentId: noah.id }),
      ],
    });

    expect(await notebook.read((reader) => selectRepertoire(reader, luciaTarget))).toMatchObject([
      { piece: { title: "Gavotte" }, groupName: "Duo" },
      { piece: { title: "Humoresque" }, groupName: null },
    ]);
  });

  test.each([
    ["ready", "ready"],
    ["dropped", "learning"],
    ["performed", "learning"],
  ] as const)("assigning a %s piece again leaves it %s", async (status, expectedStatus) => {
    const assignment = buildTestAssignment(piece, { studentId: lucia.id, status });
    const notebook = await createNotebook({ assignment: [assignment] });

    await notebook.write((transaction) =>
      assignPieces(transaction, { ...luciaTarget, pieceIds: [piece.id] }),
    );

    expect(await getStatusesByName(notebook)).toEqual({ Lucía: expectedStatus });
  });

  test("a piece counts each enrolled student who has it in progress once", async () => {
    const notebook = await createNotebook({
      student: [lucia, { ...noah, withdrawnAt: "2026-12-01" }],
      assignment: [
        buildTestAssignment(piece, { studentId: lucia.id }),
        buildTestAssignment(piece, { groupId: duo.id }),
        buildTestAssignment(otherPiece, { studentId: lucia.id, status: "performed" }),
      ],
    });

    const counts = await notebook.read((reader) => selectPieceStudentCounts(reader, COURSE.id));

    expect(counts).toEqual({ [piece.id]: 1 });
  });
});

test("a piece's activities are planned, played or missed, and never cancelled", async () => {
  const played = buildRecital({ groupId: duo.id, start: "2026-11-01T18:00" });
  const missed = buildRecital({ studentId: noah.id, start: "2026-12-01T18:00" });
  const notebook = await createNotebook({
    activity: [
      played,
      missed,
      buildRecital({ studentId: lucia.id, status: "planned" }),
      buildRecital({ studentId: lucia.id, status: "cancelled" }),
      buildRecital({ studentId: lucia.id, pieceIds: [otherPiece.id] }),
    ],
    participation: [
      buildAttendance(played, lucia.id, "late"),
      buildAttendance(played, noah.id, "absent"),
      buildAttendance(missed, noah.id, "absent"),
    ],
  });

  const items = await notebook.read((reader) => selectPieceActivities(reader, coursePiece));

  expect(items.map(({ outcome }) => outcome)).toEqual(["planned", "missed", "played"]);
});

describe("marking a recital's pieces performed", () => {
  async function markRecital(recital: Activity, records: TestRecords) {
    const notebook = await createNotebook({ activity: [recital], ...records });
    await notebook.write((transaction) => markPiecesPerformed(transaction, recital.id));
    return getStatusesByName(notebook);
  }

  test("changes the group and the members who attended", async () => {
    const recital = buildRecital({ groupId: duo.id });

    const statuses = await markRecital(recital, {
      assignment: [{ groupId: duo.id }, { studentId: lucia.id }, { studentId: noah.id }].map(
        (target) => buildTestAssignment(piece, target),
      ),
      participation: [
        buildAttendance(recital, lucia.id, "present"),
        buildAttendance(recital, noah.id, "absent"),
      ],
    });

    expect(statuses).toEqual({ Duo: "performed", Lucía: "performed", Noah: "learning" });
  });

  test("adds a piece that was never assigned", async () => {
    expect(await markRecital(buildRecital({ studentId: lucia.id }), {})).toEqual({
      Lucía: "performed",
    });
  });

  test("changes nothing when the student was absent", async () => {
    const recital = buildRecital({ studentId: lucia.id });
    const participation = [buildAttendance(recital, lucia.id, "absent")];

    expect(await markRecital(recital, { participation })).toEqual({});
  });

  test("changes nothing after the completion was undone", async () => {
    const recital = buildRecital({ studentId: lucia.id, status: "planned" });

    expect(await markRecital(recital, {})).toEqual({});
  });
});

describe("deleting a piece", () => {
  const records = {
    assignment: [buildTestAssignment(piece, { studentId: lucia.id })],
    activity: [buildRecital({ studentId: lucia.id, pieceIds: [piece.id, otherPiece.id] })],
  };

  test("removes its assignments and its id from the activities", async () => {
    const notebook = await createNotebook(records);

    await notebook.write((transaction) => deletePiece(transaction, coursePiece));

    expect(await notebook.read((reader) => selectRecords(reader, "assignment"))).toEqual([]);
    expect(await notebook.read((reader) => selectRecords(reader, "activity"))).toMatchObject([
      { pieceIds: [otherPiece.id] },
    ]);
  });

  test("leaves an archived course showing its title and composer", async () => {
    const nextCourse = { ...COURSE, id: createId(), name: "2027–28" };
    const notebook = await createNotebook({ ...records, course: [COURSE, nextCourse] });
    await notebook.write((transaction) => archiveCourse(transaction, COURSE.id));

    await notebook.write((transaction) =>
      deletePiece(transaction, { courseId: nextCourse.id, pieceId: piece.id }),
    );

    const expectedPiece = { title: "Humoresque", composer: "Dvořák", isDeleted: true };
    const [activity] = await notebook.read((reader) => selectRecords(reader, "activity"));
    expect(
      await notebook.read((reader) => selectPieceSummaries(reader, activity!.pieceIds)),
    ).toMatchObject([expectedPiece, { title: "Gavotte" }]);
    expect(await notebook.read((reader) => selectRepertoire(reader, luciaTarget))).toMatchObject([
      { piece: expectedPiece },
    ]);
  });
});
