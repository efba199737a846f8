import { describe, expect, test } from "vitest";

import { BASE_WORDS, compileTables, createSentence, createWord } from "../../testFixtures/books";

const SEE = createWord("see", "siː", "verb", "看见");
const EAT = createWord("eat", "iːt", "verb", "吃");
const OTHER_VERBS = [
  createWord("run", "rʌn", "verb", "跑"),
  createWord("jump", "dʒʌmp", "verb", "跳"),
  createWord("sing", "sɪŋ", "verb", "唱"),
];

function compileWords(words, tables = {}) {
  return compileTables({ words: [...BASE_WORDS, ...words], ...tables }).book;
}

function getQuestion(book, wordId, type) {
  return book.questions.find((question) => question.wordId === wordId && question.type === type);
}

test("gives every word one question of each type", () => {
  const questions = compileWords([]).questions.filter(({ wordId }) => wordId === "cat");

  expect(questions).toMatchObject([
    { id: "cat:enToZh", correct: "猫" },
    { id: "cat:zhToEn", correct: "cat" },
    { id: "cat:audio", correct: "cat" },
  ]);
});

test("gives the same questions for any row order", () => {
  const words = [SEE, EAT, ...OTHER_VERBS];

  expect(compileWords(words.toReversed()).questions).toEqual(compileWords(words).questions);
});

test("takes distractors from the same part of speech", () => {
  const { distractors } = getQuestion(compileWords([SEE, ...OTHER_VERBS]), "see", "zhToEn");

  expect(distractors.toSorted()).toEqual(["jump", "run", "sing"]);
});

test("takes distractors from other parts of speech when there are too few", () => {
  const { distractors } = getQuestion(compileWords([SEE, EAT]), "see", "enToZh");

  expect(new Set(distractors).size).toBe(3);
});

test("takes a modal's distractors from the verbs", () => {
  const book = compileWords([createWord("can", "kæn", "modal", "能"), ...OTHER_VERBS]);

  expect(getQuestion(book, "can", "zhToEn").distractors.toSorted()).toEqual([
    "jump",
    "run",
    "sing",
  ]);
});

test("offers similar words in an audio question", () => {
  const book = compileWords([
    createWord("hat", "hæt", "noun", "帽子"),
    createWord("cap", "kæp", "noun", "盖"),
    createWord("cut", "kʌt", "verb", "切"),
    ...OTHER_VERBS,
  ]);

  expect(getQuestion(book, "cat", "audio").distractors.toSorted()).toEqual(["cap", "cut", "hat"]);
});

test("reports a word for which the book has too few distractors", () => {
  const { errors } = compileTables({ words: BASE_WORDS.slice(0, 3) });

  expect(errors[0]).toMatch(/^words\.csv, row 2, column id: a question on "cat" needs 3 words/);
});

describe("a word inside a phrase", () => {
  const words = [
    createWord("of", "əv", "preposition", "属于"),
    createWord("course", "kɔːs", "noun", "课程"),
    createWord("of course", "əv kɔːs", "phrase", "当然"),
  ];

  test.each([
    ["is no distractor when it occurs only there", "Of course!", false],
    ["is a distractor when it also occurs alone", "Of course! Course!", true],
  ])("%s", (_description, en, isDistractor) => {
    const { questions } = compileWords(words, { sentences: [createSentence(en)] });

    const distractors = questions.flatMap((question) => question.distractors);

    expect(distractors.includes("课程")).toBe(isDistractor);
  });
});

describe("words that could both be right", () => {
  const watch = createWord("watch", "wɒtʃ", "verb", "观赏");
  const sense = { sense: "other", pos: "verb", exampleEn: "Watch!", exampleZh: "看！" };

  test.each([
    ["listed synonyms", SEE, watch, { synonyms: [{ words: "see|watch" }] }],
    ["a shared meaning", SEE, { ...watch, zh: "观赏，看见" }, {}],
    ["a meaning shared with a note", SEE, { ...watch, zh: "（远远地，久久地）看见" }, {}],
    ["a meaning inside another", SEE, { ...watch, zh: "看" }, {}],
    ["a shared other sense", SEE, watch, { senses: [{ ...sense, wordId: "watch", zh: "看见" }] }],
    ["homophones", SEE, createWord("sea", "ˈsiː", "verb", "海"), {}],
    [
      "near homophones",
      createWord("close", "kləʊz", "verb", "关"),
      createWord("clothes", "kləʊðz", "verb", "衣服"),
      {},
    ],
    [
      "American homophones",
      createWord("aunt", "ɑːnt", "verb", "姑姑", { phoneticUs: "ænt" }),
      createWord("ant", "ænt", "verb", "蚂蚁"),
      {},
    ],
    [
      "a homophone of a form",
      EAT,
      createWord("eight", "eɪt", "verb", "八"),
      { forms: [{ wordId: "eat", text: "ate", label: "past", phonetic: "eɪt" }] },
    ],
  ])("never share a question: %s", (_description, first, second, tables) => {
    const { questions } = compileWords([first, second], tables);

    const ambiguousQuestions = questions.filter(({ correct, distractors }) =>
      [first, second].every(({ text, zh }) =>
        [correct, ...distractors].some((option) => option === text || option === zh),
      ),
    );

    expect(ambiguousQuestions).toEqual([]);
  });

  test("are each other's synonymIds, by list or by meaning", () => {
    const sameMeaningWord = createWord("spot", "spɒt", "verb", "发现，看见");

    const { synonymIds } = compileWords([SEE, watch, sameMeaningWord], {
      synonyms: [{ words: "see|watch" }],
    });

    expect(["see", "watch", "spot"].map((id) => synonymIds.get(id))).toEqual([
      ["spot", "watch"],
      ["see"],
      ["see"],
    ]);
  });
});
