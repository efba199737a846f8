import { randomBytes } from "node:crypto";
import { sql } from "drizzle-orm";
import { loadConfig } from "../src/config.ts";
import {
  createDatabaseIfMissing,
  getDatabaseName,
  migrateDatabase,
  replaceDatabaseName,
  runWithMaintenanceDatabase,
} from "../src/database/administration.ts";

/** An unused database name on the PostgreSQL server of DATABASE_URL. */
export function generateTemporaryDatabaseUrl(): string {
  const databaseName = `oriole_temporary_${randomBytes(8).toString("hex")}`;
  return replaceDatabaseName(loadConfig().databaseUrl, databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = sql.identifier(getDatabaseName(databaseUrl));
  await runWithMaintenanceDatabase(databaseUrl, (database) =>
    database.execute(sql`drop database if exists ${databaseName} with (force)`),
  );
}

/** Runs `operation` on a new, migrated database, and then drops that database. */
export async function runWithTemporaryDatabase(
  operation: (databaseUrl: string) => Promise<void>,
): Promise<void> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  try {
    await migrateDatabase(databaseUrl);
    await operation(databaseUrl);
  } finally {
    await dropDatabase(databaseUrl);
  }
}
