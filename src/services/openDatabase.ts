import { createDatabase, type Database } from "@/src/storage/database";
import { migrateDatabase } from "@/src/storage/migrateDatabase";

import type { DeviceApis } from "./deviceApis";

/** A database that fails to migrate is closed and left as it is, so that a retry can open it. */
export async function openDatabase(device: DeviceApis): Promise<Database> {
  const connection = await device.openSqlConnection();
  const database = createDatabase(connection);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return database;
}
