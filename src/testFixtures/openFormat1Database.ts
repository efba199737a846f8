import { readFileSync } from "node:fs";
import path from "node:path";

import { createDatabase } from "@/src/storage/database";
import { migrateDatabase } from "@/src/storage/migrateDatabase";

import { openMemoryConnection } from "./memoryStorage";

/** A database of the first release, with one row in each table, migrated to the current format. */
export async function openFormat1Database() {
  const script = readFileSync(path.join(__dirname, "storageFormat1/database.sql"), "utf8");
  const connection = await openMemoryConnection();
  await connection.execute(script);
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return { database, connection };
}
