import { sortBy, uniq } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { type DateRange, isDateInRange } from "../models/dates";
import { isEnrolledOn } from "../models/student";
import type { SubjectAssessment } from "../models/subjectAssessment";
import { selectRecordsByIds, selectRecordsWhere } from "./selectRecords";

export type { SubjectAssessment };

export const ASSESSMENT_TOPICS = ["subjectRecord", "student"] as const;

type AssessmentQuery = DateRange & { courseId: string };

export function selectSubjectAssessments(
  reader: SqlReader,
  query: AssessmentQuery,
): Promise<SubjectAssessment[]> {
  const key = `assessments/${query.courseId}/${query.startDate}/${query.endDate}`;
  return reader.cacheResult(key, ASSESSMENT_TOPICS, () => scanAssessments(reader, query));
}

async function scanAssessments(
  reader: SqlReader,
  query: AssessmentQuery,
): Promise<SubjectAssessment[]> {
  const subjectRecords = await selectRecordsWhere(
    reader,
    "subjectRecord",
    `course_id = ? AND EXISTS (
       SELECT 1 FROM json_each(data, '$.assessments') WHERE value ->> 'date' BETWEEN ? AND ?
     )`,
    [query.courseId, query.startDate, query.endDate],
  );
  const studentIds = uniq(subjectRecords.map((record) => record.studentId));
  const students = await selectRecordsByIds(reader, "student", studentIds);
  const studentsById = new Map(students.map((student) => [student.id, student]));

  const assessments = subjectRecords.flatMap((record) => {
    const student = studentsById.get(record.studentId);
    return record.assessments.flatMap(({ id, date }) =>
      student && date !== null && isDateInRange(date, query) && isEnrolledOn(student, date)
        ? [{ id, date, subjectRecordId: record.id, subject: record.subject, student }]
        : [],
    );
  });
  return sortBy(assessments, ["date", "id"]);
}
