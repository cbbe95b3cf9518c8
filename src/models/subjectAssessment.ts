import type { Student } from "./student";

/** A dated assessment in one of a student's other subjects. */
export interface SubjectAssessment {
  id: string;
  date: string;
  subjectRecordId: string;
  subject: string;
  student: Student;
}
