import type { Request, RequestHandler, Response } from "express";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import { serializeError } from "../config/logger";

/** Logs the route pattern and neither the URL nor headers, which carry tokens and share codes. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
      }),
    },
  });
}
