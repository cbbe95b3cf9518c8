import type { SqlReader, SqlValue } from "../interfaces/SqlConnection";
import type { Entity, EntityType } from "../models/entities";
import { RecordNotFoundError } from "../models/recordErrors";
import { selectJsonRows } from "./selectJson";

const FILTER_COLUMNS = {
  courseId: "course_id",
  studentId: "student_id",
  groupId: "group_id",
  activityId: "activity_id",
  pieceId: "piece_id",
};

export type RecordFilter = Partial<Record<keyof typeof FILTER_COLUMNS, string>>;

/** `clause` is SQL over the columns of `live_records`; values go in `parameters`. */
export function selectRecordsWhere<Type extends EntityType>(
  reader: SqlReader,
  type: Type,
  clause: string,
  parameters: SqlValue[] = [],
): Promise<Entity<Type>[]> {
  return selectJsonRows<Entity<Type>>(
    reader,
    `SELECT data FROM live_records WHERE type = ? AND ${clause}`,
    [type, ...parameters],
  );
}

/** Returns the records of `type` that match every id in `filter`, in no particular order. */
export function selectRecords<Type extends EntityType>(
  reader: SqlReader,
  type: Type,
  filter: RecordFilter = {},
): Promise<Entity<Type>[]> {
  const fields = Object.keys(filter) as (keyof RecordFilter)[];
  const clause = fields.map((field) => `${FILTER_COLUMNS[field]} = ?`).join(" AND ") || "TRUE";
  return selectRecordsWhere(
    reader,
    type,
    clause,
    fields.map((field) => filter[field] ?? null),
  );
}

/** Returns the records in the order of `ids`, skipping missing and deleted ones. */
export async function selectRecordsByIds<Type extends EntityType>(
  reader: SqlReader,
  type: Type,
  ids: string[],
): Promise<Entity<Type>[]> {
  if (ids.length === 0) return [];
  // CROSS JOIN fixes the join order, so each id is one primary key lookup.
  return selectJsonRows<Entity<Type>>(
    reader,
    `SELECT record.data FROM json_each(?) AS requested
     CROSS JOIN live_records AS record ON record.id = requested.value
     WHERE record.type = ? ORDER BY requested.key`,
    [JSON.stringify(ids), type],
  );
}

export async function selectRecord<Type extends EntityType>(
  reader: SqlReader,
  type: Type,
  id: string,
): Promise<Entity<Type> | null> {
  const [record] = await selectRecordsByIds(reader, type, [id]);
  return record ?? null;
}

/** Rejects with `RecordNotFoundError` if the record is missing or deleted. */
export async function loadRecord<Type extends EntityType>(
  reader: SqlReader,
  type: Type,
  id: string,
): Promise<Entity<Type>> {
  const record = await selectRecord(reader, type, id);
  if (!record) throw new RecordNotFoundError(type, id);
  return record;
}
