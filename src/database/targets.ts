import type { SqlReader } from "../interfaces/SqlConnection";
import type { Group } from "../models/group";
import type { Student } from "../models/student";
import type { Target } from "../models/target";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";

/** Returns the students and groups that have a slot on one of `weekdays`. */
export async function selectTimetableTargets(
  reader: SqlReader,
  courseId: string,
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): Promise<Target[]> {
  const clause = `course_id = ? AND EXISTS (
    SELECT 1 FROM json_each(data, ?) AS slot
    WHERE slot.value ->> 'weekday' IN (SELECT value FROM json_each(?))
  )`;
  const weekdayList = JSON.stringify(weekdays);
  const students = await selectRecordsWhere(reader, "student", clause, [
    courseId,
    "$.classSlots",
    weekdayList,
  ]);
  const groups = await selectRecordsWhere(reader, "group", clause, [
    courseId,
    "$.slots",
    weekdayList,
  ]);
  return buildTargets(students, groups);
}

export function selectStudentGroups(
  reader: SqlReader,
  courseId: string,
  studentId: string,
): Promise<Group[]> {
  return selectRecordsWhere(
    reader,
    "group",
    "course_id = ? AND ? IN (SELECT value FROM json_each(data, '$.studentIds'))",
    [courseId, studentId],
  );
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
