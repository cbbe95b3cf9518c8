import type { Activity } from "./activity";
import { type Assignment, buildAssignment } from "./assignment";
import { getDatePart } from "./dates";
import type { PieceSummary } from "./pieceSummary";

/** A piece in the repertoire of one student or group. */
export interface RepertoireEntry {
  assignment: Assignment;
  piece: PieceSummary;
  /** Set when a student has the piece through this group. */
  groupName: string | null;
}

export function isInProgress({ status }: Assignment): boolean {
  return status === "learning" || status === "ready";
}

export function listOwnCurrentEntries(entries: RepertoireEntry[]): RepertoireEntry[] {
  return entries.filter((entry) => entry.groupName === null && isInProgress(entry.assignment));
}

/** The pieces in progress. A student's groups count only while the student has none of their own. */
export function listCurrentEntries(entries: RepertoireEntry[]): RepertoireEntry[] {
  const ownEntries = listOwnCurrentEntries(entries);
  if (ownEntries.length > 0) return ownEntries;
  return entries.filter(({ assignment }) => isInProgress(assignment));
}

/** Counts each piece once, leaving out the dropped ones. */
export function countRepertoirePieces(entries: RepertoireEntry[]): number {
  const keptEntries = entries.filter(({ assignment }) => assignment.status !== "dropped");
  return new Set(keptEntries.map(({ piece }) => piece.id)).size;
}

export function isPerformance({ type }: Activity): boolean {
  return type === "recital" || type === "concert";
}

export function hasPerformedPieces(activity: Activity): boolean {
  return isPerformance(activity) && activity.pieceIds.length > 0;
}

/**
 * Returns the assignments of `pieceIds` that are not yet performed. `performerAssignments` are those
 * of the activity's target and of the students who attended. A piece that none of them has gets a
 * new assignment for the target.
 */
export function listUnperformedAssignments(
  { courseId, studentId, groupId, start }: Activity,
  pieceIds: string[],
  performerAssignments: Assignment[],
): Assignment[] {
  const startedAt = getDatePart(start);
  return pieceIds.flatMap((pieceId) => {
    const assignments = performerAssignments.filter((record) => record.pieceId === pieceId);
    return assignments.length > 0
      ? assignments.filter(({ status }) => status !== "performed")
      : buildAssignment({ courseId, pieceId, studentId, groupId, startedAt, status: "learning" });
  });
}
