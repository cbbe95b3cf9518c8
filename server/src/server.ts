import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";
import { createApp, type AppOptions } from "./app";
import { MAX_REQUEST_SECONDS, type RateLimits } from "./config/limits";
import { createPool } from "./database/pool";
import { createPostgresModels } from "./models";
import { deleteExpiredRows } from "./models/maintenance";
import { createPostgresRateLimiter } from "./models/rateLimiter";
import type { Mailer } from "./services";

const MAINTENANCE_INTERVAL_MS = 15 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const SHUTDOWN_POLL_INTERVAL_MS = 100;

export interface ServerOptions extends AppOptions {
  host: string;
  port: number;
  databaseUrl: string;
  authSecret: string;
  mailer: Mailer;
  rateLimits: RateLimits;
  storageQuotaBytes: number;
}

export interface RunningServer {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have ended. */
  close: () => Promise<void>;
}

async function drainConnections(server: Server): Promise<void> {
  server.close();
  // close() leaves a keep-alive connection open if its request ends later.
  const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server, "close");
  clearInterval(idleTimer);
  clearTimeout(timeout);
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { logger, authSecret, mailer, storageQuotaBytes } = options;
  const pool = createPool(options.databaseUrl, logger);
  const database = { pool, storageQuotaBytes };
  const models = createPostgresModels(database);
  const rateLimiter = createPostgresRateLimiter(pool, options.rateLimits, authSecret);
  const app = createApp({ models, mailer, rateLimiter, authSecret }, options);

  // Node's default requestTimeout of 5 minutes would cut off a large upload on a slow link.
  const server = createServer({ requestTimeout: MAX_REQUEST_SECONDS * 1000 }, app);
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(options.port, options.host), "listening");

  const maintenanceTimer = setInterval(() => {
    deleteExpiredRows(database).catch((error: unknown) => {
      logger.error({ err: error }, "Deleting expired rows failed");
    });
  }, MAINTENANCE_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      clearInterval(maintenanceTimer);
      await drainConnections(server);
      await pool.end();
    },
  };
}

export async function waitForShutdownSignal(): Promise<void> {
  await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
}
