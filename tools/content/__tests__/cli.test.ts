import { spawnSync } from "node:child_process";
import { readFileSync, rmSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { createSentence, writeBook, writeTables } from "../testFixtures/books";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../../..");
const DIRECTORY_ARGUMENTS = [
  ...["--content-directory", "."],
  ...["--output-directory", "generated"],
  ...["--word-audio-directory", "words"],
];

/** Runs the command as npm would when called from the book's directory. */
function runCommand(name, { contentDirectory }, ...extraArguments) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", "tools/content/cli.ts", name, ...DIRECTORY_ARGUMENTS, ...extraArguments],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, INIT_CWD: contentDirectory },
      encoding: "utf8",
    },
  );
}

function writeBuiltBook() {
  const options = writeBook();
  expect(runCommand("build", options).status).toBe(0);
  return options;
}

test("builds a book outside the repository", () => {
  const { contentDirectory, outputDirectory } = writeBuiltBook();

  const [lesson] = JSON.parse(readFileSync(path.join(outputDirectory, "lessons.json"), "utf8"));

  expect(readFileSync(path.join(contentDirectory, "audio/pets.mp3"))).toHaveLength(
    lesson.byteLength,
  );
});

test("check passes on a built book", () => {
  expect(runCommand("check", writeBuiltBook()).status).toBe(0);
});

test("check names the row and the audio of a changed lesson", () => {
  const options = writeBuiltBook();
  writeTables(options, { sentences: [createSentence("Bird!")] });

  expect(runCommand("check", options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("lessons.csv, row 2: audio/pets.mp3"),
  });
});

test("check names the row of a deleted word clip", () => {
  const options = writeBuiltBook();
  rmSync(path.join(options.wordAudioDirectory, "word_cat.mp3"));

  expect(runCommand("check", options)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("words.csv, row 2: words/word_cat.mp3"),
  });
});

test("prints a table error to stderr and exits with 1", () => {
  const options = writeBook({ sentences: [createSentence("Cat!", { zh: "" })] });

  expect(runCommand("build", options)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining("error: sentences.csv, row 2, column zh: the cell is empty"),
  });
});

test("rejects an unknown encoding", () => {
  expect(runCommand("build", writeBook(), "--encoding", "ansi")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("'ansi' is invalid"),
  });
});

test("rejects an encoding for an unknown table", () => {
  expect(runCommand("build", writeBook(), "--table-encoding", "text.csv=gbk")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("'text.csv=gbk' is invalid"),
  });
});
