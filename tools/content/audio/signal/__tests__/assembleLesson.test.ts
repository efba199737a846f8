import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { BYTES_PER_MS, FRAME_DURATION_MS } from "@/src/domain/audioFormat";

import {
  concatenateSamples,
  createSilence,
  createTemporaryDirectory,
  createTone,
} from "../../testFixtures/speech";
import { assembleLesson, TRAILING_SILENCE_MS } from "../assembleLesson";
import { decodeFile, encodeLesson } from "../ffmpeg";
import { measureLoudness, SAMPLES_PER_MS } from "../samples";
import { trimSilence } from "../speechSegment";

function createSegment(durationMs, amplitude) {
  const samples = concatenateSamples([
    createSilence(300),
    createTone(durationMs, 440, amplitude),
    createSilence(300),
  ]);
  const range = { startMs: 0, endMs: durationMs + 600 };
  return trimSilence(samples, range, [range]);
}

const lesson = assembleLesson([createSegment(510, 0.8), createSegment(730, 0.02)]);

async function encodeToBytes() {
  const outputPath = path.join(createTemporaryDirectory(), "lesson.mp3");
  await encodeLesson({ samples: lesson.samples, outputPath });
  return readFileSync(outputPath);
}

async function decodeSlice(bytes, { startMs, endMs }) {
  const slicePath = path.join(createTemporaryDirectory(), "slice.mp3");
  writeFileSync(slicePath, bytes.subarray(startMs * BYTES_PER_MS, endMs * BYTES_PER_MS));
  return decodeFile(slicePath);
}

test("sentence ranges are contiguous and cover the file", () => {
  const [first, second] = lesson.sentences;

  expect([first.startMs, second.startMs, second.endMs]).toEqual([
    0,
    first.endMs,
    lesson.durationMs,
  ]);
});

test("sentence ranges end on frame boundaries", () => {
  expect(lesson.sentences.map(({ endMs }) => endMs % FRAME_DURATION_MS)).toEqual([0, 0]);
});

test("each sentence ends in the trailing silence", () => {
  const silences = lesson.sentences.map(({ endMs, speechEndMs }) => endMs - speechEndMs);

  expect(Math.min(...silences)).toBeGreaterThanOrEqual(TRAILING_SILENCE_MS);
});

test("word ranges stay inside the speech", () => {
  const { speechStartMs, speechEndMs, words } = lesson.sentences[1];

  expect(words).toEqual([{ startMs: speechStartMs, endMs: speechEndMs }]);
});

test("the encoded file has a fixed number of bytes for each millisecond", async () => {
  expect(await encodeToBytes()).toHaveLength(lesson.durationMs * BYTES_PER_MS);
});

test("in a byte slice the sound starts at speechStartMs", async () => {
  const sentence = lesson.sentences[1];

  const samples = await decodeSlice(await encodeToBytes(), sentence);

  const onsetMs = samples.findIndex((sample) => Math.abs(sample) > 0.05) / SAMPLES_PER_MS;
  expect(Math.abs(sentence.startMs + onsetMs - sentence.speechStartMs)).toBeLessThan(2);
});

test("a loud and a quiet sentence end up equally loud", async () => {
  const bytes = await encodeToBytes();

  const [loud, quiet] = await Promise.all(
    lesson.sentences.map((range) => decodeSlice(bytes, range)),
  );

  expect(measureLoudness(loud)).toBeCloseTo(measureLoudness(quiet), 0);
});
