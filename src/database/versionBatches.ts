import type { SqlReader } from "../interfaces/SqlConnection";
import { ROWS_PER_STATEMENT, VERSION_JSON_SQL } from "./versions";

export interface VersionBatch {
  /** The JSON text of a `RecordVersion` array. */
  versionsJson: string;
  versionCount: number;
  lastRowId: number;
}

/**
 * The next batch in storage order, so that each page of the table is read once. It includes
 * tombstones: they hide deleted occurrences and name deleted pieces in the archive.
 */
export async function selectVersionBatch(
  reader: SqlReader,
  afterRowId: number,
): Promise<VersionBatch | undefined> {
  const [batch] = await reader.query<VersionBatch>(
    `SELECT json_group_array(${VERSION_JSON_SQL}) AS versionsJson,
            count(*) AS versionCount, max(row_id) AS lastRowId
     FROM (SELECT rowid AS row_id, * FROM records WHERE rowid > ? ORDER BY rowid LIMIT ?)
     HAVING versionCount > 0`,
    [afterRowId, ROWS_PER_STATEMENT],
  );
  return batch;
}
