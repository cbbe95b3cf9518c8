import { deleteRecord, type RecordEdit, saveRecord, updateRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { selectRecords, selectRecordsWhere } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export function saveContact(transaction: Transaction, edit: RecordEdit<"contact">): Promise<void> {
  return writeChanges(transaction, [saveRecord("contact", edit)]);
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
