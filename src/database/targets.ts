import type { SqlReader } from "../interfaces/SqlConnection";
import type { Group } from "../models/group";
import type { Student } from "../models/student";
import type { Target } from "../models/target";
import { selectRosterRecords } from "./cachedRecords";
import { selectJsonRows } from "./selectJson";

/** The columns of a `TargetRow`, for a student or group named `target`. */
const TARGET_COLUMNS = `target.data, iif(target.type = 'group', (
  SELECT count(*) FROM json_each(target.data, '$.studentIds') AS member
  CROSS JOIN enrolled_student_ids AS student ON student.id = member.value
), NULL) AS memberCount`;

interface TargetRow {
  data: string;
  /** The number of enrolled members. Null for a student. */
  memberCount: number | null;
}

/** Returns the students and groups that have a slot on one of `weekdays`. */
export function selectTimetableTargets(
  reader: SqlReader,
  courseId: string,
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): Promise<Target[]> {
  const weekdayList = JSON.stringify([...weekdays].sort());
  return reader.cacheResult(
    `timetable/${courseId}/${weekdayList}`,
    ["student", "group"],
    async () => {
      const rows = await reader.query<TargetRow>(
        `SELECT ${TARGET_COLUMNS} FROM live_records AS target
         WHERE target.type IN ('student', 'group') AND course_id = ? AND EXISTS (
           SELECT 1 FROM json_each(data, iif(target.type = 'group', '$.slots', '$.classSlots')) AS slot
           WHERE slot.value ->> 'weekday' IN (SELECT value FROM json_each(?))
         )
         ORDER BY target.type DESC`,
        [courseId, weekdayList],
      );
      return rows.map(parseTargetRow);
    },
  );
}

export async function selectStudentGroups(
  reader: SqlReader,
  courseId: string,
  studentId: string,
): Promise<Group[]> {
  const groups = await selectRosterRecords(reader, "group", courseId);
  return groups.filter((group) => group.studentIds.includes(studentId));
}

/** Returns the students among `ids`, then the groups. Missing and deleted records are skipped. */
export async function selectTargets(reader: SqlReader, ids: string[]): Promise<Target[]> {
  if (ids.length === 0) return [];
  const rows = await reader.query<TargetRow>(
    `SELECT ${TARGET_COLUMNS} FROM json_each(?) AS requested
     CROSS JOIN live_records AS target ON target.id = requested.value
     WHERE target.type IN ('student', 'group') ORDER BY target.type DESC, requested.key`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseTargetRow);
}

/** Includes withdrawn students. */
export function selectGroupStudents(reader: SqlReader, groupId: string): Promise<Student[]> {
  return selectJsonRows<Student>(
    reader,
    `SELECT student.data FROM live_records AS target
     CROSS JOIN json_each(target.data, '$.studentIds') AS member
     CROSS JOIN live_records AS student ON student.id = member.value
     WHERE target.id = ? AND student.type = 'student' ORDER BY member.key`,
    [groupId],
  );
}

function parseTargetRow({ data, memberCount }: TargetRow): Target {
  return memberCount === null
    ? { kind: "student", student: JSON.parse(data) as Student }
    : { kind: "group", group: JSON.parse(data) as Group, memberCount };
}
