import { getBundledBookSource } from "@/src/data/bundledBook";

import { createBook } from "../book";
import { createDictionary } from "../dictionary";

const book = createBook(getBundledBookSource());
const dictionary = createDictionary(book);
const concordance = dictionary.getConcordance();
const allWordIds = book.getWords().map(({ id }) => id);
const listWordIds = (sections) =>
  sections.flatMap(({ lookups }) => lookups.map(({ wordId }) => wordId));

test("lists a sentence once when it uses the word twice", () => {
  const sentenceIds = concordance.getSentenceIds("you");

  expect(sentenceIds.filter((id) => id === "library-saturday-01")).toHaveLength(1);
});

test("lists the sentences that use an inflected form", () => {
  expect(concordance.getSentenceIds("see")).toContain("library-saturday-07");
});

test("lists the sentences that use a phrase", () => {
  expect(concordance.getSentenceIds("come on")).toContain("library-saturday-18");
});

test("links a word to its phrases", () => {
  expect(concordance.getPhraseIds("hall")).toEqual(["dining hall"]);
});

test("links a phrase to its words", () => {
  expect(concordance.getPhraseWords("dining hall")).toMatchObject([
    { wordId: "dining" },
    { wordId: "hall" },
  ]);
});

test("files every word under one letter", () => {
  expect(listWordIds(dictionary.getLetterSections()).sort()).toEqual([...allWordIds].sort());
});

test("files numerals after the letters", () => {
  expect(dictionary.getLetterSections().at(-1)).toMatchObject({
    letter: "#",
    lookups: expect.arrayContaining([{ wordId: "1.65" }]),
  });
});

test("files every word that a lesson uses under a unit", () => {
  const usedWordIds = allWordIds.filter((id) => concordance.getSentenceIds(id).length > 0);

  expect(new Set(listWordIds(dictionary.getUnitSections()))).toEqual(new Set(usedWordIds));
});

test("starts a unit with its key words", () => {
  const [section] = dictionary.getUnitSections();

  expect(listWordIds([section])).toEqual(book.getUnit(1).keyWords.map(({ wordId }) => wordId));
});
