import { randomBytes } from "node:crypto";
import { runCommand } from "../src/commands/runCommand";
import { ConfigurationError, environmentSchema, parseEnvironment } from "../src/config/environment";
import { createLogger } from "../src/config/logger";
import { applyMigrations } from "../src/database/migrations";
import { startServer, waitForShutdownSignal } from "../src/server";
import type { Mailer } from "../src/services";
import { createDatabaseIfMissing, DEFAULT_DATABASE_URL } from "./database";
import { DEV_RATE_LIMITS } from "./rateLimits";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const DEV_DEFAULTS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  // A phone reaches the server over the local network.
  HOST: "0.0.0.0",
  ALLOWED_ORIGINS: "",
  LOG_LEVEL: "warn",
};

const devEnvironmentSchema = environmentSchema.omit({
  SMTP_URL: true,
  MAIL_FROM: true,
  AUTH_SECRET: true,
  TRUSTED_PROXY_COUNT: true,
});

const consoleMailer: Mailer = {
  sendSignInCode({ email, code }) {
    console.log(`Sign-in code for ${email}: ${code}`);
    return Promise.resolve();
  },
};

runCommand(async () => {
  const environment = parseEnvironment(devEnvironmentSchema, { ...DEV_DEFAULTS, ...process.env });
  await createDatabaseIfMissing(environment.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL ` +
        "(see server/.env.example). The app runs offline without the server.",
    );
  });
  await applyMigrations(environment.DATABASE_URL);

  const server = await startServer({
    host: environment.HOST,
    port: environment.PORT,
    databaseUrl: environment.DATABASE_URL,
    authSecret: randomBytes(32).toString("base64"),
    allowedOrigins: [LOOPBACK_ORIGIN, ...environment.ALLOWED_ORIGINS],
    trustedProxyCount: 0,
    storageQuotaBytes: environment.STORAGE_QUOTA_BYTES,
    rateLimits: DEV_RATE_LIMITS,
    mailer: consoleMailer,
    logger: createLogger(environment.LOG_LEVEL),
  });
  console.log(`Ledgerline server listening on http://127.0.0.1:${server.port}`);

  await waitForShutdownSignal();
  await server.close();
});
