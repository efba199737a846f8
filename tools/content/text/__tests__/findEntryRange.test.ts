import { expect, test } from "vitest";

import { findEntryRange } from "../findEntryRange";

test.each([
  ["Cats sleep.", ["cat", "cats"], "Cats"],
  ["The caterpillar saw a cat.", ["cat"], "cat"],
  ["We went camping.", ["go camping", "went camping"], "went camping"],
  ["Please look it up now.", ["look up"], "look it up"],
  ["Look! I can look up words.", ["look up"], "look up"],
  ["He is as tall as me.", ["as ... as"], "as tall as"],
  ["Oh, what's the matter, Mia?", ["What's the matter?"], "what's the matter"],
])("finds the entry in %s", (sentence, texts, expectedText) => {
  expect(sentence.slice(...findEntryRange(sentence, texts).range)).toBe(expectedText);
});

test("does not match a part of a word", () => {
  expect(findEntryRange("The caterpillar sleeps.", ["cat"])).toBeUndefined();
});
