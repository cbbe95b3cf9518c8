import { differenceBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Course } from "../models/course";
import { deleteRecord, saveRecord } from "../models/recordChange";
import type { Transaction } from "./Notebook";
import { selectRecordsWhere } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export const COURSE_GRADE_TOPICS = [
  "activity",
  "participation",
  "termGrade",
  "subjectRecord",
] as const;

export interface CourseGradeUsage {
  hasGrades: boolean;
  /** By term id. */
  termGradeCounts: Record<string, number>;
}

class GradeScaleLockedError extends Error {
  override name = "GradeScaleLockedError";

  constructor(courseId: string) {
    super(`gradeScale cannot change while the course has grades (courseId=${courseId})`);
  }
}

export async function selectCourseGradeUsage(
  reader: SqlReader,
  courseId: string,
): Promise<CourseGradeUsage> {
  const rows = await reader.query<{ termId: string; rowCount: number }>(
    `SELECT data ->> 'termId' AS termId, count(*) AS rowCount FROM live_records
     WHERE type = 'termGrade' AND course_id = ? GROUP BY termId`,
    [courseId],
  );
  return {
    hasGrades: await hasCourseGrades(reader, courseId),
    termGradeCounts: Object.fromEntries(rows.map(({ termId, rowCount }) => [termId, rowCount])),
  };
}

/** Removing a term also removes its term grades. */
export async function saveCourse(
  transaction: Transaction,
  { original, edited }: { original: Course; edited: Course },
): Promise<void> {
  const hasNewScale = edited.gradeScale !== original.gradeScale;
  if (hasNewScale && (await hasCourseGrades(transaction, edited.id))) {
    throw new GradeScaleLockedError(edited.id);
  }

  const removedTerms = differenceBy(original.terms, edited.terms, (term) => term.id);
  const orphanedGrades = await selectRecordsWhere(
    transaction,
    "termGrade",
    "course_id = ? AND data ->> 'termId' IN (SELECT value FROM json_each(?))",
    [edited.id, JSON.stringify(removedTerms.map((term) => term.id))],
  );
  await writeChanges(transaction, [
    saveRecord("course", { original, edited }),
    ...orphanedGrades.map(({ id }) => deleteRecord("termGrade", id)),
  ]);
}

async function hasCourseGrades(reader: SqlReader, courseId: string): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM live_records
     WHERE type IN ('activity', 'participation', 'termGrade') AND course_id = ? AND grade IS NOT NULL
     UNION ALL
     SELECT 1 FROM live_records AS record, json_each(record.data, '$.assessments') AS assessment
     WHERE record.type = 'subjectRecord' AND course_id = ? AND assessment.value ->> 'grade' IS NOT NULL
     LIMIT 1`,
    [courseId, courseId],
  );
  return rows.length > 0;
}
