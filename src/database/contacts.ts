import { deleteRecord, type RecordEdit, saveRecord, updateRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { selectRecords, selectRecordsWhere } from "./selectRecords";
import { diffStudentIds, updateStudentLinks } from "./studentLinks";
import { writeChanges } from "./writeChanges";

export async function saveContact(
  transaction: Transaction,
  { original, edited }: RecordEdit<"contact">,
): Promise<void> {
  const { studentIds } = original ?? edited;
  await writeChanges(transaction, [
    saveRecord("contact", { original, edited: { ...edited, studentIds } }),
  ]);
  await updateStudentLinks(transaction, [
    { type: "contact", id: edited.id, ...diffStudentIds(studentIds, edited.studentIds) },
  ]);
}

/** The subjects that the contact teaches stay, without a teacher. Archived ones are read-only. */
export async function deleteContact(transaction: Transaction, contactId: string): Promise<void> {
  const courses = await selectRecords(transaction, "course");
  const openCourseIds = courses.filter((course) => !course.archived).map((course) => course.id);
  const subjectRecords = await selectRecordsWhere(
    transaction,
    "subjectRecord",
    "course_id IN (SELECT value FROM json_each(?)) AND data ->> 'teacherContactId' = ?",
    [JSON.stringify(openCourseIds), contactId],
  );
  await writeChanges(transaction, [
    ...subjectRecords.map(({ id }) =>
      updateRecord("subjectRecord", id, { teacherContactId: null }),
    ),
    deleteRecord("contact", contactId),
  ]);
}
