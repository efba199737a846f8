import { expect, test } from "vitest";

import { Pronouncer } from "../pronouncer";

function createEntry(range, phonetic, overrides = {}) {
  return { range, phonetic, phoneticUs: null, formLabel: null, ...overrides };
}

function createWordClip(audioKey, text, phonetic, overrides) {
  return {
    audioKey,
    text,
    isExample: false,
    word: createEntry([0, text.length], phonetic, overrides),
  };
}

function createOverride(text, phonemes, overrides = {}) {
  return { row: 2, text, form: "", audioKey: "", phonemes, ...overrides };
}

function formatPhonemes(utterance) {
  return utterance.map(({ phonemes }) => phonemes?.flat().join(" ") ?? null);
}

const READ_TOKENS = [
  createEntry([0, 4], "riːd"),
  createEntry([6, 10], "red", { formLabel: "past" }),
];
const BOOK_EXAMPLE = {
  audioKey: "example_book",
  text: "Sam read books.",
  isExample: true,
  word: createEntry([9, 14], "bʊks"),
};
const CLIPS = [
  createWordClip("form_read_read", "read", "red", { formLabel: "past" }),
  createWordClip("word_read", "read", "riːd"),
  BOOK_EXAMPLE,
];

test("pronounces each token of a homograph as its own entry", () => {
  const utterance = new Pronouncer([], []).pronounceSentence("Read, read.", READ_TOKENS);

  expect(formatPhonemes(utterance)).toEqual(["r iy1 d", "r eh1 d"]);
});

test("prefers the American phonetic", () => {
  const words = [createEntry([0, 4], "pɑːk", { phoneticUs: "pɑːrk" })];

  expect(formatPhonemes(new Pronouncer([], []).pronounceSentence("Park", words))).toEqual([
    "p aa1 r k",
  ]);
});

test("says 'the' with a long vowel before a vowel", () => {
  const words = [createEntry([0, 3], "ðə"), createEntry([4, 7], "eɡ")];

  expect(formatPhonemes(new Pronouncer([], []).pronounceSentence("The egg", words))[0]).toBe(
    "dh iy0",
  );
});

test("an override with a form changes only that form", () => {
  const pronouncer = new Pronouncer([createOverride("read", "R AE1 D", { form: "past" })], []);

  expect(formatPhonemes(pronouncer.pronounceSentence("Read, read.", READ_TOKENS))).toEqual([
    "r iy1 d",
    "r ae1 d",
  ]);
});

test("another word of an example is the headword, or is left to the synthesiser", () => {
  const utterance = new Pronouncer([], CLIPS).pronounceClip(BOOK_EXAMPLE);

  expect(formatPhonemes(utterance)).toEqual([null, "r iy1 d", "b uh1 k s"]);
});

test("an override with an audioKey changes only that clip", () => {
  const pronouncer = new Pronouncer(
    [createOverride("read", "R EH1 D", { audioKey: "example_book" })],
    CLIPS,
  );

  expect([
    pronouncer.pronounceClip(BOOK_EXAMPLE)[1],
    pronouncer.pronounceClip(CLIPS[1])[0],
  ]).toMatchObject([{ phonemes: [["r", "eh1", "d"]] }, { phonemes: [["r", "iy1", "d"]] }]);
});

test.each([
  [createOverride("read", "R XX D"), '"xx" is not an ARPAbet phoneme'],
  [createOverride("read", "R EH1 D", { form: "later" }), 'form "later"'],
  [createOverride("read", "R EH1 D", { audioKey: "word_none" }), 'audioKey "word_none"'],
])("reports an invalid override with its row: %j", (override, message) => {
  expect(new Pronouncer([override], CLIPS).getProblems()).toEqual([
    { file: "pronunciations.csv", row: 2, message: expect.stringContaining(message) },
  ]);
});
