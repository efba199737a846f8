import { expect, test } from "vitest";

import { tokenizeText } from "../tokenize";

const CASES = [
  ["'It's Mike's,' she said.", ["It's", "Mike's", "she", "said"]],
  ["I didn’t.", ["I", "didn’t"]],
  ["It's six o'clock.", ["It's", "six", "o'clock"]],
  ["I'm 1.65 metres.", ["I'm", "1.65", "metres"]],
  ["We ice-skate.", ["We", "ice-skate"]],
  ["Hello, Mr. Li.", ["Hello", "Mr.", "Li"]],
  ["P.E. is at 8:30 a.m.", ["P.E.", "is", "at", "8:30", "a.m."]],
  ["It's 2,000 km, not 2.", ["It's", "2,000", "km", "not", "2"]],
  ["My parents' café.", ["My", "parents'", "café"]],
  ["'I like cats' is right.", ["I", "like", "cats", "is", "right"]],
  ["'My parents' house,' he said.", ["My", "parents'", "house", "he", "said"]],
  ["Say 'cats' or 'dogs'.", ["Say", "cats", "or", "dogs"]],
  ['"Well... no - wait—yes!"', ["Well", "no", "wait", "yes"]],
];

test.each(CASES)("keeps the words of %s whole", (text, expectedWords) => {
  const words = tokenizeText(text).filter(({ isWord }) => isWord);

  expect(words.map(({ surface }) => surface)).toEqual(expectedWords);
});

test.each(CASES)("rejoins the tokens of %s exactly", (text) => {
  const parts = tokenizeText(text).map(
    (token) => token.surface + (token.hasTrailingSpace ? " " : ""),
  );

  expect(parts.join("")).toBe(text);
});
