import type { QueryResult, QueryResultRow } from "pg";

/** For a statement that always returns a row. */
export function getFirstRow<Row extends QueryResultRow>({ rows, command }: QueryResult<Row>): Row {
  if (!rows[0]) throw new Error(`Expected a row from ${command}, received none`);
  return rows[0];
}
