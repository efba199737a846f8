import { expect } from "vitest";
import { publishLessons } from "../../catalogue/publishLessons.ts";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson } from "../../testFixtures/lessons.ts";

const lesson = buildLesson();

test.beforeEach(async ({ database }) => {
  await publishLessons(database, [lesson]);
});

test("lists each lesson with its version and digests", async ({ fetchPath }) => {
  const response = await fetchPath("/lessons");

  expect(await response.json()).toEqual([
    {
      id: "height-chart",
      audioKey: "height-chart",
      audioVersion: 1,
      sha256: lesson.sha256,
      timingHash: "timing-1",
    },
  ]);
});

test("answers 304 while the ETag matches", async ({ fetchPath }) => {
  const etag = (await fetchPath("/lessons")).headers.get("ETag")!;

  const response = await fetchPath("/lessons", { headers: { "If-None-Match": etag } });

  expect(response.status).toBe(304);
});

test("answers 200 to an ETag from before a publication", async ({ database, fetchPath }) => {
  const etag = (await fetchPath("/lessons")).headers.get("ETag")!;
  await publishLessons(database, [buildLesson({ audioVersion: 2 })]);

  const response = await fetchPath("/lessons", { headers: { "If-None-Match": etag } });

  expect(response.status).toBe(200);
});
