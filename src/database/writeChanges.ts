import { union } from "es-toolkit";

import type { RecordChange } from "../models/recordChange";
import { ArchivedCourseError, InvalidRecordError } from "../models/recordErrors";
import { applyChange, listChangedFields, type RecordVersion } from "../models/recordVersion";
import type { Course } from "../models/course";
import { findGradeOutsideScale } from "../models/gradeScale";
import { rebaseChange } from "../models/sync/rebaseChange";
import type { Conflict } from "../models/sync/replacedEdit";
import { selectCourses } from "./cachedRecords";
import type { Transaction } from "./Notebook";
import { storeConflicts } from "./sync/replacedEdits";
import { type QueueEntry, selectQueueEntries, storeQueueEntries } from "./syncQueue";
import { selectVersions, storeVersions } from "./versions";

/**
 * The one write path. Validates `changes` in order, stamps `updatedAt`, and stores each changed
 * record together with its `sync_queue` row.
 */
export async function writeChanges(
  transaction: Transaction,
  changes: RecordChange[],
): Promise<void> {
  const ids = changes.map((change) => change.id);
  const [versions, queueEntries, courses] = await Promise.all([
    selectVersions(transaction, ids),
    selectQueueEntries(transaction, ids),
    selectCourses(transaction),
  ]);
  const changedVersions = new Map<string, RecordVersion>();
  const changedEntries = new Map<string, QueueEntry>();
  const conflicts: Conflict[] = [];
  const now = Date.now();

  for (const change of changes) {
    const previous = changedVersions.get(change.id) ?? versions.get(change.id);
    const rebased = rebaseChange(change, previous);
    conflicts.push(...rebased.conflicts);
    const next = applyChange(previous, rebased.change, now);
    if (!next || next === previous) continue;
    assertCourseAccepts(courses, next);
    const entry = changedEntries.get(change.id) ?? queueEntries.get(change.id);
    changedVersions.set(change.id, next);
    changedEntries.set(change.id, buildQueueEntry(entry, previous, next));
  }

  await storeVersions(transaction, [...changedVersions.values()]);
  await storeQueueEntries(transaction, [...changedEntries.values()]);
  await storeConflicts(transaction, conflicts);
}

function assertCourseAccepts(courses: Course[], { id, type, data }: RecordVersion): void {
  const courseId = type === "course" ? id : data.courseId;
  const course = courses.find((candidate) => candidate.id === courseId);
  if (!course) return;
  if (course.archived) throw new ArchivedCourseError(type, id, course.id);
  const grade = findGradeOutsideScale(data, course.gradeScale);
  if (grade !== undefined) {
    throw new InvalidRecordError(
      type,
      id,
      `grade=${grade} exceeds gradeScale=${course.gradeScale}`,
    );
  }
}

function buildQueueEntry(
  entry: QueueEntry | undefined,
  previous: RecordVersion | undefined,
  next: RecordVersion,
): QueueEntry {
  if (!previous) return { recordId: next.id, baseVersion: null, changedFields: [] };
  return {
    recordId: next.id,
    baseVersion: entry?.baseVersion ?? previous,
    changedFields: union(entry?.changedFields ?? [], listChangedFields(previous.data, next.data)),
  };
}
