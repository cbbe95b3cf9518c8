import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { HOUR_SECONDS } from "./config/limits";
import { handleErrors, rejectUnknownRoute } from "./middleware/errorHandler";
import { logRequests } from "./middleware/requestLogger";
import { createApiRouter } from "./routes";
import type { Services } from "./services";

export interface AppOptions {
  logger: Logger;
  allowedOrigins: (string | RegExp)[];
  trustedProxyCount: number;
}

export function createApp(
  services: Services,
  { logger, allowedOrigins, trustedProxyCount }: AppOptions,
): Express {
  const app = express();
  app.set("trust proxy", trustedProxyCount);
  // Responses are never cached, so hashing each body for an ETag would be wasted.
  app.set("etag", false);

  app.use(logRequests(logger));
  app.use(helmet({ crossOriginResourcePolicy: { policy: "cross-origin" } }));
  app.use(cors({ origin: allowedOrigins, exposedHeaders: ["Retry-After"], maxAge: HOUR_SECONDS }));
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  app.use(createApiRouter(services));
  app.use(rejectUnknownRoute);
  app.use(handleErrors((error) => logger.error({ err: error }, "Request failed")));
  return app;
}
