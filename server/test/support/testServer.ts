import { afterAll, beforeAll, onTestFinished } from "vitest";
import { createTemporaryDatabase, dropDatabase } from "../../dev/database";
import { DEV_RATE_LIMITS } from "../../dev/rateLimits";
import { DEFAULT_STORAGE_QUOTA_BYTES } from "../../src/config/limits";
import { createLogger } from "../../src/config/logger";
import { applyMigrations } from "../../src/database/migrations";
import { createPool } from "../../src/database/pool";
import { startServer, type ServerOptions } from "../../src/server";

export const APP_ORIGIN = "https://app.example.org";

/** What the contract suite needs from an implementation of the API. */
export interface TestApi {
  url: string;
  getSignInCode: (email: string) => string;
  close: () => Promise<void>;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server, on a database of its own unless `overrides` has a `databaseUrl`. */
export async function startTestServer(overrides: Partial<ServerOptions> = {}) {
  const databaseUrl = overrides.databaseUrl ?? (await createTemporaryDatabase());
  if (!overrides.databaseUrl) await applyMigrations(databaseUrl);

  const codes = new Map<string, string>();
  const logLines: string[] = [];
  const server = await startServer({
    host: "127.0.0.1",
    port: 0,
    databaseUrl,
    authSecret: "a-secret-that-only-the-tests-use",
    allowedOrigins: [APP_ORIGIN],
    trustedProxyCount: 0,
    storageQuotaBytes: DEFAULT_STORAGE_QUOTA_BYTES,
    rateLimits: DEV_RATE_LIMITS,
    mailer: { sendSignInCode: ({ email, code }) => Promise.resolve(void codes.set(email, code)) },
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    ...overrides,
  });
  const pool = createPool(databaseUrl, createLogger("silent"));

  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl,
    pool,
    logLines,
    getSignInCode: (email: string) => codes.get(email) ?? "",
    async close() {
      await server.close();
      await pool.end();
      if (!overrides.databaseUrl) await dropDatabase(databaseUrl);
    },
  };
}

/** Shares one server among the tests of a file. The object is filled in before the first test. */
export function useTestServer(overrides: Partial<ServerOptions> = {}): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close());
  return server;
}

/** Starts another instance on the database of `server`, until the current test ends. */
export async function startSecondInstance(server: TestServer, overrides: Partial<ServerOptions>) {
  const instance = await startTestServer({ databaseUrl: server.databaseUrl, ...overrides });
  onTestFinished(() => instance.close());
  return instance;
}

export async function countRows({ pool }: TestServer, table: string, accountId: string) {
  const { rowCount } = await pool.query(`SELECT FROM ${table} WHERE account_id = $1`, [accountId]);
  return rowCount;
}
