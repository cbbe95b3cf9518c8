import type { SqlReader } from "../interfaces/SqlConnection";
import { getToday } from "../models/dates";
import { deleteRecord, type RecordEdit, saveRecord, updateRecord } from "../models/recordChange";
import { RecordNotFoundError } from "../models/recordErrors";
import { applySlotValidity } from "../models/slotChanges";
import type { Assessment } from "../models/subjectRecord";
import type { Transaction } from "./Notebook";
import { selectRecord } from "./selectRecords";
import { updateStudentLinks } from "./studentLinks";
import { writeChanges } from "./writeChanges";

/** Choosing a teacher also links that contact to the student. */
export async function saveSubjectRecord(
  transaction: Transaction,
  { original, edited }: RecordEdit<"subjectRecord">,
): Promise<void> {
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

export function saveAssessment(
  transaction: Transaction,
  { subjectRecordId, assessment }: { subjectRecordId: string; assessment: Assessment },
): Promise<void> {
  return updateAssessments(transaction, subjectRecordId, (assessments) => [
    ...assessments.filter(({ id }) => id !== assessment.id),
    assessment,
  ]);
}

export function deleteAssessment(
  transaction: Transaction,
  { subjectRecordId, assessmentId }: { subjectRecordId: string; assessmentId: string },
): Promise<void> {
  return updateAssessments(transaction, subjectRecordId, (assessments) =>
    assessments.filter(({ id }) => id !== assessmentId),
  );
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

async function updateAssessments(
  transaction: Transaction,
  subjectRecordId: string,
  update: (assessments: Assessment[]) => Assessment[],
): Promise<void> {
  const record = await selectRecord(transaction, "subjectRecord", subjectRecordId);
  if (!record) throw new RecordNotFoundError("subjectRecord", subjectRecordId);
  await writeChanges(transaction, [
    updateRecord("subjectRecord", record.id, { assessments: update(record.assessments) }),
  ]);
}
