export type SqlValue = string | number | null;

export interface SqlReader {
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. Queries may overlap; `Notebook` keeps them out of other transactions. */
export interface SqlConnection extends SqlReader {
  /** Runs one statement that returns no rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs a script of statements without parameters. */
  execute(sql: string): Promise<void>;
}
