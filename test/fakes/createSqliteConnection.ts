import SqliteDatabase from "better-sqlite3";

import type { SqlConnection } from "../../src/interfaces/SqlConnection";

/** Real SQLite for tests and scripts, in memory unless `filename` is given. */
export function createSqliteConnection(filename = ":memory:"): SqlConnection {
  const database = new SqliteDatabase(filename);
  return {
    execute: (sql) => runAsync(() => void database.exec(sql)),
    run: (sql, parameters = []) => runAsync(() => void database.prepare(sql).run(parameters)),
    query: <Row>(sql: string, parameters: unknown[] = []) =>
      runAsync(() => database.prepare(sql).all(parameters) as Row[]),
  };
}

function runAsync<Result>(operation: () => Result): Promise<Result> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    // The native addon outlives a Jest test file, so its errors can belong to another realm.
    return Promise.reject(new Error((error as Error).message, { cause: error }));
  }
}
