import { sortBy, without } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { Activity } from "../models/activity";
import type { AgendaItem } from "../models/occurrences";
import type { PieceSummary } from "../models/pieceSummary";
import { deleteRecord, type RecordEdit, saveRecord, updateRecord } from "../models/recordChange";
import { attachTargets } from "./agenda";
import type { Transaction } from "./Notebook";
import { selectRecords, selectRecordsByIds } from "./selectRecords";
import { writeChanges } from "./writeChanges";

export interface CoursePiece {
  courseId: string;
  pieceId: string;
}

export interface PieceActivity extends AgendaItem {
  /** "missed": the activity is completed and everyone was absent. */
  outcome: "planned" | "played" | "missed";
}

/** Returns the pieces in the order of `ids`, deleted ones included. Unknown ids are skipped. */
export async function selectPieceSummaries(
  reader: SqlReader,
  ids: string[],
): Promise<PieceSummary[]> {
  const rows = await reader.query<Omit<PieceSummary, "isDeleted"> & { isDeleted: number }>(
    `SELECT piece.id, piece.data ->> 'title' AS title, piece.data ->> 'composer' AS composer,
       piece.data ->> 'pdfRef' AS pdfRef, piece.is_deleted AS isDeleted
     FROM json_each(?) AS requested CROSS JOIN records AS piece ON piece.id = requested.value
     WHERE piece.type = 'piece' ORDER BY requested.key`,
    [JSON.stringify(ids)],
  );
  return rows.map((row) => ({ ...row, isDeleted: row.isDeleted === 1 }));
}

/** By piece id, the enrolled students who have the piece in progress, alone or in a group. */
export async function selectPieceStudentCounts(
  reader: SqlReader,
  courseId: string,
): Promise<Record<string, number>> {
  const rows = await reader.query<{ pieceId: string; studentCount: number }>(
    `WITH assignments AS MATERIALIZED (
       SELECT piece_id, student_id, group_id FROM live_records
       WHERE type = 'assignment' AND course_id = ? AND status IN ('learning', 'ready')
     ), players AS (
       SELECT piece_id, student_id FROM assignments
       UNION
       SELECT assignments.piece_id, member.value FROM assignments
       CROSS JOIN live_records AS owner ON owner.id = assignments.group_id
       CROSS JOIN json_each(owner.data, '$.studentIds') AS member
     )
     SELECT players.piece_id AS pieceId, count(*) AS studentCount FROM players
     CROSS JOIN enrolled_student_ids AS student ON student.id = players.student_id
     GROUP BY players.piece_id`,
    [courseId],
  );
  return Object.fromEntries(rows.map(({ pieceId, studentCount }) => [pieceId, studentCount]));
}

/** Returns the activities that list the piece and are not cancelled, the latest first. */
export async function selectPieceActivities(
  reader: SqlReader,
  coursePiece: CoursePiece,
): Promise<PieceActivity[]> {
  const activities = (await selectActivitiesWithPiece(reader, coursePiece)).filter(
    ({ status }) => status !== "cancelled",
  );
  const [items, missedRows] = await Promise.all([
    attachTargets(reader, sortBy(activities, ["start"]).reverse()),
    reader.query<{ id: string }>(
      `SELECT activity_id AS id FROM json_each(?) AS requested
       CROSS JOIN visible_records AS record ON record.activity_id = requested.value
       WHERE record.type = 'participation'
       GROUP BY activity_id HAVING sum(attendance <> 'absent') = 0`,
      [JSON.stringify(activities.map(({ id }) => id))],
    ),
  ]);
  const missedIds = new Set(missedRows.map(({ id }) => id));
  return items.map((item) => {
    if (item.activity.status === "planned") return { ...item, outcome: "planned" };
    return { ...item, outcome: missedIds.has(item.activity.id) ? "missed" : "played" };
  });
}

export function savePiece(transaction: Transaction, edit: RecordEdit<"piece">): Promise<void> {
  return writeChanges(transaction, [saveRecord("piece", edit)]);
}

export async function countPieceDependents(reader: SqlReader, coursePiece: CoursePiece) {
  const { assignments, activities } = await selectPieceDependents(reader, coursePiece);
  return { assignmentCount: assignments.length, activityCount: activities.length };
}

/** Removes the piece from the active course, `courseId`. Archived courses keep their references. */
export async function deletePiece(
  transaction: Transaction,
  coursePiece: CoursePiece,
): Promise<void> {
  const { pieceId } = coursePiece;
  const { assignments, activities } = await selectPieceDependents(transaction, coursePiece);
  await writeChanges(transaction, [
    deleteRecord("piece", pieceId),
    ...assignments.map(({ id }) => deleteRecord("assignment", id)),
    ...activities.map(({ id, pieceIds }) =>
      updateRecord("activity", id, { pieceIds: without(pieceIds, pieceId) }),
    ),
  ]);
}

async function selectPieceDependents(reader: SqlReader, { courseId, pieceId }: CoursePiece) {
  const assignments = await selectRecords(reader, "assignment", { pieceId });
  return {
    assignments: assignments.filter((assignment) => assignment.courseId === courseId),
    activities: await selectActivitiesWithPiece(reader, { courseId, pieceId }),
  };
}

export async function selectActivitiesWithPiece(
  reader: SqlReader,
  { courseId, pieceId }: CoursePiece,
): Promise<Activity[]> {
  // The conditions match the partial index literally.
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM records INDEXED BY activity_pieces
     WHERE is_deleted = 0 AND type = 'activity' AND course_id = ?
       AND instr(data ->> 'pieceIds', ?) > 0`,
    [courseId, pieceId],
  );
  const activityIds = rows.map(({ id }) => id);
  return selectRecordsByIds(reader, "activity", activityIds);
}
