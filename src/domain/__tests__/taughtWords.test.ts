import { getBundledBookSource } from "@/src/data/bundledBook";

import { createBook } from "../book";
import { getBriefMeaning, groupByFormLabel, listTaughtWords, listUnitWords } from "../taughtWords";

const book = createBook(getBundledBookSource());
const getTexts = (taughtWords) => taughtWords.map(({ word, form }) => (form ?? word).text);

test("lists a unit's key words in their taught forms", () => {
  expect(getTexts(listUnitWords(book, 3))).toEqual(expect.arrayContaining(["went", "gift"]));
});

test("omits the headword of a key word that is taught as a form", () => {
  expect(getTexts(listUnitWords(book, 3))).not.toContain("go");
});

test.each([
  ["heavy", "heavier"],
  ["dinosaur", "dinosaur"],
  ["library", "library"],
])("teaches %s as %s", (wordId, expectedText) => {
  expect(getTexts(listTaughtWords(book, [wordId]))).toEqual([expectedText]);
});

test("groups words by the label of their form", () => {
  const groups = groupByFormLabel(listTaughtWords(book, ["go", "gift", "heavy", "eat"]));

  expect(groups.map(({ formLabel, taughtWords }) => [formLabel, getTexts(taughtWords)])).toEqual([
    ["past", ["went", "ate"]],
    [null, ["gift"]],
    ["comparative", ["heavier"]],
  ]);
});

test("omits the meanings of another part of speech", () => {
  const word = { pos: "verb", zh: "观看", otherSenses: [{ pos: "noun", zh: "手表" }] };

  expect(getBriefMeaning(word)).toBe("观看");
});
