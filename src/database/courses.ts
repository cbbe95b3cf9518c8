import type { SqlReader } from "../interfaces/SqlConnection";
import type { Course } from "../models/course";
import { createRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { selectRecordsWhere } from "./selectRecords";
import { writeChanges } from "./writeChanges";

/** If two devices each started a course, the ordering makes every device pick the same one. */
export async function selectActiveCourse(reader: SqlReader): Promise<Course | null> {
  const [course] = await selectRecordsWhere(
    reader,
    "course",
    "NOT data ->> 'archived' ORDER BY data ->> 'startDate' DESC, id LIMIT 1",
  );
  return course ?? null;
}

export function createCourse(transaction: Transaction, course: Course): Promise<void> {
  return writeChanges(transaction, [createRecord("course", course)]);
}
