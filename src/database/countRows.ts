import type { SqlReader, SqlValue } from "../interfaces/SqlConnection";

/** `source` is the SQL after FROM; values go in `parameters`. */
export async function countRows(
  reader: SqlReader,
  source: string,
  parameters: SqlValue[] = [],
): Promise<number> {
  const [row] = await reader.query<{ count: number }>(
    `SELECT count(*) AS count FROM ${source}`,
    parameters,
  );
  return row?.count ?? 0;
}
