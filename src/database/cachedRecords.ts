import type { SqlReader } from "../interfaces/SqlConnection";
import type { Course } from "../models/course";
import type { Entity } from "../models/entities";
import { selectRecords } from "./selectRecords";

// Most queries and every write need these records. The results are shared: do not mutate them.

export function selectCourses(reader: SqlReader): Promise<Course[]> {
  return reader.cacheResult("courses", ["course"], () => selectRecords(reader, "course"));
}

export async function selectCourse(reader: SqlReader, courseId: string): Promise<Course | null> {
  return (await selectCourses(reader)).find(({ id }) => id === courseId) ?? null;
}

/** Returns a course's students or groups, in no particular order. */
export function selectRosterRecords<Type extends "student" | "group">(
  reader: SqlReader,
  type: Type,
  courseId: string,
): Promise<Entity<Type>[]> {
  return reader.cacheResult(`${type}/${courseId}`, [type], () =>
    selectRecords(reader, type, { courseId }),
  );
}
