import { runCommand } from "./commands/runCommand";
import { environmentSchema, parseEnvironment } from "./config/environment";
import { DEFAULT_RATE_LIMITS } from "./config/limits";
import { createLogger } from "./config/logger";
import { createSmtpMailer } from "./mail/smtpMailer";
import { startServer, waitForShutdownSignal } from "./server";

runCommand(async () => {
  const environment = parseEnvironment(environmentSchema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer({
    host: environment.HOST,
    port: environment.PORT,
    databaseUrl: environment.DATABASE_URL,
    authSecret: environment.AUTH_SECRET,
    allowedOrigins: environment.ALLOWED_ORIGINS,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    storageQuotaBytes: environment.STORAGE_QUOTA_BYTES,
    rateLimits: DEFAULT_RATE_LIMITS,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    logger,
  });
  logger.info({ host: environment.HOST, port: server.port }, "Listening");

  await shutdownSignal;
  logger.info("Shutting down");
  await server.close();
});
