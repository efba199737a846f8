import { getBundledBookSource } from "@/src/data/bundledBook";
import { buildNewWord } from "@/src/testFixtures/builders";

import { createBook } from "../../book";
import { canSpellWord } from "../../practice/spelling";
import {
  createDictationLists,
  findSelectedList,
  MAX_DICTATION_WORD_COUNT,
} from "../dictationLists";

const book = createBook(getBundledBookSource());

const createLists = (overrides = {}) =>
  createDictationLists({
    book,
    newWords: [],
    incorrectWordIds: [],
    isUnlocked: false,
    ...overrides,
  });
const findList = (lists, kind) => lists.find(({ source }) => source.kind === kind);
const getTexts = (list) => list.taughtWords.map(({ word, form }) => (form ?? word).text);

test("dictates a new word as its headword", () => {
  const lists = createLists({ newWords: [buildNewWord({ wordId: "go" })] });

  expect(getTexts(findList(lists, "newWords"))).toEqual(["go"]);
});

test("dictates a mistake in its taught form", () => {
  const lists = createLists({ incorrectWordIds: ["go"] });

  expect(getTexts(findList(lists, "mistakes"))).toEqual(["went"]);
});

test("keeps the least mastered of too many new words", () => {
  const words = book.getWords().filter(canSpellWord);
  const newWords = words
    .slice(0, MAX_DICTATION_WORD_COUNT + 1)
    .map(({ id }, index) => buildNewWord({ wordId: id, mastery: index === 0 ? 90 : 10 }));

  const list = findList(createLists({ newWords }), "newWords");

  expect(list.isTruncated).toBe(true);
  expect(getTexts(list)).not.toContain(words[0].text);
});

test("omits a word that is not written in letters", () => {
  const numeral = book.getWords().find((word) => !canSpellWord(word));

  const lists = createLists({ incorrectWordIds: [numeral.id] });

  expect(getTexts(findList(lists, "mistakes"))).toEqual([]);
});

test("omits a unit without key words", () => {
  const source = getBundledBookSource();
  const units = source.info.units.map((unit) => ({ ...unit, keyWords: [] }));

  const lists = createLists({ book: createBook({ ...source, info: { ...source.info, units } }) });

  expect(findList(lists, "unit")).toBeUndefined();
});

test.each([
  ["an empty list", { kind: "newWords" }, false, 1],
  ["a locked unit", { kind: "unit", unitNumber: 2 }, false, 1],
  ["an unlocked unit", { kind: "unit", unitNumber: 2 }, true, 2],
])("selects an available unit when asked for %s", (_name, source, isUnlocked, unitNumber) => {
  const selectedList = findSelectedList(createLists({ isUnlocked }), source);

  expect(selectedList.source).toEqual({ kind: "unit", unitNumber });
});
