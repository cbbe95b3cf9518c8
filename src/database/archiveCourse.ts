import { updateRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { selectRecords } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export async function archiveCourse(transaction: Transaction, courseId: string): Promise<void> {
  const students = await selectRecords(transaction, "student", { courseId });
  const groups = await selectRecords(transaction, "group", { courseId });
  await writeChanges(transaction, [
    ...students.map(({ id }) => updateRecord("student", id, { archived: true })),
    ...groups.map(({ id }) => updateRecord("group", id, { archived: true })),
    updateRecord("course", courseId, { archived: true }),
  ]);
}

/** Settles which course continues after two devices each started one. */
export async function archiveOtherCourses(
  transaction: Transaction,
  keptCourseId: string,
): Promise<void> {
  for (const { id, archived } of await selectRecords(transaction, "course")) {
    if (id !== keptCourseId && !archived) await archiveCourse(transaction, id);
  }
}
