import type { SqlReader, SqlValue } from "../interfaces/SqlConnection";

/** Parses the `data` column of each row. Records are validated when they are written. */
export async function selectJsonRows<Item>(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const rows = await reader.query<{ data: string }>(sql, parameters);
  return rows.map((row) => JSON.parse(row.data) as Item);
}

/**
 * `sql` selects one `json_group_array` as `data`. For a large result, because every cell that
 * leaves SQLite costs a call.
 */
export async function selectJsonArray<Item>(
  reader: SqlReader,
  sql: string,
  parameters: SqlValue[],
): Promise<Item[]> {
  const [items = []] = await selectJsonRows<Item[]>(reader, sql, parameters);
  return items;
}
