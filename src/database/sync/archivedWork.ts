import { union } from "es-toolkit";
import { z } from "zod";

import type { SqlReader } from "../../interfaces/SqlConnection";
import type { Course } from "../../models/course";
import type { RecordVersion } from "../../models/recordVersion";
import { deleteDeviceValue, selectDeviceValue, storeDeviceValue } from "../deviceValues";
import type { Transaction } from "../Notebook";
import { selectRecords, selectRecordsByIds, selectRecordsWhere } from "../selectRecords";

const COURSE_IDS_KEY = "coursesWithArchivedWork";

async function selectNoticeCourseIds(reader: SqlReader): Promise<string[]> {
  return (await selectDeviceValue(reader, COURSE_IDS_KEY, z.array(z.string()))) ?? [];
}

/** The courses that one device archived while another still worked in them. */
export async function selectCoursesWithArchivedWork(reader: SqlReader): Promise<Course[]> {
  return selectRecordsByIds(reader, "course", await selectNoticeCourseIds(reader));
}

export async function dismissArchivedWorkNotice(transaction: Transaction): Promise<void> {
  await deleteDeviceValue(transaction, COURSE_IDS_KEY);
  transaction.markChanged("syncNotices");
}

/** Call this before `pulledVersions` are stored. */
export async function recordArchivedWork(
  transaction: Transaction,
  pulledVersions: RecordVersion[],
): Promise<void> {
  const remotelyArchivedIds = pulledVersions
    .filter(({ type, data }) => type === "course" && data.archived === true)
    .map(({ id }) => id);
  const courseIds = [
    ...(await findCoursesWithQueuedWork(transaction, remotelyArchivedIds)),
    ...(await findCoursesArchivedLocally(transaction)).filter(
      (id) =>
        !remotelyArchivedIds.includes(id) &&
        pulledVersions.some(({ data }) => data.courseId === id),
    ),
  ];
  if (courseIds.length === 0) return;
  const knownIds = await selectNoticeCourseIds(transaction);
  await storeDeviceValue(transaction, COURSE_IDS_KEY, union(knownIds, courseIds));
  transaction.markChanged("syncNotices");
}

async function findCoursesWithQueuedWork(reader: SqlReader, courseIds: string[]) {
  if (courseIds.length === 0) return [];
  const rows = await reader.query<{ id: string }>(
    "SELECT DISTINCT course_id AS id FROM sync_queue CROSS JOIN records ON id = record_id",
  );
  const openCourses = (await selectRecords(reader, "course")).filter(({ archived }) => !archived);
  return openCourses
    .map(({ id }) => id)
    .filter((id) => courseIds.includes(id) && rows.some((row) => row.id === id));
}

/** Archived on this device, which the server does not know yet. */
async function findCoursesArchivedLocally(reader: SqlReader) {
  const courses = await selectRecordsWhere(
    reader,
    "course",
    `data ->> 'archived' AND EXISTS (
       SELECT 1 FROM sync_queue WHERE record_id = id AND NOT base_version ->> '$.data.archived'
     )`,
  );
  return courses.map(({ id }) => id);
}
