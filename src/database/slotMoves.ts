import type { SqlReader } from "../interfaces/SqlConnection";
import { toDateTimeString } from "../models/dates";
import { type RecordChange, updateRecord } from "../models/recordChange";
import { planActivityMove, type SlotMove } from "../models/slotChanges";
import { selectRecord, selectRecordsWhere } from "./selectRecords";

export interface SlotMoveQuery {
  courseId: string;
  slotMoves: SlotMove[];
}

/** Returns one change for each planned future activity that can follow its slot. */
export async function selectActivityMoves(
  reader: SqlReader,
  { courseId, slotMoves }: SlotMoveQuery,
): Promise<RecordChange[]> {
  const course = slotMoves.length > 0 && (await selectRecord(reader, "course", courseId));
  if (!course) return [];
  const now = toDateTimeString(new Date());
  const activities = await selectRecordsWhere(
    reader,
    "activity",
    "course_id = ? AND start >= ? AND data ->> 'slotId' IN (SELECT value FROM json_each(?))",
    [courseId, now, JSON.stringify(slotMoves.map(({ previous }) => previous.id))],
  );
  return activities
    .flatMap((activity) =>
      slotMoves.flatMap((slotMove) => planActivityMove(activity, slotMove, { course, now }) ?? []),
    )
    .map(({ id, ...fields }) => updateRecord("activity", id, fields));
}
