import { expect, onTestFinished } from "vitest";
import { dropDatabase, generateTemporaryDatabaseUrl } from "../../../tools/temporaryDatabase.ts";
import { publishLessons } from "../../catalogue/publishLessons.ts";
import { listLessons } from "../../catalogue/queries.ts";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson } from "../../testFixtures/lessons.ts";
import { createDatabaseIfMissing, migrateDatabase } from "../administration.ts";

test("does not create a database that exists", async ({ databaseUrl }) => {
  expect(await createDatabaseIfMissing(databaseUrl)).toBe(false);
});

test("creates a database whose name needs quoting", async () => {
  const databaseUrl = `${generateTemporaryDatabaseUrl()}-"Book 6"`;
  onTestFinished(() => dropDatabase(databaseUrl));

  expect(await createDatabaseIfMissing(databaseUrl)).toBe(true);
  await expect(migrateDatabase(databaseUrl)).resolves.toBeUndefined();
});

test("retains published data when migrated again", async ({ database, databaseUrl }) => {
  await publishLessons(database, [buildLesson()]);

  await migrateDatabase(databaseUrl);

  expect(await listLessons(database)).toHaveLength(1);
});
