import { Pool } from "pg";
import { databaseEnvironmentSchema, parseEnvironment } from "../config/environment";
import { rotateEpochs } from "../models/maintenance";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const pool = new Pool({ connectionString: DATABASE_URL });
  const accountCount = await rotateEpochs(pool).finally(() => pool.end());
  console.log(`Changed the sync epoch of ${accountCount} account(s)`);
});
