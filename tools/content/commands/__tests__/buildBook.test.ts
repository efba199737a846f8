import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { describe, expect, test } from "vitest";

import { Diagnostics, formatDiagnostics } from "../../diagnostics";
import { createSentence, writeBook, writeTables } from "../../testFixtures/books";
import { buildFakeAudio, readFakeAudio } from "../../testFixtures/fakeAudio";
import { buildBook } from "../buildBook";
import { checkBook } from "../checkBook";

const AUDIO_FAILURE = {
  isValid: false,
  problems: [{ file: "sentences.csv", row: 2, message: "low confidence" }],
};

async function runBuild(options, buildAudio = buildFakeAudio) {
  const diagnostics = new Diagnostics();
  await buildBook(options, { buildAudio, onProgress: () => {}, diagnostics });
  return formatDiagnostics(diagnostics.errors);
}

async function runCheck(options, readBuiltAudio = readFakeAudio) {
  const diagnostics = new Diagnostics();
  await checkBook(options, { readBuiltAudio, diagnostics });
  return formatDiagnostics(diagnostics.errors);
}

async function writeBuiltBook(tables) {
  const options = writeBook(tables);
  await runBuild(options);
  return options;
}

function readOutput({ outputDirectory }) {
  const names = readdirSync(outputDirectory);
  return Object.fromEntries(
    names.map((name) => [name, readFileSync(path.join(outputDirectory, name), "utf8")]),
  );
}

describe("output", () => {
  test("gives timings to word tokens and none to punctuation", async () => {
    const tokens = JSON.parse(readOutput(await writeBuiltBook())["tokens.json"]);

    expect(tokens.map(({ surface, wordId, startMs }) => [surface, wordId, startMs])).toEqual([
      ["Cat", "cat", 0],
      [",", null, undefined],
      ["dog", "dog", 100],
      ["!", null, undefined],
    ]);
  });

  test("marks the word in its example", async () => {
    const [word] = JSON.parse(readOutput(await writeBuiltBook())["words.json"]);

    expect(word.exampleEn.slice(...word.exampleRange)).toBe("bird");
  });

  test("writes one record a line", async () => {
    const lines = readOutput(await writeBuiltBook())
      ["words.json"].trim()
      .split("\n");

    expect(lines).toHaveLength(4 + 2);
  });

  test("requires each clip by its path from the output directory", async () => {
    expect(readOutput(await writeBuiltBook())["wordAudio.ts"]).toContain(
      'case "word_cat": return require("../words/word_cat.mp3");',
    );
  });

  test("voices a sentence as its speaker, and narration as female", async () => {
    const options = writeBook({
      characters: [{ id: "bo", name: "Bo", nameZh: "波", voice: "male", face: "man" }],
      sentences: [createSentence("Cat!", { speaker: "bo" }), createSentence("Dog!", { id: "b" })],
    });
    let voices;

    await runBuild(options, (input, audioOptions) => {
      voices = input.lessons[0].sentences.map(({ voice }) => voice);
      return buildFakeAudio(input, audioOptions);
    });

    expect(voices).toEqual(["male", "female"]);
  });
});

describe("a failed build", () => {
  test.each([
    ["a table error", "Horse!", buildFakeAudio],
    ["an audio problem", "Bird!", async () => AUDIO_FAILURE],
  ])("keeps the previous output after %s", async (_description, en, buildAudio) => {
    const options = await writeBuiltBook();
    const previousOutput = readOutput(options);
    writeTables(options, { sentences: [createSentence(en)] });

    expect(await runBuild(options, buildAudio)).toHaveLength(1);
    expect(readOutput(options)).toEqual(previousOutput);
  });

  test("moves no audio when the output directory cannot be written", async () => {
    const options = writeBook();
    writeFileSync(options.outputDirectory, "a file, not a directory");

    await expect(runBuild(options)).rejects.toThrow(options.outputDirectory);
    expect(readdirSync(options.wordAudioDirectory)).toEqual([]);
  });
});

