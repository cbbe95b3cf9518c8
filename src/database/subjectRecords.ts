import type { SqlReader } from "../interfaces/SqlConnection";
import { getToday } from "../models/dates";
import { deleteRecord, type RecordEdit, saveRecord, updateRecord } from "../models/recordChange";
import { RecordNotFoundError } from "../models/recordErrors";
import { applySlotValidity } from "../models/slotChanges";
import type { Assessment } from "../models/subjectRecord";
import type { Transaction } from "./Notebook";
import { loadRecord } from "./selectRecords";
import { updateStudentLinks } from "./studentLinks";
import { writeChanges } from "./writeChanges";

/** Choosing a teacher also links that contact to the student. */
export async function saveSubjectRecord(
  transaction: Transaction,
  { original, edited }: RecordEdit<"subjectRecord">,
): Promise<void> {
  await loadRecord(transaction, "student", edited.studentId);
  const slots = applySlotValidity(original?.slots ?? [], edited.slots, getToday());
  await writeChanges(transaction, [
    saveRecord("subjectRecord", { original, edited: { ...edited, slots } }),
  ]);
  const { teacherContactId, studentId } = edited;
  if (teacherContactId !== null && teacherContactId !== original?.teacherContactId) {
    await updateStudentLinks(transaction, [
      { type: "contact", id: teacherContactId, addedIds: [studentId] },
    ]);
  }
}

export function deleteSubjectRecord(transaction: Transaction, id: string): Promise<void> {
  return writeChanges(transaction, [deleteRecord("subjectRecord", id)]);
}

export interface AssessmentEdit {
  subjectRecordId: string;
  /** Null for a new assessment. */
  original: Assessment | null;
  edited: Assessment;
}

export async function saveAssessment(
  transaction: Transaction,
  { subjectRecordId, original, edited }: AssessmentEdit,
): Promise<void> {
  const record = await loadRecord(transaction, "subjectRecord", subjectRecordId);
  if (original && !record.assessments.some(({ id }) => id === original.id)) {
    throw new RecordNotFoundError("assessment", original.id);
  }
  const others = record.assessments.filter(({ id }) => id !== edited.id);
  await writeChanges(transaction, [
    saveRecord("subjectRecord", {
      original: { ...record, assessments: original ? [...others, original] : others },
      edited: { ...record, assessments: [...others, edited] },
    }),
  ]);
}

export async function deleteAssessment(
  transaction: Transaction,
  { subjectRecordId, assessmentId }: { subjectRecordId: string; assessmentId: string },
): Promise<void> {
  const record = await loadRecord(transaction, "subjectRecord", subjectRecordId);
  const assessments = record.assessments.filter(({ id }) => id !== assessmentId);
  await writeChanges(transaction, [updateRecord("subjectRecord", record.id, { assessments })]);
}

/** Returns the subject names of a course, the most used first. */
export async function selectSubjectNames(reader: SqlReader, courseId: string): Promise<string[]> {
  const rows = await reader.query<{ subject: string }>(
    `SELECT data ->> 'subject' AS subject FROM live_records
     WHERE type = 'subjectRecord' AND course_id = ? GROUP BY subject ORDER BY count(*) DESC, subject`,
    [courseId],
  );
  return rows.map((row) => row.subject);
}
