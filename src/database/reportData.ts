import { compact, groupBy, keyBy, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Assignment } from "../models/assignment";
import { type DateRange, MAX_DATE } from "../models/dates";
import {
  PERFORMANCE_TYPES,
  type PracticeTotals,
  type ReportData,
  type ReportRequest,
} from "../models/report";
import { isEnrolledOn } from "../models/student";
import type { SubjectRecord } from "../models/subjectRecord";
import { getReferencedId, getTargetId, type Target } from "../models/target";
import { isTermGradeBlank } from "../models/termGradeList";
import { selectPieceSummaries } from "./pieces";
import {
  type ActivityCache,
  type ByTargetId,
  type ReportScope,
  selectEntries,
  selectOwnedRecords,
  selectResultTotals,
} from "./reportHistory";
import { RESULT_TOPICS } from "./results";
import { selectRecord, selectRecordsByIds } from "./selectRecords";
import { selectTargets } from "./targets";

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
const UNBOUNDED_RANGE: DateRange = { startDate: "0000-01-01", endDate: MAX_DATE };

/** A report's own records, without those that they refer to. */
type ReportHistory = Omit<
  ReportData,
  "subjectRecords" | "groups" | "pieces" | "teachers" | "practice"
>;

/** Returns null when the target or the term no longer exists. */
export async function selectReportData(
  reader: SqlReader,
  { targetId, termId }: ReportRequest,
): Promise<ReportData | null> {
  return (await selectReportBatch(reader, [targetId], termId)).get(targetId) ?? null;
}

/**
 * Returns the data by target id, with as many queries for many students as for one. `targetIds`
 * belong to one course. A target that no longer exists is omitted, as all are if the term does not.
 */
export async function selectReportBatch(
  reader: SqlReader,
  targetIds: string[],
  termId: string | null,
  activityCache: ActivityCache = new Map(),
): Promise<Map<string, ReportData>> {
  const targets = await selectTargets(reader, targetIds);
  const [firstTarget] = targets;
  if (!firstTarget) return new Map();
  const { courseId } = firstTarget.kind === "student" ? firstTarget.student : firstTarget.group;
  const course = await selectRecord(reader, "course", courseId);
  const term = termId === null ? null : course?.terms.find(({ id }) => id === termId);
  if (!course || term === undefined) return new Map();

  const histories = await Promise.all(
    (["student", "group"] as const).map((kind) =>
      selectHistories(
        reader,
        kind,
        targets.filter((target) => target.kind === kind),
        { course, term },
        activityCache,
      ),
    ),
  );
  const reports = await addReferencedRecords(reader, histories.flat(), term ?? UNBOUNDED_RANGE);
  return new Map(reports.map((report) => [getTargetId(report.target), report]));
}

async function selectHistories(
  reader: SqlReader,
  kind: Target["kind"],
  targets: Target[],
  { course, term }: Pick<ReportData, "course" | "term">,
  activityCache: ActivityCache,
): Promise<ReportHistory[]> {
  if (targets.length === 0) return [];
  const range = term ?? UNBOUNDED_RANGE;
  const scope = { kind, targetIds: targets.map(getTargetId), range };
  const [totalsById, entriesById, assignmentsById, allTermGrades] = await Promise.all([
    selectResultTotals(reader, scope),
    selectEntries(reader, scope, activityCache),
    selectAssignments(reader, scope, course.id),
    selectOwnedRecords(reader, "termGrade", scope),
  ]);
  const termGradesById = groupBy(
    allTermGrades.filter(
      (grade) => !isTermGradeBlank(grade) && (!term || grade.termId === term.id),
    ),
    (grade) => grade[`${kind}Id`] ?? "",
  );

  return Promise.all(
    targets.map(async (target) => {
      const targetId = getTargetId(target);
      const totals = totalsById[targetId] ?? [];
      const termGrades = termGradesById[targetId] ?? [];
      return {
        course,
        term,
        target,
        totals,
        termGrades,
        entries: entriesById[targetId] ?? [],
        assignments: (assignmentsById[targetId] ?? []).filter(
          ({ startedAt }) => startedAt <= range.endDate,
        ),
        students: await selectStudents(reader, target, range, [...totals, ...termGrades]),
      };
    }),
  );
}

