import { difference } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { getToday } from "../models/dates";
import {
  deleteRecord,
  type RecordChange,
  type RecordEdit,
  saveRecord,
  updateRecord,
} from "../models/recordChange";
import { applySlotValidity, listSlotMoves } from "../models/slotChanges";
import type { Student } from "../models/student";
import { countRecordsByType, type RecordCounts, selectDependentRecords } from "./dependentRecords";
import type { Transaction } from "./Notebook";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";
import { selectActivityMoves } from "./slotMoves";
import { selectLinkedRecords } from "./studentLinks";
import { writeChanges } from "./writeChanges";

export interface StudentEdit extends RecordEdit<"student"> {
  /** Whether planned future classes follow a slot whose day or time changed. */
  shouldMoveActivities: boolean;
}

export async function saveStudent(
  transaction: Transaction,
  { original, edited, shouldMoveActivities }: StudentEdit,
): Promise<void> {
  const originalSlots = original?.classSlots ?? [];
  const classSlots = applySlotValidity(originalSlots, edited.classSlots, getToday());
  const slotMoves = shouldMoveActivities ? listSlotMoves(originalSlots, classSlots) : [];
  await writeChanges(transaction, [
    saveRecord("student", { original, edited: { ...edited, classSlots } }),
    ...(await selectActivityMoves(transaction, { courseId: edited.courseId, slotMoves })),
  ]);
}

export function setStudentsLevel(
  transaction: Transaction,
  { studentIds, level }: { studentIds: string[]; level: string },
): Promise<void> {
  return writeChanges(
    transaction,
    studentIds.map((id) => updateRecord("student", id, { level })),
  );
}

export async function withdrawStudents(
  transaction: Transaction,
  studentIds: string[],
): Promise<void> {
  const students = await selectRecordsByIds(transaction, "student", studentIds);
  const enrolledStudents = students.filter((student) => student.withdrawnAt === null);
  await writeChanges(transaction, [
    ...enrolledStudents.map(({ id }) => updateRecord("student", id, { withdrawnAt: getToday() })),
    ...(await selectShareCodeRevocations(transaction, enrolledStudents)),
  ]);
}

/** The slots restart today, so the weeks away do not appear as classes to complete. */
export async function reinstateStudents(
  transaction: Transaction,
  studentIds: string[],
): Promise<void> {
  const today = getToday();
  const students = await selectRecordsByIds(transaction, "student", studentIds);
  const changes = students.map(({ id, withdrawnAt, classSlots }) => {
    const wasAway = withdrawnAt !== null && withdrawnAt < today;
    return updateRecord("student", id, {
      withdrawnAt: null,
      classSlots: wasAway ? classSlots.map((slot) => ({ ...slot, validFrom: today })) : classSlots,
    });
  });
  await writeChanges(transaction, changes);
}

/** Counts what `deleteStudents` removes. `group` and `contact` count links: those records stay. */
export async function countStudentDependents(
  reader: SqlReader,
  studentIds: string[],
): Promise<RecordCounts> {
  return {
    ...countRecordsByType(await selectDependentRecords(reader, "student", studentIds)),
    group: (await selectLinkedRecords(reader, "group", studentIds)).length,
    contact: (await selectLinkedRecords(reader, "contact", studentIds)).length,
  };
}

export async function deleteStudents(
  transaction: Transaction,
  studentIds: string[],
): Promise<void> {
  const students = await selectRecordsByIds(transaction, "student", studentIds);
  const dependents = await selectDependentRecords(transaction, "student", studentIds);
  const changes = [
    ...students.map(({ id }) => deleteRecord("student", id)),
    ...dependents.map(({ type, id }) => deleteRecord(type, id)),
    ...(await selectShareCodeRevocations(transaction, students)),
  ];
  for (const type of ["group", "contact"] as const) {
    for (const record of await selectLinkedRecords(transaction, type, studentIds)) {
      const remainingIds = difference(record.studentIds, studentIds);
      changes.push(updateRecord(type, record.id, { studentIds: remainingIds }));
    }
  }
  await writeChanges(transaction, changes);
}

export async function selectShareCodeRevocations(
  reader: SqlReader,
  students: Pick<Student, "personId">[],
): Promise<RecordChange[]> {
  const shareCodes = await selectRecordsWhere(
    reader,
    "shareCode",
    "data ->> 'revokedAt' IS NULL AND data ->> 'personId' IN (SELECT value FROM json_each(?))",
    [JSON.stringify(students.map((student) => student.personId))],
  );
  return shareCodes.map(({ id }) => updateRecord("shareCode", id, { revokedAt: Date.now() }));
}
