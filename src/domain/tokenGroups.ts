import type { Token } from "./content";

/**
 * Splits a sentence at its spaces. A line wraps only between groups, so it never starts with
 * closing punctuation or ends with an opening quote.
 */
export function groupTokensBySpace(tokens: Token[]): Token[][] {
  const groups: Token[][] = [];
  let group: Token[] = [];
  for (const token of tokens) {
    group.push(token);
    if (token.hasTrailingSpace) {
      groups.push(group);
      group = [];
    }
  }
  return group.length > 0 ? [...groups, group] : groups;
}
