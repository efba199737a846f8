import { writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { decodeFile } from "../signal/ffmpeg";
import { SAMPLES_PER_MS } from "../signal/samples";
import {
  addRecording,
  buildAndInstall,
  createClipInput,
  createInput,
  TEXTS,
} from "../testFixtures/builds";
import { createRecording, createSilence, writeRecording } from "../testFixtures/speech";

describe("recordings", () => {
  test.each([
    ["hello.mp3", ["-ar", "44100", "-ac", "2"]],
    ["hello.m4a", ["-ar", "48000"]],
    ["Hello.WAV", ["-ar", "8000"]],
    ["hello.flac", ["-ar", "96000", "-ac", "2"]],
  ])("%s %j replaces the synthetic voice", async (name, outputOptions) => {
    const input = createInput();
    await buildAndInstall(input);
    await addRecording(input, name, TEXTS, outputOptions);

    expect((await buildAndInstall(input)).audio.lessons).toMatchObject([
      { isRecorded: true, audioVersion: 2 },
    ]);
  });

  test("speech before the first sentence gives a warning", async () => {
    const input = createInput();
    await addRecording(input, "hello.wav", ["Unit one.", ...TEXTS]);

    expect((await buildAndInstall(input)).warnings).toEqual([
      { file: "recordings/hello.wav", row: null, message: expect.stringContaining("was ignored") },
    ]);
  });

  test("a retake names the recording and the row of its sentence", async () => {
    const input = createInput();
    await addRecording(input, "hello.wav", [...TEXTS, TEXTS[1]]);

    expect((await buildAndInstall(input)).problems).toEqual([
      { file: "sentences.csv", row: 3, message: expect.stringContaining("recordings/hello.wav") },
    ]);
  });

  test("a correction lets a recording with a retake build", async () => {
    const input = createInput();
    const { samples, ranges } = createRecording([...TEXTS, TEXTS[1]]);
    await writeRecording(path.join(input.recordingsDirectory, "hello.wav"), samples);
    input.lessons[0].sentences[1].speechStartMs = ranges[2].startMs;

    expect((await buildAndInstall(input)).isValid).toBe(true);
  });

  test("a correction without a recording is reported", async () => {
    const input = createInput();
    input.lessons[0].sentences[1].speechStartMs = 1000;

    expect((await buildAndInstall(input)).problems).toMatchObject([
      { file: "sentences.csv", row: 3 },
    ]);
  });

  test("a word's recording is marked as recorded", async () => {
    const input = createClipInput();
    await addRecording(input, "words/word_good.wav", ["good"]);

    expect((await buildAndInstall(input)).audio.clips).toMatchObject([{ isRecorded: true }]);
  });

  test("a word's recording is trimmed so that it sounds at once", async () => {
    const input = createClipInput();
    await addRecording(input, "words/word_good.wav", ["good"]);
    await buildAndInstall(input);

    const samples = await decodeFile(path.join(input.clipAudioDirectory, "word_good.mp3"));

    expect(samples.findIndex((sample) => Math.abs(sample) > 0.01) / SAMPLES_PER_MS).toBeLessThan(
      50,
    );
  });

  test("a silent word recording is reported", async () => {
    const input = createClipInput();
    await addRecording(input, "words/word_good.wav", [createSilence(100)]);

    expect((await buildAndInstall(input)).problems).toMatchObject([
      { file: "recordings/words/word_good.wav" },
    ]);
  });

  test.each([
    [["helo.mp3"], "matches no id in lessons.csv"],
    [["words/word_none.mp3"], "matches no word or example audioKey"],
    [["hello.wma"], 'extension ".wma"'],
    [["hello.mp3", "hello.wav"], "keep one"],
    [["hello.mp3"], "no readable audio"],
  ])("%j is reported: %s", async (names, message) => {
    const input = createInput();
    names.forEach((name) => writeFileSync(path.join(input.recordingsDirectory, name), "text"));

    expect((await buildAndInstall(input)).problems).toContainEqual({
      file: `recordings/${names.at(-1)}`,
      row: null,
      message: expect.stringContaining(message),
    });
  });

  test("a recording over 30 minutes is refused", async () => {
    const input = createInput();
    await writeRecording(path.join(input.recordingsDirectory, "hello.flac"), createSilence(100), [
      "-af",
      "aresample=1000,apad=whole_dur=1801",
    ]);

    expect((await buildAndInstall(input)).problems).toMatchObject([
      { message: expect.stringContaining("exceeds the limit of 30 minutes") },
    ]);
  });
});
