import initSqlJs from "sql.js/dist/sql-wasm-inline.js";

import { createDatabase } from "@/src/storage/database";
import { migrateDatabase } from "@/src/storage/migrateDatabase";

/** Real SQLite, in memory. `close` keeps the data, as a file would. */
export async function openMemoryConnection(fileBytes?) {
  const sqlJs = await initSqlJs();
  const sqlite = new sqlJs.Database(fileBytes);
  return {
    execute: async (sql, parameters = []) => sqlite.exec(sql, parameters)[0]?.values ?? [],
    close: async () => {},
  };
}

export async function openMemoryDatabase() {
  const database = createDatabase(await openMemoryConnection());
  await migrateDatabase(database);
  return database;
}

export function createMemoryKeyValueStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async (key) => entries.get(key) ?? null,
    multiSet: async (newEntries) => newEntries.forEach(([key, value]) => entries.set(key, value)),
  };
}
