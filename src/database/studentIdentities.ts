import type { SqlReader } from "../interfaces/SqlConnection";
import type { Student } from "../models/student";

/** The fields by which an import recognizes a student. */
export type StudentIdentity = Pick<Student, "id" | "firstName" | "lastName" | "birthDate">;

export async function selectStudentIdentities(
  reader: SqlReader,
  courseId: string,
): Promise<StudentIdentity[]> {
  const [row] = await reader.query<{ studentsJson: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'firstName', data ->> 'firstName', 'lastName', data ->> 'lastName',
       'birthDate', data ->> 'birthDate'
     )) AS studentsJson FROM live_records WHERE type = 'student' AND course_id = ?`,
    [courseId],
  );
  return JSON.parse(row?.studentsJson ?? "[]") as StudentIdentity[];
}
