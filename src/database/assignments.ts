import { keyBy, orderBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { type Assignment, buildAssignment } from "../models/assignment";
import { getToday } from "../models/dates";
import { createRecord, deleteRecord, updateRecord } from "../models/recordChange";
import {
  hasPerformedPieces,
  isInProgress,
  listUnperformedAssignments,
  type RepertoireEntry,
} from "../models/repertoire";
import { getReferencedId, getTargetId, type Target, type TargetReference } from "../models/target";
import type { Transaction } from "./Notebook";
import { type CoursePiece, selectPieceSummaries } from "./pieces";
import { selectRecord, selectRecords, selectRecordsByIds } from "./selectRecords";
import { selectStudentGroups, selectTargets } from "./targets";
import { writeChanges } from "./writeChanges";

export interface CourseTarget extends TargetReference {
  courseId: string;
}

export interface TargetAssignment {
  assignment: Assignment;
  target: Target;
}

export interface AssignmentUpdate {
  id: string;
  fields: Partial<Pick<Assignment, "status" | "startedAt">>;
}

/** Returns the target's pieces, the most recently started first. A student's include their groups'. */
export async function selectRepertoire(
  reader: SqlReader,
  { courseId, studentId, groupId }: CourseTarget,
): Promise<RepertoireEntry[]> {
  const groups = studentId ? await selectStudentGroups(reader, courseId, studentId) : [];
  const filters = [
    studentId ? { studentId } : { groupId: groupId ?? "" },
    ...groups.map((group) => ({ groupId: group.id })),
  ];
  const assignments = (
    await Promise.all(filters.map((filter) => selectRecords(reader, "assignment", filter)))
  ).flat();

  const pieceIds = assignments.map(({ pieceId }) => pieceId);
  const piecesById = keyBy(await selectPieceSummaries(reader, pieceIds), ({ id }) => id);
  const entries = assignments.flatMap((assignment) => {
    const piece = piecesById[assignment.pieceId];
    const groupName = groups.find(({ id }) => id === assignment.groupId)?.name ?? null;
    return piece ? [{ assignment, piece, groupName }] : [];
  });
  return orderBy(
    entries,
    [({ assignment }) => assignment.startedAt, ({ piece }) => piece.title],
    ["desc", "asc"],
  );
}

export async function selectPieceAssignments(
  reader: SqlReader,
  { courseId, pieceId }: CoursePiece,
): Promise<TargetAssignment[]> {
  const assignments = await selectRecords(reader, "assignment", { pieceId });
  const courseAssignments = assignments.filter((assignment) => assignment.courseId === courseId);
  const targets = await selectTargets(reader, courseAssignments.map(getReferencedId));
  const targetsById = keyBy(targets, getTargetId);
  return courseAssignments.flatMap((assignment) => {
    const target = targetsById[getReferencedId(assignment)];
    return target ? [{ assignment, target }] : [];
  });
}

/** A piece in progress stays as it is; a performed or dropped one returns to learning. */
export async function assignPieces(
  transaction: Transaction,
  { pieceIds, ...target }: CourseTarget & { pieceIds: string[] },
): Promise<void> {
  const assignments = pieceIds.map((pieceId) =>
    buildAssignment({ ...target, pieceId, startedAt: getToday(), status: "learning" }),
  );
  const ids = assignments.map(({ id }) => id);
  const storedAssignments = await selectRecordsByIds(transaction, "assignment", ids);
  await writeChanges(transaction, [
    ...assignments.map((assignment) => createRecord("assignment", assignment)),
    ...storedAssignments
      .filter((assignment) => !isInProgress(assignment))
      .map(({ id }) => updateRecord("assignment", id, { status: "learning" })),
  ]);
}

export function updateAssignment(
  transaction: Transaction,
  { id, fields }: AssignmentUpdate,
): Promise<void> {
  return writeChanges(transaction, [updateRecord("assignment", id, fields)]);
}

export function deleteAssignment(transaction: Transaction, id: string): Promise<void> {
  return writeChanges(transaction, [deleteRecord("assignment", id)]);
}

/** Undoes `deleteAssignment`. */
export function restoreAssignment(transaction: Transaction, assignment: Assignment): Promise<void> {
  return writeChanges(transaction, [createRecord("assignment", assignment)]);
}

/** What `markPiecesPerformed` would change. Empty unless someone attended the completed activity. */
export async function selectUnperformedAssignments(
  reader: SqlReader,
  activityId: string,
): Promise<Assignment[]> {
  const activity = await selectRecord(reader, "activity", activityId);
  if (activity?.status !== "completed" || !hasPerformedPieces(activity)) return [];
  const participations = await selectRecords(reader, "participation", { activityId });
  const attendeeIds = participations
    .filter(({ attendance }) => attendance !== "absent")
    .map(({ studentId }) => studentId);
  if (participations.length > 0 && attendeeIds.length === 0) return [];

  const performerIds = new Set([getReferencedId(activity), ...attendeeIds]);
  const pieceIds = (await selectRecordsByIds(reader, "piece", activity.pieceIds)).map(
    ({ id }) => id,
  );
  const assignments: Assignment[] = [];
  for (const pieceId of pieceIds) {
    assignments.push(...(await selectRecords(reader, "assignment", { pieceId })));
  }
  return listUnperformedAssignments(
    activity,
    pieceIds,
    assignments.filter((assignment) => performerIds.has(getReferencedId(assignment))),
  );
}

/** Returns the number of changed assignments. */
export async function markPiecesPerformed(
  transaction: Transaction,
  activityId: string,
): Promise<number> {
  const assignments = await selectUnperformedAssignments(transaction, activityId);
  await writeChanges(
    transaction,
    assignments.flatMap((assignment) => [
      createRecord("assignment", assignment),
      updateRecord("assignment", assignment.id, { status: "performed" }),
    ]),
  );
  return assignments.length;
}
