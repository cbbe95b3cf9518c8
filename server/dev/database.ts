import { randomBytes } from "node:crypto";
import { config as loadEnvFile } from "dotenv";
import { Client, escapeIdentifier } from "pg";

export const DEFAULT_DATABASE_URL = "postgres://postgres:postgres@localhost:5432/ledgerline_dev";

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Connects to the `postgres` database of the same server and passes the name in `databaseUrl`. */
async function administerDatabase(
  databaseUrl: string,
  operation: (client: Client, name: string) => Promise<unknown>,
): Promise<void> {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await operation(client, name).finally(() => client.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query("SELECT FROM pg_database WHERE datname = $1", [name]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(name)}`);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`),
  );
}

/** Creates an empty database with a random name on the server of DATABASE_URL; returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  loadEnvFile({ quiet: true });
  const name = `ledgerline_tmp_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  await createDatabaseIfMissing(databaseUrl).catch((cause: unknown) => {
    throw new Error("Cannot create a database. Start PostgreSQL, or set DATABASE_URL.", { cause });
  });
  return databaseUrl;
}
