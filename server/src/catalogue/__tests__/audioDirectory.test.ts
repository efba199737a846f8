import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect } from "vitest";
import { test } from "../../testFixtures/fixtures.ts";
import { buildLesson, writeAudioDirectory } from "../../testFixtures/lessons.ts";
import { readAudioDirectory } from "../audioDirectory.ts";

const lesson = buildLesson();

test("reads the lessons in manifest order", async ({ directory }) => {
  const lessons = [buildLesson({ id: "weekend" }), buildLesson({ id: "museum" })];
  await writeAudioDirectory(directory, lessons);

  expect(await readAudioDirectory(directory)).toEqual(lessons);
});

test("ignores extra manifest fields", async ({ directory }) => {
  const extendedLesson = { ...lesson, durationMs: 24 };
  await writeAudioDirectory(directory, [extendedLesson]);

  expect(await readAudioDirectory(directory)).toEqual([lesson]);
});

test.for([
  { problem: "no lesson", lessons: [], expectedError: "at lessons" },
  { problem: "a duplicate id", lessons: [lesson, lesson], expectedError: "duplicate id" },
  {
    problem: "a malformed audioKey",
    lessons: [buildLesson({ audioKey: "Height Chart" })],
    expectedError: "at lessons[0].audioKey",
  },
  {
    problem: "audioVersion 0",
    lessons: [buildLesson({ audioVersion: 0 })],
    expectedError: "at lessons[0].audioVersion",
  },
  {
    problem: "a digest mismatch",
    lessons: [{ ...lesson, bytes: Buffer.from("truncated") }],
    expectedError: `but the manifest lists ${lesson.sha256}`,
  },
  {
    problem: "an empty audio file",
    lessons: [buildLesson({ bytes: Buffer.alloc(0) })],
    expectedError: "height-chart.mp3 is empty",
  },
])("rejects a directory with $problem", async ({ lessons, expectedError }, { directory }) => {
  await writeAudioDirectory(directory, lessons);

  await expect(readAudioDirectory(directory)).rejects.toThrow(expectedError);
});

test.for(["manifest.json", "height-chart.mp3"])(
  "names the missing file %s",
  async (fileName, { directory }) => {
    await writeAudioDirectory(directory, [lesson]);
    await rm(path.join(directory, fileName));

    await expect(readAudioDirectory(directory)).rejects.toThrow(fileName);
  },
);

test("names a manifest that is not JSON", async ({ directory }) => {
  await writeFile(path.join(directory, "manifest.json"), "{");

  await expect(readAudioDirectory(directory)).rejects.toThrow("manifest.json");
});
