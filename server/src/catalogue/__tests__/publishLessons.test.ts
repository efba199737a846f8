import { expect } from "vitest";
import { runWithDatabase } from "../../database/connection.ts";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson } from "../../testFixtures/lessons.ts";
import { publishLessons } from "../publishLessons.ts";
import { findAudioBytes, listLessons } from "../queries.ts";

const museum = buildLesson({ id: "museum" });
const weekend = buildLesson({ id: "weekend" });
const changedMuseum = buildLesson({ id: "museum", bytes: Buffer.from("changed") });

test("lists lessons in the order of the latest publication", async ({ database }) => {
  await publishLessons(database, [museum, weekend]);

  await publishLessons(database, [weekend, museum]);

  expect(await listLessons(database)).toMatchObject([{ id: "weekend" }, { id: "museum" }]);
});

test("stores only the audio files that are new", async ({ database }) => {
  await publishLessons(database, [museum]);

  expect(await publishLessons(database, [museum, weekend])).toEqual({ newFileCount: 1 });
});

test("leaves the catalogue unchanged when repeated", async ({ database }) => {
  await publishLessons(database, [museum, weekend]);
  const expectedLessons = await listLessons(database);

  await publishLessons(database, [museum, weekend]);

  expect(await listLessons(database)).toEqual(expectedLessons);
});

test("removes an omitted lesson from the catalogue", async ({ database }) => {
  await publishLessons(database, [museum, weekend]);

  await publishLessons(database, [weekend]);

  expect(await listLessons(database)).toMatchObject([{ id: "weekend" }]);
});

test("retains the audio of an omitted lesson", async ({ database }) => {
  await publishLessons(database, [museum, weekend]);

  await publishLessons(database, [weekend]);

  expect(await findAudioBytes(database, museum)).toEqual(museum.bytes);
});

test("updates timingHash without a new audioVersion", async ({ database }) => {
  await publishLessons(database, [museum]);

  await publishLessons(database, [{ ...museum, timingHash: "timing-2" }]);

  expect(await listLessons(database)).toMatchObject([{ audioVersion: 1, timingHash: "timing-2" }]);
});

test("rolls the catalogue back to an earlier audioVersion", async ({ database }) => {
  await publishLessons(database, [museum]);
  await publishLessons(database, [buildLesson({ id: "museum", audioVersion: 2 })]);

  await publishLessons(database, [museum]);

  expect(await listLessons(database)).toMatchObject([{ audioVersion: 1, sha256: museum.sha256 }]);
});

test("refuses different bytes for a published version", async ({ database }) => {
  await publishLessons(database, [museum]);

  await expect(publishLessons(database, [changedMuseum])).rejects.toThrow(
    'audioKey "museum" audioVersion 1 is already published',
  );
});

test("stores nothing from a refused publication", async ({ database }) => {
  await publishLessons(database, [museum]);

  await expect(publishLessons(database, [weekend, changedMuseum])).rejects.toThrow();

  expect(await listLessons(database)).toMatchObject([{ id: "museum", sha256: museum.sha256 }]);
  expect(await findAudioBytes(database, weekend)).toBeUndefined();
});

test("serialises concurrent publications", async ({ database, databaseUrl }) => {
  const results = await runWithDatabase(databaseUrl, (otherDatabase) =>
    Promise.all([publishLessons(database, [museum]), publishLessons(otherDatabase, [museum])]),
  );

  expect(results.map(({ newFileCount }) => newFileCount).sort()).toEqual([0, 1]);
});
