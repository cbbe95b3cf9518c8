import path from "node:path";
import { runner } from "node-pg-migrate";

/** Returns the names of the migrations that were applied. */
export async function applyMigrations(databaseUrl: string): Promise<string[]> {
  const migrations = await runner({
    databaseUrl,
    dir: path.join(__dirname, "../../migrations"),
    direction: "up",
    migrationsTable: "migrations",
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
