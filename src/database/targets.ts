import type { SqlReader } from "../interfaces/SqlConnection";
import type { Group } from "../models/group";
import type { Student } from "../models/student";
import type { Target } from "../models/target";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";

/** Returns the students and groups that have at least one slot. */
export async function selectTimetableTargets(
  reader: SqlReader,
  courseId: string,
): Promise<Target[]> {
  const students = await selectRecordsWhere(
    reader,
    "student",
    "course_id = ? AND json_array_length(data, '$.classSlots') > 0",
    [courseId],
  );
  const groups = await selectRecordsWhere(
    reader,
    "group",
    "course_id = ? AND json_array_length(data, '$.slots') > 0",
    [courseId],
  );
  return buildTargets(students, groups);
}

/** `ids` may mix student and group ids. Missing and deleted records are skipped. */
export async function selectTargets(reader: SqlReader, ids: string[]): Promise<Target[]> {
  if (ids.length === 0) return [];
  return buildTargets(
    await selectRecordsByIds(reader, "student", ids),
    await selectRecordsByIds(reader, "group", ids),
  );
}

function buildTargets(students: Student[], groups: Group[]): Target[] {
  return [
    ...students.map((student): Target => ({ kind: "student", student })),
    ...groups.map((group): Target => ({ kind: "group", group })),
  ];
}
