import type { SqlReader } from "../interfaces/SqlConnection";
import type { Student } from "../models/student";
import { selectJsonArray } from "./selectJson";

/** The fields by which an import recognizes a student. */
export type StudentIdentity = Pick<Student, "id" | "firstName" | "lastName" | "birthDate">;

export function selectStudentIdentities(
  reader: SqlReader,
  courseId: string,
): Promise<StudentIdentity[]> {
  return selectJsonArray<StudentIdentity>(
    reader,
    `SELECT json_group_array(json_object(
       'id', id, 'firstName', data ->> 'firstName', 'lastName', data ->> 'lastName',
       'birthDate', data ->> 'birthDate'
     )) AS data FROM live_records WHERE type = 'student' AND course_id = ?`,
    [courseId],
  );
}
