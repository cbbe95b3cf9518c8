import { Mutex } from "async-mutex";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../../interfaces/SqlConnection";

const DATABASE_NAME = "ledgerline.db";

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Preparing and finalizing are two round trips to SQLite's thread. Values are always parameters,
  // so the number of distinct statements is bounded.
  const statementsBySql = new Map<string, SQLiteStatement>();
  // A statement has one cursor, which concurrent queries would share.
  const mutex = new Mutex();

  async function executeStatement<Row>(sql: string, parameters: SqlValue[]) {
    const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
    statementsBySql.set(sql, statement);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } catch (error) {
      statementsBySql.delete(sql);
      // Finalizing a failed statement rejects too, and in a browser without SQLite's message.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  function query<Row>(sql: string, parameters: SqlValue[] = []) {
    return mutex.runExclusive(() => executeStatement<Row>(sql, parameters));
  }

  return {
    execute: (sql) => database.execAsync(sql),
    async run(sql, parameters) {
      await query(sql, parameters);
    },
    query,
  };
}
