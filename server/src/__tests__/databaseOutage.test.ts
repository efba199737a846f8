import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { publishLessons } from "../catalogue/publishLessons.ts";
import { test } from "../testFixtures/fixtures.ts";
import { buildLesson } from "../testFixtures/lessons.ts";

const AUDIO_PATH = "/audio/height-chart?v=1";
const PATHS = ["/lessons", AUDIO_PATH, "/health"];

test.beforeEach(async ({ database }) => {
  await publishLessons(database, [buildLesson()]);
});

test.for(PATHS)("%s answers 503 during an outage", async (path, { databaseProxy, fetchPath }) => {
  databaseProxy.beginOutage();

  const response = await fetchPath(path);

  expect(response.status).toBe(503);
  expect(await response.json()).toEqual({
    error: { code: "database_unavailable", message: "The database is unavailable" },
  });
});

test.for(PATHS)("%s recovers after an outage", async (path, { databaseProxy, fetchPath }) => {
  databaseProxy.beginOutage();
  await fetchPath(path);
  databaseProxy.endOutage();

  expect((await fetchPath(path)).status).toBe(200);
});

test("serves cached audio during an outage", async ({ databaseProxy, fetchPath }) => {
  await fetchPath(AUDIO_PATH);
  databaseProxy.beginOutage();

  expect((await fetchPath(AUDIO_PATH)).status).toBe(200);
});

test("reconnects after PostgreSQL terminates an idle connection", async ({
  database,
  fetchPath,
}) => {
  await fetchPath("/health");

  await database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()
  `);

  await expect.poll(async () => (await fetchPath("/health")).status).toBe(200);
});

test("answers every request when an outage begins and ends under load", async ({
  databaseProxy,
  fetchPath,
}) => {
  const statuses: number[] = [];
  async function runClient() {
    for (let requestIndex = 0; requestIndex < 12; requestIndex += 1) {
      const response = await fetchPath("/lessons");
      await response.arrayBuffer();
      statuses.push(response.status);
      if (statuses.length === 200) databaseProxy.beginOutage();
      if (statuses.length === 400) databaseProxy.endOutage();
    }
  }

  await Promise.all(Array.from({ length: 50 }, runClient));

  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  expect(statuses.at(-1)).toBe(200);
});
