import { countBy } from "es-toolkit/array/countBy";
import { uniq } from "es-toolkit/array/uniq";
import { range } from "es-toolkit/math/range";

import { getBundledBookSource } from "@/src/data/bundledBook";
import { createBook } from "@/src/domain/book";
import { createSeededRandom } from "@/src/testFixtures/seededRandom";

import { createTestQuestions } from "../testQuestions";

const book = createBook(getBundledBookSource());

const createQuestions = (wordIds, seed = 1) =>
  createTestQuestions(book, wordIds, createSeededRandom(seed));

test("asks a repeated word once in each type", () => {
  const questions = createQuestions(["library", "library", "library"]);

  expect(questions.map(({ type }) => type).sort()).toEqual(["audio", "enToZh", "zhToEn"]);
});

test("balances the types over a session", () => {
  const wordIds = book.getWords().map(({ id }) => id);

  const typeCounts = countBy(createQuestions(wordIds.slice(0, 9)), ({ type }) => type);

  expect(typeCounts).toEqual({ audio: 3, enToZh: 3, zhToEn: 3 });
});

test("offers the right option and the three distractors", () => {
  const [{ options, correct, distractors }] = createQuestions(["library"]);

  expect(new Set(options)).toEqual(new Set([correct, ...distractors]));
});

test("shows the right option at every index", () => {
  const questions = range(50).flatMap((seed) => createQuestions(["library"], seed));

  const indexes = questions.map(({ options, correct }) => options.indexOf(correct));
  expect(uniq(indexes).sort()).toEqual([0, 1, 2, 3]);
});

test("never offers both see and watch", () => {
  const questions = book.getWords().flatMap(({ id }) => createQuestions([id, id, id]));

  const ambiguousQuestions = questions.filter(
    ({ options }) => options.includes("see") && options.includes("watch"),
  );
  expect(ambiguousQuestions).toEqual([]);
});

test("never offers eight in the audio question on eat, whose past form is ate", () => {
  const question = createQuestions(["eat", "eat", "eat"]).find(({ type }) => type === "audio");

  expect(question.options).not.toContain("eight");
});
