import { expect } from "vitest";
import { publishLessons } from "../../catalogue/publishLessons.ts";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson } from "../../testFixtures/lessons.ts";

const lesson = buildLesson();

test.beforeEach(async ({ database }) => {
  await publishLessons(database, [lesson]);
});

test("returns the published bytes", async ({ fetchPath }) => {
  const response = await fetchPath("/audio/height-chart?v=1");

  expect(Buffer.from(await response.arrayBuffer())).toEqual(lesson.bytes);
});

test.for(["GET", "HEAD"])("%s describes an immutable MP3 file", async (method, { fetchPath }) => {
  const response = await fetchPath("/audio/height-chart?v=1", { method });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    "content-type": "audio/mpeg",
    "content-length": String(lesson.bytes.byteLength),
    "cache-control": "public, max-age=31536000, immutable, no-transform",
  });
});

test("returns an old version after a newer one is published", async ({ database, fetchPath }) => {
  await publishLessons(database, [buildLesson({ audioVersion: 2 })]);
  await fetchPath("/audio/height-chart?v=2");

  const response = await fetchPath("/audio/height-chart?v=1");

  expect(Buffer.from(await response.arrayBuffer())).toEqual(lesson.bytes);
});

test.for(["/audio/unknown?v=1", "/audio/height-chart?v=2", "/audio/height-chart?v=2147483647"])(
  "answers 404 to the unpublished %s",
  async (path, { fetchPath }) => {
    const response = await fetchPath(path);

    expect(response.status).toBe(404);
    expect(await response.json()).toMatchObject({ error: { code: "not_found" } });
  },
);

test.for([
  "",
  "v=",
  "v=0",
  "v=-1",
  "v=01",
  "v=1.0",
  "v=1e0",
  "v=0x1",
  "v=latest",
  "v=1%00",
  "v=1%0A",
  "v=1&v=2",
  "v=2147483648",
  "v=99999999999999999999999999",
])("answers 400 to the query %j", async (query, { fetchPath }) => {
  const response = await fetchPath(`/audio/height-chart?${query}`);

  expect(response.status).toBe(400);
  expect(await response.text()).toMatch(/"code":"invalid_request","message":"v: /);
});

test.for([
  ["a NUL byte", "height%00chart"],
  ["a line feed", "height-chart%0A"],
  ["a slash", "unit%2Fheight-chart"],
  ["an apostrophe", "mike's"],
  ["an incomplete escape", "%E0%A4%A"],
  ["Chinese characters", "黄鹂"],
  ["5,000 characters", "a".repeat(5_000)],
])("answers 400 to an audioKey with %s", async ([, audioKey], { fetchPath }) => {
  const response = await fetchPath(`/audio/${audioKey}?v=1`);

  expect(response.status).toBe(400);
  expect(await response.text()).toMatch(/"code":"invalid_request","message":"audioKey: /);
});

test("answers 500 concurrent requests with the whole file", async ({ fetchPath }) => {
  const bodies = await Promise.all(
    Array.from({ length: 500 }, async () => (await fetchPath("/audio/height-chart?v=1")).text()),
  );

  expect(new Set(bodies)).toEqual(new Set([lesson.bytes.toString()]));
});
