export type TextToken = {
  surface: string;
  /** Offset of the token's first character in the text. */
  offset: number;
  isWord: boolean;
  hasTrailingSpace: boolean;
};

const TITLE = String.raw`(?:Mrs?|Ms|Dr)\.`;
const INITIALISM = String.raw`(?:[A-Za-z]\.){2,}`;
const SEGMENT = String.raw`(?:\d+(?:[.,:]\d+)+|[\p{L}\p{M}\p{N}]+)`;
const COMPOUND = String.raw`${SEGMENT}(?:['’-]${SEGMENT})*`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?<word>${TITLE}|${INITIALISM}|${COMPOUND})|\.{2,}|\S`,
  "gu",
);

/** Splits a text whose spaces are single into words and punctuation marks. */
export function tokenizeText(text: string): TextToken[] {
  const tokens = Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    surface: match[0],
    offset: match.index,
    isWord: match.groups?.word !== undefined,
    hasTrailingSpace: text[match.index + match[0].length] === " ",
  }));
  return joinPossessiveApostrophes(tokens);
}

export function getEndOffset(token: TextToken): number {
  return token.offset + token.surface.length;
}

/** An apostrophe after "s" belongs to the word ("parents'") unless it ends an open quotation. */
function joinPossessiveApostrophes(tokens: TextToken[]): TextToken[] {
  const quotes = tokens.flatMap((token, index) => {
    if (!/^['‘’]$/.test(token.surface)) return [];
    const previous = tokens[index - 1];
    const isAttached = previous !== undefined && !previous.hasTrailingSpace;
    const isOpening = !isAttached || /^["“(]$/.test(previous.surface);
    return [{ index, isOpening, followsS: isAttached && /s$/i.test(previous.surface) }];
  });

  const possessiveIndexes = new Set<number>();
  let isInQuotation = false;
  quotes.forEach(({ index, isOpening, followsS }, quoteIndex) => {
    const isClosedLater = quotes[quoteIndex + 1]?.isOpening === false;
    if (followsS && (!isInQuotation || isClosedLater)) possessiveIndexes.add(index);
    else isInQuotation = isOpening;
  });

  return tokens.flatMap((token, index) => {
    if (possessiveIndexes.has(index)) return [];
    const apostrophe = possessiveIndexes.has(index + 1) ? tokens[index + 1] : undefined;
    if (!apostrophe) return [token];
    const { surface, hasTrailingSpace } = apostrophe;
    return [{ ...token, surface: token.surface + surface, hasTrailingSpace }];
  });
}

/** Returns the tokens from the first word to the last, in lowercase: how an entry is matched. */
export function getMatchSurfaces(text: string): string[] {
  const tokens = tokenizeText(text);
  const start = tokens.findIndex(({ isWord }) => isWord);
  const end = tokens.findLastIndex(({ isWord }) => isWord) + 1;
  return tokens.slice(start, end).map(({ surface }) => surface.toLowerCase());
}
