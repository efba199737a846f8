import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { createSentence, writeBook } from "../../testFixtures/books";
import {
  createRecording,
  createTemporaryDirectory,
  getMaxErrorMs,
  writeRecording,
} from "../testFixtures/speech";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../../../..");
const TEXTS = ["Good morning, class.", "Please open your books."];

function runCommand(directory, ...args) {
  return spawnSync(process.execPath, ["--import", "tsx", "tools/content/cli.ts", ...args], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, INIT_CWD: directory },
    encoding: "utf8",
  });
}

async function runAlign(spokenTexts, ...args) {
  const directory = createTemporaryDirectory();
  const { samples, ranges } = createRecording(spokenTexts);
  await writeRecording(path.join(directory, "lesson 1.wav"), samples);
  writeFileSync(path.join(directory, "text.txt"), TEXTS.join("\n"));
  return {
    ...runCommand(directory, "align", "lesson 1.wav", "text.txt", ...args),
    directory,
    ranges,
  };
}

test("align prints each sentence with its times as JSON", async () => {
  const { stdout, ranges } = await runAlign(TEXTS);

  const output = JSON.parse(stdout);
  expect(output).toEqual(
    TEXTS.map((en) => ({ en, startMs: expect.any(Number), endMs: expect.any(Number) })),
  );
  expect(getMaxErrorMs(output, ranges)).toBeLessThan(80);
});

test("align fails on a retake, naming the sentence and the time", async () => {
  expect(await runAlign([...TEXTS, TEXTS[1]])).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(/sentence 2 "Please open your books\." at 0:0\d\.\d/),
  });
});

test("align --clips writes a file for each sentence", async () => {
  const { directory } = await runAlign(TEXTS, "--clips", "clips");

  expect(readdirSync(path.join(directory, "clips"))).toEqual(["001.mp3", "002.mp3"]);
});

test("listen writes clips that together are the lesson's file", () => {
  const sentences = [createSentence("Cat!"), createSentence("Dog!", { id: "pets-02" })];
  const { contentDirectory } = writeBook({ sentences });
  const outputOptions = ["--output-directory", "generated", "--word-audio-directory", "words"];
  runCommand(contentDirectory, "build", "--content-directory", ".", ...outputOptions);

  runCommand(contentDirectory, "listen", "pets", "clips", "--content-directory", ".");

  const readBytes = (name) => readFileSync(path.join(contentDirectory, name));
  expect(Buffer.concat([readBytes("clips/001.mp3"), readBytes("clips/002.mp3")])).toEqual(
    readBytes("audio/pets.mp3"),
  );
});
