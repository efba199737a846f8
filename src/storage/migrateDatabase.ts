import { sql } from "drizzle-orm";

import type { Database } from "./database";
import migrationBundle from "./migrations/migrations";

const STATEMENT_SEPARATOR = "--> statement-breakpoint";

/**
 * Applies the pending migrations in one transaction, so a failure leaves the stored data as it was.
 * SQLite's `user_version` holds the number of migrations applied.
 */
export async function migrateDatabase(
  database: Database,
  migrations: string[] = Object.values(migrationBundle.migrations),
): Promise<void> {
  const [storedVersion] = await database.read((db) => db.get<[number]>(sql`PRAGMA user_version`));
  if (storedVersion === migrations.length) return;
  if (storedVersion > migrations.length) {
    throw new RangeError(
      `user_version ${storedVersion} is newer than this release's version ${migrations.length}`,
    );
  }

  const statements = migrations
    .slice(storedVersion)
    .flatMap((migration) => migration.split(STATEMENT_SEPARATOR));
  await database.write([], async (db) => {
    for (const statement of statements) await db.run(sql.raw(statement));
    await db.run(sql.raw(`PRAGMA user_version = ${migrations.length}`));
  });
}
