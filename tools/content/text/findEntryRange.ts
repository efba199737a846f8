import { minBy } from "es-toolkit";

import { getEndOffset, getMatchSurfaces, type TextToken, tokenizeText } from "./tokenize";

export type EntryMatch = {
  /** Index into the `texts` that were searched for. */
  textIndex: number;
  range: [number, number];
};

/**
 * Finds the first of `texts` (a headword and its forms) in `sentence`. Other words may separate the
 * words of a phrase, as in "look it up"; the match with the fewest of them is chosen.
 */
export function findEntryRange(sentence: string, texts: string[]): EntryMatch | undefined {
  const tokens = tokenizeText(sentence);
  const matches = texts.flatMap((text, textIndex) => {
    const surfaces = getMatchSurfaces(text).filter((surface) => !surface.startsWith(".."));
    return tokens.flatMap((firstToken, startIndex) => {
      const lastIndex = matchSubsequence(tokens, startIndex, surfaces);
      const lastToken = tokens[lastIndex];
      if (!lastToken) return [];
      const range: [number, number] = [firstToken.offset, getEndOffset(lastToken)];
      return [{ textIndex, range, gapCount: lastIndex - startIndex + 1 - surfaces.length }];
    });
  });
  const match = minBy(matches, ({ gapCount }) => gapCount);
  return match && { textIndex: match.textIndex, range: match.range };
}

/** Returns the index of the token that matches the last surface, or -1. */
function matchSubsequence(tokens: TextToken[], startIndex: number, surfaces: string[]): number {
  let matchCount = 0;
  for (let index = startIndex; index < tokens.length; index += 1) {
    if (tokens[index]?.surface.toLowerCase() === surfaces[matchCount]) matchCount += 1;
    if (matchCount === 0) break;
    if (matchCount === surfaces.length) return index;
  }
  return -1;
}
