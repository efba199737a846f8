import { loadConfig } from "../config.ts";
import { createDatabaseIfMissing, getDatabaseName } from "../database/administration.ts";
import { runCommand } from "./commandLine.ts";

await runCommand(async () => {
  const { databaseUrl } = loadConfig();
  const isCreated = await createDatabaseIfMissing(databaseUrl);
  console.log(`Database "${getDatabaseName(databaseUrl)}" ${isCreated ? "created" : "exists"}.`);
});
