import type { RequestHandler } from "express";
import { ApiError } from "../ApiError";
import type { Services } from "../services";

export function getHealth({ models }: Services): RequestHandler {
  return async (_request, response) => {
    await models.checkConnection().catch((error: Error) => {
      throw new ApiError("database_unavailable", "The database is unavailable", { cause: error });
    });
    response.json({ status: "ok" });
  };
}
