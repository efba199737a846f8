import { loadConfig } from "../config.ts";
import { migrateDatabase } from "../database/administration.ts";
import { runCommand } from "./commandLine.ts";

await runCommand(async () => {
  await migrateDatabase(loadConfig().databaseUrl);
  console.log("Database schema is up to date.");
});