describe("one run", () => {
  const getLocations = (errors) => errors.map((error) => error.split(":")[0]);

  test("lists an unreadable table with the errors of the others", async () => {
    const options = writeBook({
      units: "no header",
      sentences: [createSentence("Horse!"), createSentence("Cat!")],
    });

    expect(getLocations(await runBuild(options))).toEqual([
      "sentences.csv, row 2",
      "sentences.csv, row 3, column id",
      "units.csv",
    ]);
  });

  test.each(["characters", "lessons", "sentences", "words", "forms", "annotations"])(
    "reports no reference to an unreadable %s table",
    async (name) => {
      const options = writeBook({ keyWords: [{ unit: 1, wordId: "cat" }], [name]: "no header" });

      expect(getLocations(await runBuild(options))).toEqual([`${name}.csv`]);
    },
  );

  test("lists a misnamed recording with the errors of the tables", async () => {
    const options = writeBook({ sentences: [createSentence("Horse!")] });
    mkdirSync(path.join(options.contentDirectory, "recordings"));
    writeFileSync(path.join(options.contentDirectory, "recordings/pet.mp3"), "");

    expect(getLocations(await runBuild(options))).toEqual([
      "recordings/pet.mp3",
      "sentences.csv, row 2",
    ]);
  });
});

describe("missing-words.csv", () => {
  const tables = { sentences: [createSentence("Cat, horse, Mia!")] };
  const getPath = (options) => path.join(options.contentDirectory, "missing-words.csv");

  test("lists the words without an entry as rows of words.csv", async () => {
    expect(readFileSync(getPath(await writeBuiltBook(tables)), "utf8")).toBe(
      "\ufeffid,text,phonetic,phoneticUs,spellingUs,pos,zh,exampleEn,exampleZh\n" +
        "horse,horse,,,,,,,\nmia,Mia,,,,,,,\n",
    );
  });

  test("is deleted when no word is missing", async () => {
    const options = await writeBuiltBook(tables);
    writeTables(options, { sentences: [createSentence("Cat!")] });

    await runBuild(options);

    expect(existsSync(getPath(options))).toBe(false);
  });

  test("is kept once an editor has filled in a cell", async () => {
    const options = await writeBuiltBook(tables);
    const editedText = readFileSync(getPath(options), "utf8").replace("horse,,", "horse,hɔːs,");
    writeFileSync(getPath(options), editedText);

    await runBuild(options);

    expect(readFileSync(getPath(options), "utf8")).toBe(editedText);
  });
});

describe("check", () => {
  test("passes after a build", async () => {
    expect(await runCheck(await writeBuiltBook())).toEqual([]);
  });

  test("names the stale record after a table changes", async () => {
    const options = await writeBuiltBook();
    writeTables(options, { sentences: [createSentence("Cat, dog!", { zh: "新译文。" })] });

    expect(await runCheck(options)).toEqual([
      expect.stringMatching(/sentences\.json, row 2: .*stale/),
    ]);
  });

  test("fails when a built question was edited", async () => {
    const options = await writeBuiltBook();
    const editedText = readOutput(options)["questions.json"].replace('"猫"', '"鸟"');
    writeFileSync(path.join(options.outputDirectory, "questions.json"), editedText);

    expect(await runCheck(options)).toEqual([expect.stringContaining("questions.json, row 2:")]);
  });

  test("fails when an output file is missing", async () => {
    const options = await writeBuiltBook();
    rmSync(path.join(options.outputDirectory, "wordAudio.ts"));

    expect(await runCheck(options)).toEqual([expect.stringContaining("wordAudio.ts")]);
  });

  test("reports the problems of the built audio", async () => {
    const errors = await runCheck(await writeBuiltBook(), async () => AUDIO_FAILURE);

    expect(errors).toEqual(["sentences.csv, row 2: low confidence"]);
  });
});
