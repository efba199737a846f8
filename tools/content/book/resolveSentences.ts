import { groupByKeys } from "../collections";
import type { Diagnostics } from "../diagnostics";
import type { Row, Tables } from "../tables/definitions";
import { type TextToken, tokenizeText } from "../text/tokenize";
import { type Annotation, assignAnnotations } from "./assignAnnotations";
import { getFormDetails } from "./buildEntries";
import type { Lexicon } from "./lexicon";
import { matchPhrases } from "./matchPhrases";
import type { EntryForm, ResolvedSentence, ResolvedToken } from "./types";

type TokenContext = {
  sentence: Row<"sentences">;
  surface: string;
  isSentenceStart: boolean;
  annotation: Annotation | undefined;
};

export type SentenceResolution = {
  sentences: ResolvedSentence[];
  /** The spelling of each word without an entry, in order of first use. */
  missingWords: string[];
};

export function resolveSentences(
  tables: Tables,
  lexicon: Lexicon,
  diagnostics: Diagnostics,
): SentenceResolution {
  const annotationsBySentenceId = groupByKeys(tables.annotations, (row) => [row.sentenceId]);
  const missingTokens: TokenContext[] = [];

  const sentences = tables.sentences.map((sentence) => {
    const textTokens = tokenizeText(sentence.en);
    if (!textTokens.some(({ isWord }) => isWord)) {
      diagnostics.addCellError(sentence, "en", `"${sentence.en}" contains no word`);
    }
    const rows = annotationsBySentenceId.get(sentence.id) ?? [];
    const annotations = assignAnnotations(textTokens, rows, diagnostics);
    const phrases = matchPhrases(textTokens, annotations, lexicon);

    const tokens = textTokens.map((token, index): ResolvedToken => {
      if (!token.isWord) return { ...token, word: null, phrase: null };
      const context = {
        sentence,
        surface: token.surface,
        isSentenceStart: isSentenceStart(textTokens, index),
        annotation: annotations.get(index),
      };
      const candidates = lexicon.findForms([token.surface]);
      if (candidates.length === 0) missingTokens.push(context);
      const word = candidates.length > 0 ? resolveWord(candidates, context, diagnostics) : null;
      return { ...token, word, phrase: phrases.get(index) ?? null };
    });
    return { ...sentence, tokens };
  });

  return { sentences, missingWords: reportMissingWords(missingTokens, diagnostics) };
}

/** True where any word would be capitalised: at the start, after a stop or an opening quote. */
function isSentenceStart(tokens: TextToken[], index: number): boolean {
  const previous = tokens[index - 1];
  if (!previous) return true;
  if (previous.isWord) return false;
  const isOpeningQuote = /['"]/.test(previous.surface) && !previous.hasTrailingSpace;
  return isOpeningQuote || /[.!?]/.test(previous.surface) || isSentenceStart(tokens, index - 1);
}

function resolveWord(
  candidates: EntryForm[],
  context: TokenContext,
  diagnostics: Diagnostics,
): ResolvedToken["word"] {
  const { sentence, surface, annotation } = context;
  const matches = filterByCase(filterByAnnotation(candidates, annotation), context);
  const [match] = matches;
  if (!match) {
    const message = `wordId and form match no entry of "${surface}"; expected ${describeForms(candidates)}`;
    diagnostics.addCellError(annotation ?? sentence, "wordId", message);
    return null;
  }
  if (matches.length > 1) {
    diagnostics.addError(
      sentence,
      `"${surface}" is ambiguous; add a row for sentence "${sentence.id}" to annotations.csv ` +
        `with ${describeForms(matches)}`,
    );
  }
  const senseIndex = match.entry.senses.findIndex(({ key }) => key === (annotation?.sense ?? null));
  if (annotation && senseIndex === -1) {
    const message = `senses.csv has no sense "${annotation.sense}" of wordId "${match.entry.id}"`;
    diagnostics.addCellError(annotation, "sense", message);
  }
  return { ...match, senseIndex };
}

function filterByAnnotation(candidates: EntryForm[], annotation?: Annotation): EntryForm[] {
  return candidates.filter(
    (form) =>
      (!annotation?.wordId || annotation.wordId === form.entry.id) &&
      (!annotation?.form || annotation.form === getFormName(form)),
  );
}

function filterByCase(candidates: EntryForm[], context: TokenContext): EntryForm[] {
  const exactMatches = candidates.filter((form) => getFormDetails(form).text === context.surface);
  const isCaseDecisive = !context.isSentenceStart || !/^\p{Lu}/u.test(context.surface);
  return isCaseDecisive && exactMatches.length > 0 ? exactMatches : candidates;
}

function getFormName(form: EntryForm): string {
  return getFormDetails(form).label ?? "base";
}

function describeForms(forms: EntryForm[]): string {
  return forms
    .map((form) => `wordId "${form.entry.id}" and form "${getFormName(form)}"`)
    .join(", or ");
}

/** Reports each word once, at its first use, and returns its dictionary spelling. */
function reportMissingWords(tokens: TokenContext[], diagnostics: Diagnostics): string[] {
  const usesByWord = groupByKeys(tokens, ({ surface }) => [surface.toLowerCase()]);
  return Array.from(usesByWord, ([lowercaseText, uses]) => {
    const text = uses.find((use) => !use.isSentenceStart)?.surface ?? lowercaseText;
    for (const { sentence } of uses.slice(0, 1)) {
      diagnostics.addError(sentence, `"${text}" has no entry in words.csv or forms.csv`);
    }
    return text;
  });
}
