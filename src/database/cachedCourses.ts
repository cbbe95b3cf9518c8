import type { SqlReader } from "../interfaces/SqlConnection";
import type { Course } from "../models/course";
import { selectRecords } from "./selectRecords";

/** Cached, because every write and every agenda needs a course. */
export function selectCourses(reader: SqlReader): Promise<Course[]> {
  return reader.cacheResult("courses", ["course"], () => selectRecords(reader, "course"));
}

export async function selectCourse(reader: SqlReader, courseId: string): Promise<Course | null> {
  return (await selectCourses(reader)).find(({ id }) => id === courseId) ?? null;
}
