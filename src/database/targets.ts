import type { SqlReader } from "../interfaces/SqlConnection";
import type { Group } from "../models/group";
import type { Student } from "../models/student";
import type { Target } from "../models/target";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";

/** Returns the students and groups that have a slot on one of `weekdays`. */
export function selectTimetableTargets(
  reader: SqlReader,
  courseId: string,
  weekdays = [1, 2, 3, 4, 5, 6, 7],
): Promise<Target[]> {
  const clause = `course_id = ? AND EXISTS (
    SELECT 1 FROM json_each(data, ?) AS slot
    WHERE slot.value ->> 'weekday' IN (SELECT value FROM json_each(?))
  )`;
  const weekdayList = JSON.stringify([...weekdays].sort());
  return reader.cacheResult(
    `timetable/${courseId}/${weekdayList}`,
    ["student", "group"],
    async () => {
      const [students, groups] = await Promise.all([
        selectRecordsWhere(reader, "student", clause, [courseId, "$.classSlots", weekdayList]),
        selectRecordsWhere(reader, "group", clause, [courseId, "$.slots", weekdayList]),
      ]);
      return buildTargets(reader, students, groups);
    },
  );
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
  const [students, groups] = await Promise.all([
    selectRecordsByIds(reader, "student", ids),
    selectRecordsByIds(reader, "group", ids),
  ]);
  return buildTargets(reader, students, groups);
}

async function buildTargets(
  reader: SqlReader,
  students: Student[],
  groups: Group[],
): Promise<Target[]> {
  const memberCounts = await countMembers(reader, groups);
  return [
    ...students.map((student): Target => ({ kind: "student", student })),
    ...groups.map((group, index): Target => ({
      kind: "group",
      group,
      memberCount: memberCounts.get(index) ?? 0,
    })),
  ];
}

/** Returns the number of enrolled members by index in `groups`. */
async function countMembers(reader: SqlReader, groups: Group[]): Promise<Map<number, number>> {
  if (groups.length === 0) return new Map();
  const rows = await reader.query<{ groupIndex: number; memberCount: number }>(
    `SELECT members.key AS groupIndex, count(*) AS memberCount FROM json_each(?) AS members
     CROSS JOIN json_each(members.value) AS member
     CROSS JOIN enrolled_student_ids AS student ON student.id = member.value
     GROUP BY members.key`,
    [JSON.stringify(groups.map((group) => group.studentIds))],
  );
  return new Map(rows.map(({ groupIndex, memberCount }) => [groupIndex, memberCount]));
}
