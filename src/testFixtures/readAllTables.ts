import * as schema from "@/src/storage/schema";

/** Maps each table's name to its records. */
export function readAllTables(database) {
  return database.read(async (db) => {
    const tables = {};
    for (const [name, table] of Object.entries(schema))
      tables[name] = await db.select().from(table);
    return tables;
  });
}
