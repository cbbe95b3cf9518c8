import { chunk, union } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import {
  buildAssignmentCopy,
  buildCopyOptions,
  buildGroupCopy,
  buildStudentCopy,
  type CopyOptions,
  type CourseChangePlan,
  deriveNextCourseId,
  getLastTaughtDate,
  getNewLevel,
  listLinkedCopyIds,
  suggestNextCourse,
} from "../models/courseChange";
import { getToday } from "../models/dates";
import { createRecord, type RecordChange, updateRecord } from "../models/recordChange";
import { ArchivedCourseError } from "../models/recordErrors";
import { archiveOtherCourses } from "./archiveCourse";
import type { Transaction } from "./Notebook";
import {
  loadRecord,
  selectRecord,
  selectRecords,
  selectRecordsByIds,
  selectRecordsWhere,
} from "./selectRecords";
import { selectShareCodeRevocations } from "./students";
import { writeChanges } from "./writeChanges";

const CHANGES_PER_PROGRESS_REPORT = 1_000;
/** Archiving is the remaining work. */
const COPYING_FRACTION = 0.8;

/** Starts the next course with the copies that `plan` names, and archives the current one. */
export async function changeCourse(
  transaction: Transaction,
  plan: CourseChangePlan,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const source = await loadRecord(transaction, "course", plan.sourceCourseId);
  if (source.archived) throw new ArchivedCourseError("course", source.id, source.id);
  const courseId = await findNextCourseId(transaction, source.id);
  await writeChanges(transaction, [
    createRecord("course", { ...suggestNextCourse(source, getToday()), id: courseId }),
    updateRecord("course", courseId, plan.details),
  ]);

  const slotDates = {
    sourceDate: getLastTaughtDate(source, getToday()),
    validFrom: plan.details.startDate,
  };
  const options = buildCopyOptions(courseId, plan.keepsSlots ? slotDates : null);
  const batches = chunk(
    await selectCopies(transaction, plan, options),
    CHANGES_PER_PROGRESS_REPORT,
  );
  for (const [index, batch] of batches.entries()) {
    await writeChanges(transaction, batch);
    onProgress?.((COPYING_FRACTION * (index + 1)) / batches.length);
  }
  await linkCopies(transaction, plan, options);
  await revokeFormerStudentCodes(transaction, source.id);
  await archiveOtherCourses(transaction, courseId);
  onProgress?.(1);
}

/** Copies a student of an archived course, with slots and repertoire, into the course `courseId`. */
export async function copyArchivedStudent(
  transaction: Transaction,
  { studentId, courseId }: { studentId: string; courseId: string },
): Promise<void> {
  const student = await loadRecord(transaction, "student", studentId);
  const source = await loadRecord(transaction, "course", student.courseId);
  const selection = {
    sourceCourseId: source.id,
    studentIds: [studentId],
    groupIds: [],
    isEveryoneMovedUp: false,
    levels: {},
    keepsRepertoire: true,
  };
  const slotDates = { sourceDate: getLastTaughtDate(source, getToday()), validFrom: getToday() };
  const options = buildCopyOptions(courseId, slotDates);
  await writeChanges(transaction, await selectCopies(transaction, selection, options));
  await linkCopies(transaction, selection, options);
}

type CopySelection = Omit<CourseChangePlan, "details" | "keepsSlots">;

async function selectCopies(
  reader: SqlReader,
  selection: CopySelection,
  options: CopyOptions,
): Promise<RecordChange[]> {
  const { sourceCourseId, studentIds, groupIds, keepsRepertoire } = selection;
  const students = await selectRecordsByIds(reader, "student", studentIds);
  const groups = await selectRecordsByIds(reader, "group", groupIds);
  const ownerIds = keepsRepertoire ? [...students, ...groups].map(({ id }) => id) : [];
  const assignments = await selectRecordsWhere(
    reader,
    "assignment",
    `course_id = ? AND status IN ('learning', 'ready')
     AND coalesce(student_id, group_id) IN (SELECT value FROM json_each(?))
     AND piece_id IN (SELECT id FROM live_records WHERE type = 'piece')`,
    [sourceCourseId, JSON.stringify(ownerIds)],
  );
  return [
    ...students.flatMap((student) =>
      buildStudentCopy(student, getNewLevel(student, selection), options),
    ),
    ...groups.flatMap((group) => buildGroupCopy(group, options)),
    ...assignments.map((assignment) => buildAssignmentCopy(assignment, options)),
  ];
}

/** Adds each copied student to their contacts, and to the copies of their groups. */
async function linkCopies(
  transaction: Transaction,
  { sourceCourseId, studentIds }: CopySelection,
  { courseId, getCopyId }: CopyOptions,
): Promise<void> {
  const copyIds = new Map(studentIds.map((id) => [id, getCopyId(id)]));
  const groupCopies = await selectRecords(transaction, "group", { courseId });
  const groupCopiesById = new Map(groupCopies.map((group) => [group.id, group]));
  const changes: RecordChange[] = [];

  for (const group of await selectRecords(transaction, "group", { courseId: sourceCourseId })) {
    const copy = groupCopiesById.get(getCopyId(group.id));
    if (!copy) continue;
    const memberIds = union(copy.studentIds, listLinkedCopyIds(group, copyIds));
    changes.push(updateRecord("group", copy.id, { studentIds: memberIds }));
  }
  for (const contact of await selectRecords(transaction, "contact")) {
    const linkedIds = union(contact.studentIds, listLinkedCopyIds(contact, copyIds));
    changes.push(updateRecord("contact", contact.id, { studentIds: linkedIds }));
  }
  await writeChanges(transaction, changes);
}

/**
 * Revokes the codes of those who were absent from the whole course `endingCourseId`. A student who
 * is left out now keeps theirs, because another device or the Archive may still copy them.
 */
async function revokeFormerStudentCodes(transaction: Transaction, endingCourseId: string) {
  const formerStudents = await transaction.query<{ personId: string }>(
    `SELECT data ->> 'personId' AS personId FROM live_records WHERE type = 'student'
     EXCEPT SELECT data ->> 'personId' FROM live_records WHERE type = 'student' AND course_id = ?`,
    [endingCourseId],
  );
  await writeChanges(transaction, await selectShareCodeRevocations(transaction, formerStudents));
}

/** The derived course is already archived if the teacher chose to continue its predecessor. */
async function findNextCourseId(reader: SqlReader, courseId: string): Promise<string> {
  const nextId = deriveNextCourseId(courseId);
  const nextCourse = await selectRecord(reader, "course", nextId);
  return nextCourse?.archived ? findNextCourseId(reader, nextId) : nextId;
}
