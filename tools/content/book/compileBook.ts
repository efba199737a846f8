import { sortBy } from "es-toolkit";

import { groupByKeys } from "../collections";
import type { Diagnostics } from "../diagnostics";
import { createConflictIndex } from "../questions/conflictIndex";
import { generateQuestions } from "../questions/generateQuestions";
import { type TableName, TABLES, type Tables } from "../tables/definitions";
import type { TableSet } from "../tables/readTables";
import { buildEntries } from "./buildEntries";
import { findPhraseOnlyWords } from "./findPhraseOnlyWords";
import { createLexicon } from "./lexicon";
import { resolveKeyWords } from "./resolveKeyWords";
import { resolveSentences } from "./resolveSentences";
import type { CompiledBook, ResolvedSentence, ResolvedUnit } from "./types";
import { validateRows } from "./validateRows";

export type Compilation = {
  /** Null when `diagnostics` has an error. */
  book: CompiledBook | null;
  /** Null when a table that decides them is unreadable. */
  missingWords: string[] | null;
};

/** Runs every check whose tables are readable. */
export function compileBook(tableSet: TableSet, diagnostics: Diagnostics): Compilation {
  const { tables, unreadableFiles } = tableSet;
  const areReadable = (...names: TableName[]) =>
    names.every((name) => !unreadableFiles.has(TABLES[name].file));

  validateRows(tableSet, diagnostics);
  if (!areReadable("words", "forms", "senses")) return { book: null, missingWords: null };
  const entries = buildEntries(tables, diagnostics);
  if (!areReadable("sentences", "annotations")) return { book: null, missingWords: null };
  const { sentences, missingWords } = resolveSentences(tables, createLexicon(entries), diagnostics);
  if (!areReadable("lessons")) return { book: null, missingWords };
  const units = resolveUnits(tables, sentences, diagnostics);

  const conflicts = createConflictIndex(entries, tables.synonyms);
  const questions = generateQuestions(
    entries,
    { conflicts, phraseOnlyWords: findPhraseOnlyWords(sentences) },
    diagnostics,
  );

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
