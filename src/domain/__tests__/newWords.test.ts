import { getBundledBookSource } from "@/src/data/bundledBook";
import { buildNewWord } from "@/src/testFixtures/builders";

import { isWordToken } from "../content";
import { isNewWordToken, sortNewWords } from "../newWords";

const tokens = getBundledBookSource().loadTokens().filter(isWordToken);

function listColouredSurfaces(wordId) {
  const colouredTokens = tokens.filter((token) => isNewWordToken(token, new Set([wordId])));
  return new Set(colouredTokens.map(({ surface }) => surface.toLowerCase()));
}

test("adding went colours go, goes and going", () => {
  const { wordId } = tokens.find(({ surface }) => surface === "went");

  expect(listColouredSurfaces(wordId)).toEqual(new Set(["go", "goes", "going", "went"]));
});

test("adding a phrase colours each of its words", () => {
  expect(listColouredSurfaces("dining hall")).toEqual(new Set(["dining", "hall"]));
});

test("adding a phrase does not colour its words elsewhere", () => {
  const token = tokens.find(({ wordId, phraseId }) => wordId === "look" && phraseId === null);

  expect(isNewWordToken(token, new Set(["look up"]))).toBe(false);
});

test.each([
  { order: "date", expected: ["cat", "ant", "bee"] },
  { order: "letter", expected: ["ant", "bee", "cat"] },
  { order: "mastery", expected: ["bee", "cat", "ant"] },
])("sorts by $order, with ties in alphabetical order", ({ order, expected }) => {
  const records = [
    buildNewWord({ wordId: "cat", addedAt: 2, mastery: 0 }),
    buildNewWord({ wordId: "bee", addedAt: 1, mastery: 0 }),
    buildNewWord({ wordId: "ant", addedAt: 1, mastery: 50 }),
  ];

  expect(sortNewWords(records, order).map(({ wordId }) => wordId)).toEqual(expected);
});
