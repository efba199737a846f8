import { rmSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { readBuiltAudio } from "../readBuiltAudio";
import {
  addRecording,
  buildAndInstall,
  createClipInput,
  createInput,
  createLesson,
  TEXTS,
} from "../testFixtures/builds";

function getStagedAudioNames({ stagedFiles }) {
  return stagedFiles
    .map(({ targetPath }) => path.basename(targetPath))
    .filter((name) => name.endsWith(".mp3"));
}

describe("incremental builds", () => {
  test("only a changed lesson is rebuilt", async () => {
    const input = createInput({ lessons: [createLesson("a"), createLesson("b")] });
    await buildAndInstall(input);

    const result = await buildAndInstall({
      ...input,
      lessons: [createLesson("a"), createLesson("b", ["Sam!"])],
    });

    expect(getStagedAudioNames(result)).toEqual(["b.mp3"]);
  });

  test("audioVersion rises when the sound changes", async () => {
    const input = createInput();
    await buildAndInstall(input);

    const { audio } = await buildAndInstall({
      ...input,
      lessons: [createLesson("hello", ["Sam!"])],
    });

    expect(audio.lessons[0].audioVersion).toBe(2);
  });

  test("a deleted file is rebuilt with the same audioVersion", async () => {
    const input = createInput();
    const { audio } = await buildAndInstall(input);
    rmSync(path.join(input.lessonAudioDirectory, "hello.mp3"));

    expect((await buildAndInstall(input)).audio).toEqual(audio);
  });

  test("a lesson that returns after its removal gets a new audioVersion", async () => {
    const input = createInput();
    await buildAndInstall(input);
    await buildAndInstall({ ...input, lessons: [] });

    expect((await buildAndInstall(input)).audio.lessons[0].audioVersion).toBe(2);
  });

  test("the audio of a removed word is obsolete", async () => {
    const input = createClipInput();
    await buildAndInstall(input);

    expect((await buildAndInstall({ ...input, clips: [] })).obsoletePaths).toEqual([
      path.join(input.clipAudioDirectory, "word_good.mp3"),
    ]);
  });

  test("readBuiltAudio returns what was built", async () => {
    const input = createInput();
    const { audio } = await buildAndInstall(input);

    expect(await readBuiltAudio(input)).toEqual({ isValid: true, audio });
  });

  test("a new recording makes the built audio stale", async () => {
    const input = createInput();
    await buildAndInstall(input);
    await addRecording(input, "hello.wav", TEXTS);

    expect((await readBuiltAudio(input)).problems).toContainEqual({
      file: "lessons.csv",
      row: 2,
      message: expect.stringContaining("audio/hello.mp3"),
    });
  });
});
