import { compact, keyBy, sortBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Period } from "../models/course";
import { joinDateTime } from "../models/dates";
import type { Group } from "../models/group";
import { createRecord, updateRecord } from "../models/recordChange";
import type { ResultSummary } from "../models/results";
import { isEnrolledOn, isTaughtIndividually, type Student } from "../models/student";
import {
  buildTermGrade,
  buildTermGradeFields,
  type TermGrade,
  type TermGradeFields,
} from "../models/termGrade";
import { isTermGradeBlank, type TermGradeEntry } from "../models/termGradeList";
import { selectRosterRecords } from "./cachedRecords";
import type { Transaction } from "./Notebook";
import { RESULT_SUMMARY_COLUMNS } from "./results";
import {
  selectRecord,
  selectRecords,
  selectRecordsByIds,
  selectRecordsWhere,
} from "./selectRecords";
import { writeChanges } from "./writeChanges";

export interface TermGradeQuery {
  courseId: string;
  term: Period;
  /** Null selects individual classes. */
  groupId: string | null;
}

export interface StudentTermGrade {
  termGrade: TermGrade;
  term: Period;
  /** Null for individual classes. */
  group: Group | null;
}

export interface TermGradeUpdate {
  termGrade: TermGradeFields;
  fields: Partial<Pick<TermGrade, "grade" | "comment">>;
  /** The values of `fields` that the teacher typed over. */
  original?: TermGradeUpdate["fields"];
}

/**
 * Returns, in no particular order, the students who are taught in the group or individually, and
 * those who have left but have a result or a term grade in `term`.
 */
export async function selectTermGradeEntries(
  reader: SqlReader,
  { courseId, term, groupId }: TermGradeQuery,
): Promise<TermGradeEntry[]> {
  const [students, groups, summaries, termGrades] = await Promise.all([
    selectRosterRecords(reader, "student", courseId),
    selectRosterRecords(reader, "group", courseId),
    selectTermSummaries(reader, { courseId, term, groupId }),
    selectRecordsWhere(
      reader,
      "termGrade",
      "course_id = ? AND group_id IS ? AND data ->> 'termId' = ?",
      [courseId, groupId, term.id],
    ),
  ]);
  const termGradesByStudentId = keyBy(termGrades, ({ studentId }) => studentId);

  const relevantGroups = groups.filter(({ id }) => groupId === null || id === groupId);
  const memberIds = new Set(relevantGroups.flatMap((group) => group.studentIds));
  const isTaught = (student: Student) =>
    groupId === null ? isTaughtIndividually(student, memberIds) : memberIds.has(student.id);

  return students.flatMap((student) => {
    const summary = summaries[student.id] ?? null;
    const storedGrade = termGradesByStudentId[student.id];
    const hasHistory = summary !== null || (storedGrade && !isTermGradeBlank(storedGrade));
    if (!hasHistory && !(isTaught(student) && isEnrolledOn(student, term.startDate))) return [];
    const termGrade =
      storedGrade ??
      buildTermGradeFields({ courseId, studentId: student.id, termId: term.id, groupId });
    return [{ student, summary, termGrade }];
  });
}

/** Starts from the term's activities, which are far fewer than all students' participations. */
async function selectTermSummaries(
  reader: SqlReader,
  { courseId, term, groupId }: TermGradeQuery,
): Promise<Record<string, ResultSummary>> {
  const rows = await reader.query<ResultSummary & { studentId: string }>(
    `SELECT student_id AS studentId, ${RESULT_SUMMARY_COLUMNS}
     FROM (
       SELECT id FROM live_records
       WHERE type = 'activity' AND course_id = ? AND group_id IS ? AND start BETWEEN ? AND ?
     ) AS held CROSS JOIN results ON activity_id = held.id
     GROUP BY student_id`,
    [courseId, groupId, joinDateTime(term.startDate, "00:00"), joinDateTime(term.endDate, "23:59")],
  );
  return Object.fromEntries(rows.map(({ studentId, ...summary }) => [studentId, summary]));
}

/** Returns the student's term grades that are not blank, by term, with individual classes first. */
export async function selectStudentTermGrades(
  reader: SqlReader,
  studentId: string,
): Promise<StudentTermGrade[]> {
  const termGrades = await selectRecords(reader, "termGrade", { studentId });
  const course = termGrades[0] && (await selectRecord(reader, "course", termGrades[0].courseId));
  const groupIds = compact(termGrades.map(({ groupId }) => groupId));
  const groups = await selectRecordsByIds(reader, "group", groupIds);

  const entries = termGrades.flatMap((termGrade) => {
    const term = course?.terms.find(({ id }) => id === termGrade.termId);
    const group =
      termGrade.groupId === null ? null : groups.find(({ id }) => id === termGrade.groupId);
    return term && group !== undefined && !isTermGradeBlank(termGrade)
      ? [{ termGrade, term, group }]
      : [];
  });
  return sortBy(entries, [({ term }) => term.startDate, ({ group }) => group?.name ?? ""]);
}

export function updateTermGrades(
  transaction: Transaction,
  updates: TermGradeUpdate[],
): Promise<void> {
  return writeChanges(
    transaction,
    updates.flatMap(({ termGrade, fields, original }) => {
      const blankGrade = buildTermGrade(termGrade);
      return [
        createRecord("termGrade", blankGrade),
        updateRecord("termGrade", blankGrade.id, fields, original),
      ];
    }),
  );
}
