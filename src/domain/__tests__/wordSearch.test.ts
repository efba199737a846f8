import { getBundledBookSource } from "@/src/data/bundledBook";

import { createBook } from "../book";
import { resolveLookup } from "../wordLookup";
import { createWordSearch } from "../wordSearch";

const book = createBook(getBundledBookSource());
const searchWords = createWordSearch(book.getWords());
const searchWordIds = (query) => searchWords(query).map(({ wordId }) => wordId);

test.each([
  [" Library ", "library"],
  ["ＬＩＢ", "library"],
  ["went", "go"],
  ["didn’t", "do"],
  ["图书", "library"],
  ["dining h", "dining hall"],
  ["dining\u3000 h", "dining hall"],
  ["didnt", "do"],
  ["ice skate", "ice-skate"],
  ["li\u2006bra", "library"],
  ["meter", "metre"],
  ["1.65", "1.65"],
])("lists the entry first for %j", (query, expectedWordId) => {
  expect(searchWordIds(query)[0]).toBe(expectedWordId);
});

test.each(["%", "(", "（", "_", "-", ".*", "'", "\\", "constructor", "ibrary", "", "  "])(
  "matches nothing for %j",
  (query) => {
    expect(searchWords(query)).toEqual([]);
  },
);

test("lists an exact form before the headwords that start with it", () => {
  expect(searchWordIds("is")[0]).toBe("be");
});

test("lists a headword before another word's form of the same spelling", () => {
  expect(searchWordIds("left").slice(0, 2)).toEqual(["left", "leave"]);
});

test("lists a word once when several of its forms match", () => {
  expect(searchWordIds("go").filter((wordId) => wordId === "go")).toHaveLength(1);
});

test("finds a phrase by a later word, after that word's own entry", () => {
  expect(searchWordIds("hall")).toEqual(["hall", "dining hall"]);
});

test("returns the form that matched", () => {
  expect(resolveLookup(book, searchWords("went")[0]).form.text).toBe("went");
});

test("shows the verb sense for a past form of a word that is first a noun", () => {
  expect(resolveLookup(book, searchWords("answered")[0]).sense.pos).toBe("verb");
});

test("returns the sense whose meaning matched", () => {
  const lookup = searchWords("回答").find(({ wordId }) => wordId === "answer");

  expect(resolveLookup(book, lookup).sense.pos).toBe("verb");
});

test("lists an exact meaning before the meanings that contain it", () => {
  const wordIds = searchWordIds("书");

  expect(wordIds[0]).toBe("book");
  expect(wordIds).toContain("library");
});

test("finds every word of the book by its own spelling", () => {
  const missingWords = book.getWords().filter(({ id, text }) => !searchWordIds(text).includes(id));

  expect(missingWords).toEqual([]);
});
