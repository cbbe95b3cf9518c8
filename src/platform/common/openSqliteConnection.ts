import { openDatabaseAsync } from "expo-sqlite";

import type { SqlConnection, SqlValue } from "../../interfaces/SqlConnection";

const DATABASE_NAME = "ledgerline.db";

export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  async function query<Row>(sql: string, parameters: SqlValue[] = []) {
    const statement = await database.prepareAsync(sql);
    try {
      const result = await statement.executeAsync<Row>(parameters);
      return await result.getAllAsync();
    } finally {
      // Finalizing a failed statement rejects too, and in a browser without SQLite's message.
      await statement.finalizeAsync().catch(() => undefined);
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
