import { sortBy } from "es-toolkit";

import { groupByKeys } from "../collections";
import type { Diagnostics } from "../diagnostics";
import { createConflictIndex } from "../questions/conflictIndex";
import { generateQuestions } from "../questions/generateQuestions";
import type { Tables } from "../tables/definitions";
import { buildEntries } from "./buildEntries";
import { createLexicon } from "./lexicon";
import { resolveKeyWords } from "./resolveKeyWords";
import { resolveSentences } from "./resolveSentences";
import type { CompiledBook, ResolvedSentence, ResolvedUnit } from "./types";
import { validateRows } from "./validateRows";

/** `book` is null when `diagnostics` has an error. */
export type Compilation = { book: CompiledBook | null; missingWords: string[] };

export function compileBook(tables: Tables, diagnostics: Diagnostics): Compilation {
  validateRows(tables, diagnostics);
  const entries = buildEntries(tables, diagnostics);
  const { sentences, missingWords } = resolveSentences(tables, createLexicon(entries), diagnostics);
  const units = resolveUnits(tables, sentences, diagnostics);

  const conflicts = createConflictIndex(entries, tables.synonyms);
  const questions = generateQuestions(entries, conflicts, diagnostics);

  const [info] = tables.book;
  if (!info || diagnostics.hasErrors()) return { book: null, missingWords };
  const book = {
    info,
    units,
    characters: tables.characters,
    entries,
    synonymIds: new Map(entries.map((entry) => [entry.id, conflicts.getSynonymIds(entry)])),
    questions,
    pronunciations: tables.pronunciations,
  };
  return { book, missingWords };
}

function resolveUnits(
  tables: Tables,
  sentences: ResolvedSentence[],
  diagnostics: Diagnostics,
): ResolvedUnit[] {
  const sentencesByLessonId = groupByKeys(sentences, ({ lessonId }) => [lessonId]);
  const lessonsByUnit = groupByKeys(tables.lessons, ({ unit }) => [unit]);
  const keyWordsByUnit = groupByKeys(tables.keyWords, ({ unit }) => [unit]);

  return sortBy(tables.units, ["unit"]).map((row) => {
    const lessons = (lessonsByUnit.get(row.unit) ?? []).map((lesson) => ({
      ...lesson,
      sentences: sentencesByLessonId.get(lesson.id) ?? [],
    }));
    const keyWords = resolveKeyWords(keyWordsByUnit.get(row.unit) ?? [], lessons, diagnostics);
    return { ...row, lessons, keyWords };
  });
}
