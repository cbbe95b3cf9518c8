import { config as loadEnvFile } from "dotenv";
import { ConfigurationError } from "../config/environment";
import { isDatabaseUnavailable } from "../database/errors";

function describeFailure(error: unknown): unknown {
  if (error instanceof ConfigurationError) return error.message;
  if (isDatabaseUnavailable(error)) {
    return "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL (see server/.env.example).";
  }
  return error;
}

/** Loads `.env` without overriding the environment, runs `command`, and exits with 1 if it fails. */
export function runCommand(command: () => Promise<void>): void {
  loadEnvFile({ quiet: true });
  command().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exitCode = 1;
  });
}
