import { getBundledBookSource } from "@/src/data/bundledBook";

import { createBook } from "../../book";
import { listTaughtWords } from "../../taughtWords";
import { createDictationItems, getWritingSeconds } from "../dictationItems";

const book = createBook(getBundledBookSource());

const createItems = (wordIds) =>
  createDictationItems(book, listTaughtWords(book, wordIds), Math.random);

test("reads the audio of the taught form", () => {
  const went = book.getWord("go").forms.find(({ text }) => text === "went");

  expect(createItems(["go"])[0].spoken.audioKey).toBe(went.audioKey);
});

test.each([
  ["eat", "ate", true],
  ["read", "read", true],
  ["hurt", "hurt", false],
  ["go", "went", false],
])("for %s, dictated as %s, hasHomophone is %s", (wordId, text, hasHomophone) => {
  expect(createItems([wordId])).toMatchObject([{ spoken: { text }, hasHomophone }]);
});

test("gives every word that has a Chinese meaning a hint without English", () => {
  const items = createItems(book.getWords().map(({ id }) => id));

  expect(items.filter(({ hint }) => hint === "" || /[a-z]/i.test(hint))).toEqual([]);
});

test.each([
  ["go", 5],
  ["went", 6],
  ["countryside", 12],
  ["had a cold", 9],
])("allows time in proportion to the letters of %s", (text, expectedSeconds) => {
  expect(getWritingSeconds(text)).toBe(expectedSeconds);
});