/** A student's own assignments are followed by those of their groups. */
async function selectAssignments(
  reader: SqlReader,
  scope: ReportScope,
  courseId: string,
): Promise<ByTargetId<Assignment>> {
  const assignmentsById = groupBy(
    await selectOwnedRecords(reader, "assignment", scope),
    getReferencedId,
  );
  if (scope.kind === "group") return assignmentsById;

  const memberships = await reader.query<{ studentId: string; groupId: string }>(
    `SELECT member.value AS studentId, record.id AS groupId
     FROM live_records AS record CROSS JOIN json_each(record.data, '$.studentIds') AS member
     WHERE record.type = 'group' AND record.course_id = ?
       AND member.value IN (SELECT value FROM json_each(?))`,
    [courseId, JSON.stringify(scope.targetIds)],
  );
  const targetIds = memberships.map(({ groupId }) => groupId);
  const assignmentsByGroupId = groupBy(
    await selectOwnedRecords(reader, "assignment", { kind: "group", targetIds }),
    getReferencedId,
  );
  for (const { studentId, groupId } of memberships) {
    (assignmentsById[studentId] ??= []).push(...(assignmentsByGroupId[groupId] ?? []));
  }
  return assignmentsById;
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

const listStudentIds = ({ students }: ReportHistory) => students.map(({ id }) => id);

const listGroupIds = ({ totals, termGrades, assignments }: ReportHistory) =>
  compact([...totals, ...termGrades, ...assignments].map(({ groupId }) => groupId));

const listTeacherIds = (subjectRecords: SubjectRecord[]) =>
  compact(subjectRecords.map(({ teacherContactId }) => teacherContactId));

const listPieceIds = ({ assignments, entries }: ReportHistory) => [
  ...assignments.map(({ pieceId }) => pieceId),
  ...entries
    .filter(({ activity }) => PERFORMANCE_TYPES.includes(activity.type))
    .flatMap(({ activity }) => activity.pieceIds),
];

/** Returns a function that finds those of `items` that have one of `ids`, in the order of `ids`. */
function createLookup<Item extends { id: string }>(items: Item[]) {
  const itemsById = keyBy(items, ({ id }) => id);
  return (ids: string[]) => uniq(ids).flatMap((id) => itemsById[id] ?? []);
}

async function addReferencedRecords(
  reader: SqlReader,
  histories: ReportHistory[],
  range: DateRange,
): Promise<ReportData[]> {
  const studentIds = uniq(histories.flatMap(listStudentIds));
  const [findGroups, findPieces, allSubjectRecords, allPractice] = await Promise.all([
    selectRecordsByIds(reader, "group", uniq(histories.flatMap(listGroupIds))).then(createLookup),
    selectPieceSummaries(reader, uniq(histories.flatMap(listPieceIds))).then(createLookup),
    selectOwnedRecords(reader, "subjectRecord", { kind: "student", targetIds: studentIds }),
    selectPracticeTotals(reader, studentIds, range),
  ]);
  const findTeachers = createLookup(
    await selectRecordsByIds(reader, "contact", uniq(listTeacherIds(allSubjectRecords))),
  );

  return histories.map((history) => {
    const reportedIds = new Set(listStudentIds(history));
    const subjectRecords = allSubjectRecords.filter(({ studentId }) => reportedIds.has(studentId));
    return {
      ...history,
      subjectRecords,
      groups: findGroups(listGroupIds(history)),
      pieces: findPieces(listPieceIds(history)),
      teachers: findTeachers(listTeacherIds(subjectRecords)),
      practice: allPractice.filter(({ studentId }) => reportedIds.has(studentId)),
    };
  });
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
