import {
  canSpellWord,
  filterSpellingInput,
  findSpellingErrors,
  getHintIndexes,
  isSpellingCorrect,
  splitIntoCells,
} from "../spelling";

const buildWord = (text, spellingUs = null) => ({ text, spellingUs });

test.each([
  ["answer", true],
  ["o'clock", true],
  ["ice-skate", true],
  ["dining hall", true],
  ["Mr.", true],
  ["1.65", false],
])("canSpellWord(%s) is %s", (text, expected) => {
  expect(canSpellWord({ text })).toBe(expected);
});

test.each([
  ["answer", "ANSWER"],
  ["answer", "ａｎｓｗｅｒ"],
  ["Monday", "monday"],
  ["o'clock", "oclock"],
  ["dining hall", "dininghall"],
  ["dining hall", "dining hall"],
])("accepts %s typed as %s", (text, input) => {
  expect(isSpellingCorrect(buildWord(text), input)).toBe(true);
});

test("accepts a listed American spelling", () => {
  expect(isSpellingCorrect(buildWord("metre", "meter"), "meter")).toBe(true);
});

test.each(["anser", "answers", ""])("rejects answer typed as '%s'", (input) => {
  expect(isSpellingCorrect(buildWord("answer"), input)).toBe(false);
});

test.each([
  ["digits and punctuation", "a1n?s", "ans"],
  ["Chinese characters", "an安", "an"],
  ["leading and repeated spaces", "  an  s", "an s"],
  ["letters beyond the word's length", "answering", "answer"],
])("filters out %s", (_title, input, expected) => {
  expect(filterSpellingInput(buildWord("answer"), input)).toBe(expected);
});

test.each(["an's'wer", "an s wer", "an\u2006s\u2006wer"])(
  "leaves the pinyin composition %s unchanged",
  (input) => {
    expect(filterSpellingInput(buildWord("answer"), input)).toBe(input);
  },
);

test("leaves room for a longer American spelling", () => {
  expect(filterSpellingInput(buildWord("skilful", "skillful"), "skillful")).toBe("skillful");
});

test.each([
  ["answer", 0, []],
  ["answer", 1, [0]],
  ["answer", 2, [0, 2, 4]],
  ["go", 2, [0]],
  ["I", 2, []],
])("hints at %s after %i wrong attempts", (text, wrongAttemptCount, expected) => {
  expect(getHintIndexes(buildWord(text), wrongAttemptCount)).toEqual(expected);
});

test.each([
  ["an omitted letter", "anser", { missedIndexes: [3], extraIndexes: [] }],
  ["a replaced letter", "answar", { missedIndexes: [4], extraIndexes: [4] }],
  ["an added letter", "annswer", { missedIndexes: [], extraIndexes: [2] }],
])("marks only %s", (_title, input, expected) => {
  expect(findSpellingErrors(buildWord("answer"), input)).toEqual(expected);
});

test("gives letter indexes to letters only", () => {
  const indexes = splitIntoCells("I'm ok").map((cells) => cells.map((cell) => cell.letterIndex));

  expect(indexes).toEqual([
    [0, null, 1],
    [2, 3],
  ]);
});
