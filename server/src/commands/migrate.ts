import { databaseEnvironmentSchema, parseEnvironment } from "../config/environment";
import { applyMigrations } from "../database/migrations";
import { runCommand } from "./runCommand";

runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const names = await applyMigrations(DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(", ")}` : "The database is up to date");
});
