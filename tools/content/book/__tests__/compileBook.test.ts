import { expect, test } from "vitest";

import { BASE_WORDS, compileTables, createSentence, createWord } from "../../testFixtures/books";
import { isContentWord } from "../isContentWord";

const LESSON = { id: "pets", unit: 1, title: "Pets", titleZh: "宠物", isFree: "no" };
const UNIT = { unit: 1, title: "Home", titleZh: "家" };
const CATS = { wordId: "cat", text: "cats", label: "plural", phonetic: "kæts" };

test.each([
  [
    "a word without an entry",
    { sentences: [createSentence("Cat, horse!")] },
    'sentences.csv, row 2: "horse" has no entry',
  ],
  [
    "a sentence without a word",
    { sentences: [createSentence("...")] },
    "sentences.csv, row 2, column en:",
  ],
  [
    "an example that lacks its word",
    { words: [...BASE_WORDS, createWord("cow", "kaʊ", "noun", "牛", { exampleEn: "A coward." })] },
    "words.csv, row 6, column exampleEn:",
  ],
  [
    "a duplicate word id",
    { words: [...BASE_WORDS, BASE_WORDS[0]] },
    'words.csv, row 6, column id: id "cat" duplicates row 2',
  ],
  [
    "a duplicate sentence id",
    { sentences: [createSentence("Cat!"), createSentence("Dog!")] },
    "sentences.csv, row 3, column id:",
  ],
  [
    "an unknown speaker",
    { sentences: [createSentence("Cat!", { speaker: "mia" })] },
    'sentences.csv, row 2, column speaker: no row of characters.csv has "mia"',
  ],
  [
    "a form of an unknown word",
    { forms: [{ ...CATS, wordId: "kat" }] },
    "forms.csv, row 2, column wordId:",
  ],
  [
    "a contraction without an expansion",
    { forms: [{ ...CATS, text: "cat's", label: "contraction" }] },
    "forms.csv, row 2, column expansion:",
  ],
  [
    "an unknown synonym",
    { synonyms: [{ words: "cat|kitten" }] },
    'synonyms.csv, row 2, column words: no row of words.csv has "kitten"',
  ],
  [
    "a lesson without sentences",
    { lessons: [LESSON, { ...LESSON, id: "farm" }] },
    "lessons.csv, row 3, column id:",
  ],
  ["a unit without lessons", { units: [UNIT, { ...UNIT, unit: 2 }] }, "units.csv, row 3,"],
  [
    "a key word that its unit does not use",
    { keyWords: [{ unit: 1, wordId: "bird" }] },
    'key-words.csv, row 2, column wordId: no sentence of unit 1 uses "bird"',
  ],
  [
    "a key form that its unit does not use",
    { forms: [CATS], keyWords: [{ unit: 1, wordId: "cat", form: "cats" }] },
    "key-words.csv, row 2, column form:",
  ],
  [
    "an empty field, and not the rows that refer to its row",
    { words: [{ ...BASE_WORDS[0], exampleEn: "" }, ...BASE_WORDS.slice(1)] },
    "words.csv, row 2, column exampleEn: the cell is empty",
  ],
])("reports %s", (_description, tables, expectedError) => {
  expect(compileTables(tables).errors).toEqual([expect.stringContaining(expectedError)]);
});

test("merges the rows of one key word", () => {
  const { book } = compileTables({
    sentences: [createSentence("Cat, cats!")],
    forms: [CATS],
    keyWords: [
      { unit: 1, wordId: "cat" },
      { unit: 1, wordId: "cat", form: "cats" },
    ],
  });

  expect(book.units[0].keyWords).toEqual([{ wordId: "cat", formIndexes: [0] }]);
});

test("orders lessons by unit, then by row", () => {
  const lessons = [
    { ...LESSON, id: "c", unit: 10 },
    { ...LESSON, id: "b", unit: 2 },
    { ...LESSON, id: "a", unit: 2 },
  ];

  const { book } = compileTables({
    units: [10, 2].map((unit) => ({ ...UNIT, unit })),
    lessons,
    sentences: lessons.map(({ id }) => createSentence("Cat!", { id, lessonId: id })),
  });

  expect(book.units.flatMap((unit) => unit.lessons.map(({ id }) => id))).toEqual(["b", "a", "c"]);
});

test("sorts words alphabetically, ignoring case", () => {
  const { book } = compileTables({
    words: [...BASE_WORDS, createWord("Eve", "iːv", "name", "伊芙")],
  });

  expect(book.entries.map(({ text }) => text)).toEqual(["bird", "cat", "dog", "Eve", "fish"]);
});

test("accepts a word that is also the name of an object property", () => {
  const { errors } = compileTables({
    words: [...BASE_WORDS, createWord("constructor", "kənˈstrʌktə", "noun", "建造者")],
    sentences: [createSentence("Constructor!")],
  });

  expect(errors).toEqual([]);
});

test.each([
  ["library", "noun", true],
  ["look up", "phrase", true],
  ["be", "verb", false],
  ["not", "adverb", false],
  ["Mia", "name", false],
  ["1.65", "number", false],
])("isContentWord of %s (%s) is %s", (text, pos, expected) => {
  expect(isContentWord({ text, pos })).toBe(expected);
});
