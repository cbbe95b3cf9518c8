import { countBy } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import type { EntityType } from "../models/entities";

export type OwnerKind = keyof typeof OWNER_COLUMNS;

export interface DependentRecord {
  id: string;
  type: EntityType;
}

export type RecordCounts = Partial<Record<EntityType, number>>;

const OWNER_COLUMNS = {
  student: "student_id",
  group: "group_id",
  activity: "activity_id",
  piece: "piece_id",
};

export function isOwnerKind(type: string): type is OwnerKind {
  return Object.hasOwn(OWNER_COLUMNS, type);
}

/** Returns the records that refer to the owners, and the participations in their activities. */
export function selectDependentRecords(
  reader: SqlReader,
  ownerKind: OwnerKind,
  ownerIds: string[],
): Promise<DependentRecord[]> {
  return reader.query<DependentRecord>(
    `WITH owned AS MATERIALIZED (
       SELECT record.id, record.type FROM json_each(?) AS owner
       CROSS JOIN live_records AS record ON record.${OWNER_COLUMNS[ownerKind]} = owner.value
     )
     SELECT id, type FROM owned
     UNION
     SELECT record.id, record.type FROM owned
     CROSS JOIN live_records AS record ON record.activity_id = owned.id
     WHERE owned.type = 'activity'`,
    [JSON.stringify(ownerIds)],
  );
}

export function countRecordsByType(records: DependentRecord[]): RecordCounts {
  return countBy(records, (record) => record.type);
}
