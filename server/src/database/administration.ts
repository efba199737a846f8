import path from "node:path";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runWithDatabase, type Database } from "./connection.ts";

const MIGRATIONS_DIRECTORY = path.resolve(import.meta.dirname, "../../migrations");
const MAINTENANCE_DATABASE_NAME = "postgres";

export function getDatabaseName(databaseUrl: string): string {
  return decodeURI(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** A database cannot be created or dropped through a connection to itself. */
export function runWithMaintenanceDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  return runWithDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE_NAME), operation);
}

/** Returns whether the database was created. */
export function createDatabaseIfMissing(databaseUrl: string): Promise<boolean> {
  const databaseName = getDatabaseName(databaseUrl);
  return runWithMaintenanceDatabase(databaseUrl, async (database) => {
    const { rowCount } = await database.execute(
      sql`select 1 from pg_database where datname = ${databaseName}`,
    );
    if (rowCount === 1) return false;
    await database.execute(sql`create database ${sql.identifier(databaseName)}`);
    return true;
  });
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithDatabase(databaseUrl, (database) =>
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY }),
  );
}
