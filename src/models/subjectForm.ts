import type { GradeScale } from "./course";
import { createGradeSchema } from "./fields";
import { createId } from "./ids";
import { type Assessment, assessmentSchema, type SubjectRecord } from "./subjectRecord";

export function buildSubjectRecord(
  fields: Pick<SubjectRecord, "courseId" | "studentId"> & Partial<SubjectRecord>,
): SubjectRecord {
  return {
    id: createId(),
    subject: "",
    teacherContactId: null,
    slots: [],
    assessments: [],
    ...fields,
  };
}

export function buildAssessment(date: string): Assessment {
  return { id: createId(), date, grade: null, absences: 0, comment: "" };
}

/** Limits the grade to `gradeScale`, and reads a blank number of absences as none. */
export function createAssessmentFormSchema(gradeScale: GradeScale) {
  return assessmentSchema.extend({
    grade: createGradeSchema(gradeScale),
    absences: assessmentSchema.shape.absences.nullable().transform((count) => count ?? 0),
  });
}
