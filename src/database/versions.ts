import { chunk } from "es-toolkit";

import type { SqlReader } from "../interfaces/SqlConnection";
import { isEntityType } from "../models/entities";
import type { RecordData } from "../models/recordChange";
import type { RecordVersion } from "../models/recordVersion";
import type { Transaction } from "./Notebook";

/** Rows travel as one JSON parameter a statement; this bounds that parameter's size. */
export const ROWS_PER_STATEMENT = 2_000;

/** The `RecordVersion` of a row of `records`, as an SQL expression. */
export const VERSION_JSON_SQL = `json_object(
  'id', id, 'type', type, 'data', json(data), 'updatedAt', updated_at,
  'isDeleted', json(iif(is_deleted, 'true', 'false'))
)`;

interface VersionRow {
  id: string;
  type: string;
  data: string;
  is_deleted: number;
  updated_at: number;
}

/** Returns the stored versions by id, tombstones included. */
export async function selectVersions(
  reader: SqlReader,
  ids: string[],
): Promise<Map<string, RecordVersion>> {
  if (ids.length === 0) return new Map();
  const rows = await reader.query<VersionRow>(
    `SELECT id, type, data, is_deleted, updated_at FROM records
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, parseVersionRow(row)]));
}

/**
 * Stores versions as given. Only `writeChanges`, sync and a restore call this. It replaces rows
 * instead of updating them, because the system calendar finds changed records by their new rowid.
 */
export async function storeVersions(
  transaction: Transaction,
  versions: RecordVersion[],
): Promise<void> {
  for (const batch of chunk(versions, ROWS_PER_STATEMENT)) {
    await transaction.run(
      `INSERT OR REPLACE INTO records (id, type, is_deleted, updated_at, data)
       SELECT value ->> 'id', value ->> 'type', value ->> 'isDeleted', value ->> 'updatedAt', value -> 'data'
       FROM json_each(?)`,
      [JSON.stringify(batch)],
    );
  }
  for (const { type } of versions) {
    if (isEntityType(type)) transaction.markChanged(type);
  }
}

function parseVersionRow(row: VersionRow): RecordVersion {
  return {
    id: row.id,
    type: row.type,
    data: JSON.parse(row.data) as RecordData,
    isDeleted: row.is_deleted === 1,
    updatedAt: row.updated_at,
  };
}
