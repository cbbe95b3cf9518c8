import { Pool, TypeOverrides, types } from "pg";
import type { Logger } from "pino";

const POOL_SIZE = 10;
/** Below the 15 s after which devices abandon a request. */
const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 60_000;

export function createPool(connectionString: string, logger: Logger): Pool {
  // Every bigint here is a counter or epoch milliseconds, and so below 2^53.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseTimestamp);

  const pool = new Pool({
    connectionString,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
    keepAlive: true,
    types: typeParsers,
  });
  // An "error" event without a listener ends the process when PostgreSQL restarts. The pool
  // emits it for idle clients; a checked-out client emits it itself, and its query rejects.
  pool.on("error", (error) => logger.warn({ err: error }, "Idle database connection lost"));
  pool.on("connect", (client) => client.on("error", () => {}));
  return pool;
}

const parseDate = types.getTypeParser(types.builtins.TIMESTAMPTZ) as (text: string) => Date;

/** The API's times are epoch milliseconds. */
function parseTimestamp(text: string): number {
  return parseDate(text).getTime();
}
