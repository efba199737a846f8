import { openMemoryConnection } from "@/src/testFixtures/memoryStorage";

import { createDatabase } from "../database";
import { migrateDatabase } from "../migrateDatabase";

const CREATE_TABLE = "CREATE TABLE notes (body text)";
const ADD_COLUMN = "ALTER TABLE notes ADD author text";

async function openVersionOne() {
  const connection = await openMemoryConnection();
  const database = createDatabase(connection);
  await migrateDatabase(database, [CREATE_TABLE]);
  await connection.execute("INSERT INTO notes VALUES ('hello')");
  return { connection, database };
}

test("applies only the pending migrations", async () => {
  const { connection, database } = await openVersionOne();

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await connection.execute("SELECT * FROM notes")).toEqual([["hello", null]]);
});

test("leaves the data and the version unchanged when a migration fails", async () => {
  const { connection, database } = await openVersionOne();

  await expect(migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN, "NOT SQL"])).rejects.toThrow();

  expect(await connection.execute("SELECT * FROM notes")).toEqual([["hello"]]);
  expect(await connection.execute("PRAGMA user_version")).toEqual([[1]]);
});

test("refuses a database from a later release", async () => {
  const { database } = await openVersionOne();

  await expect(migrateDatabase(database, [])).rejects.toThrow("user_version 1 is newer");
});
