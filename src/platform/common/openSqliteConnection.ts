import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../../interfaces/SqlConnection";

const DATABASE_NAME = "ledgerline.db";

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // A browser has no shared memory for the WAL index, so it gets WAL only under an exclusive lock.
  await database.execAsync("PRAGMA locking_mode = EXCLUSIVE");
  // Preparing and finalizing are two round trips to SQLite's thread. Values are always parameters,
  // so the number of distinct statements is bounded.
  const idleStatementsBySql = new Map<string, SQLiteStatement[]>();

  async function query<Row>(sql: string, parameters: SqlValue[] = []) {
    const idleStatements = idleStatementsBySql.get(sql) ?? [];
    idleStatementsBySql.set(sql, idleStatements);
    // A statement has one cursor, so each concurrent query needs its own.
    const statement = idleStatements.pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>(parameters);
      const rows = await result.getAllAsync();
      idleStatements.push(statement);
      return rows;
    } catch (error) {
      // Finalizing a failed statement rejects too, and in a browser without SQLite's message.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await query(sql, parameters);
    },
    query,
  };
}
