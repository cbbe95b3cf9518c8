import { compact, keyBy, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { type DateRange, joinDateTime } from "../models/dates";
import type {
  PracticeTotals,
  ReportData,
  ReportEntry,
  ReportRequest,
  ResultTotals,
} from "../models/report";
import { isEnrolledOn } from "../models/student";
import { getTargetId, type Target } from "../models/target";
import { isTermGradeBlank } from "../models/termGradeList";
import { selectPieceSummaries } from "./pieces";
import { RESULT_TOPICS } from "./results";
import {
  selectRecord,
  selectRecords,
  selectRecordsByIds,
  selectRecordsWhere,
} from "./selectRecords";
import { selectStudentGroups, selectTargets } from "./targets";

export const REPORT_TOPICS = [
  ...RESULT_TOPICS,
  "course",
  "termGrade",
  "assignment",
  "piece",
  "subjectRecord",
  "contact",
  "sharedItem",
] as const;

// The whole course also covers activities outside the course's dates.
const UNBOUNDED_RANGE: DateRange = { startDate: "0000-01-01", endDate: "9999-12-31" };

/** Returns null when the target or the term no longer exists. */
export async function selectReportData(
  reader: SqlReader,
  { targetId, termId }: ReportRequest,
): Promise<ReportData | null> {
  const [target] = await selectTargets(reader, [targetId]);
  if (!target) return null;
  const { courseId } = target.kind === "student" ? target.student : target.group;
  const course = await selectRecord(reader, "course", courseId);
  const term = termId === null ? null : course?.terms.find(({ id }) => id === termId);
  if (!course || term === undefined) return null;
  const range = term ?? UNBOUNDED_RANGE;

  const targetFilter = target.kind === "student" ? { studentId: targetId } : { groupId: targetId };
  const totals = await selectResultTotals(reader, target, range);
  const entries = await selectEntries(reader, target, range);
  const termGrades = (await selectRecords(reader, "termGrade", targetFilter)).filter(
    (termGrade) => !isTermGradeBlank(termGrade) && (!term || termGrade.termId === term.id),
  );
  const students = await selectStudents(reader, target, range, [...totals, ...termGrades]);

  const memberGroupIds = await selectMemberGroupIds(reader, target);
  const assignments = [
    ...(await selectRecords(reader, "assignment", targetFilter)),
    ...(await selectOwnedRecords(reader, "assignment", "group_id", memberGroupIds)),
  ].filter(({ startedAt }) => startedAt <= range.endDate);
  const groupIds = [...totals, ...termGrades, ...assignments].map(({ groupId }) => groupId);
  const pieceIds = [
    ...assignments.map(({ pieceId }) => pieceId),
    ...entries.flatMap(({ activity }) => activity.pieceIds),
  ];

  const studentIds = students.map(({ id }) => id);
  const subjectRecords = await selectOwnedRecords(
    reader,
    "subjectRecord",
    "student_id",
    studentIds,
  );
  const teacherIds = subjectRecords.map(({ teacherContactId }) => teacherContactId);

  return {
    course,
    term,
    target,
    students,
    totals,
    entries,
    termGrades,
    assignments,
    subjectRecords,
    groups: await selectRecordsByIds(reader, "group", uniq(compact(groupIds))),
    pieces: await selectPieceSummaries(reader, uniq(pieceIds)),
    teachers: await selectRecordsByIds(reader, "contact", uniq(compact(teacherIds))),
    practice: await selectPracticeTotals(reader, studentIds, range),
  };
}

/** A condition on the `results` view or on activities. */
function buildTargetClause(target: Target, { startDate, endDate }: DateRange) {
  return {
    clause: `${target.kind === "student" ? "student_id" : "group_id"} = ? AND start BETWEEN ? AND ?`,
    parameters: [
      getTargetId(target),
      joinDateTime(startDate, "00:00"),
      joinDateTime(endDate, "23:59"),
    ],
  };
}

function selectResultTotals(reader: SqlReader, target: Target, range: DateRange) {
  const { clause, parameters } = buildTargetClause(target, range);
  return reader.query<ResultTotals>(
    `SELECT
       student_id AS studentId,
       group_id AS groupId,
       sum(attendance = 'present') AS presentCount,
       sum(attendance = 'late') AS lateCount,
       sum(attendance = 'absent') AS absentCount,
       sum(attendance = 'absent'
         AND (SELECT data ->> 'isExcused' FROM records WHERE id = participation_id)) AS excusedCount,
       count(grade) AS gradeCount,
       total(grade) AS gradeSum
     FROM results WHERE ${clause} GROUP BY student_id, group_id`,
    parameters,
  );
}

async function selectEntries(
  reader: SqlReader,
  target: Target,
  range: DateRange,
): Promise<ReportEntry[]> {
  const { clause, parameters } = buildTargetClause(target, range);
  if (target.kind === "group") {
    const completedClause = `${clause} AND status = 'completed' ORDER BY start`;
    const activities = await selectRecordsWhere(reader, "activity", completedClause, parameters);
    return activities.map((activity) => ({ activity, participation: null }));
  }

  const rows = await reader.query<{ activityId: string; participationId: string }>(
    `SELECT activity_id AS activityId, participation_id AS participationId
     FROM results WHERE ${clause} ORDER BY start`,
    parameters,
  );
  const activityIds = rows.map(({ activityId }) => activityId);
  const participationIds = rows.map(({ participationId }) => participationId);
  const participationsByActivityId = keyBy(
    await selectRecordsByIds(reader, "participation", participationIds),
    ({ activityId }) => activityId,
  );
  return (await selectRecordsByIds(reader, "activity", activityIds)).map((activity) => ({
    activity,
    participation: participationsByActivityId[activity.id] ?? null,
  }));
}

async function selectStudents(
  reader: SqlReader,
  target: Target,
  range: DateRange,
  history: { studentId: string }[],
) {
  if (target.kind === "student") return [target.student];
  const historyIds = new Set(history.map(({ studentId }) => studentId));
  const studentIds = uniq([...target.group.studentIds, ...historyIds]);
  return (await selectRecordsByIds(reader, "student", studentIds)).filter(
    (student) => historyIds.has(student.id) || isEnrolledOn(student, range.startDate),
  );
}

/** The groups that a student is a member of; none for a group. */
async function selectMemberGroupIds(reader: SqlReader, target: Target): Promise<string[]> {
  if (target.kind === "group") return [];
  const groups = await selectStudentGroups(reader, target.student.courseId, target.student.id);
  return groups.map(({ id }) => id);
}

function selectOwnedRecords<Type extends "assignment" | "subjectRecord">(
  reader: SqlReader,
  type: Type,
  ownerColumn: "student_id" | "group_id",
  ownerIds: string[],
) {
  const clause = `${ownerColumn} IN (SELECT value FROM json_each(?))`;
  return selectRecordsWhere(reader, type, clause, [JSON.stringify(ownerIds)]);
}

function selectPracticeTotals(reader: SqlReader, studentIds: string[], range: DateRange) {
  return reader.query<PracticeTotals>(
    `SELECT
       student_id AS studentId,
       data ->> 'kind' AS kind,
       data ->> '$.payload.pieceTitle' AS pieceTitle,
       count(*) AS sessionCount,
       sum(data ->> '$.payload.minutes') AS minuteCount
     FROM json_each(?) AS requested
     CROSS JOIN live_records AS item ON student_id = requested.value
     WHERE item.type = 'sharedItem' AND kind <> 'question'
       AND data ->> '$.payload.date' BETWEEN ? AND ?
     GROUP BY student_id, kind, pieceTitle ORDER BY kind DESC, minuteCount DESC`,
    [JSON.stringify(studentIds), range.startDate, range.endDate],
  );
}
