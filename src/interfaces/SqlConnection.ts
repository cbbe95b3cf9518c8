export type SqlValue = string | number | null;

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /**
   * Shares the result of `select` until one of `topics` changes. For a select that many
   * queries repeat. `key` names the select and its arguments.
   */
  cacheResult<Result>(
    key: string,
    topics: readonly string[],
    select: () => Promise<Result>,
  ): Promise<Result>;
}

/** One SQLite connection. Queries may overlap; `Notebook` keeps them out of other transactions. */
export interface SqlConnection extends Pick<SqlReader, "query"> {
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs a script of statements without parameters. */
  execute(sql: string): Promise<void>;
}
