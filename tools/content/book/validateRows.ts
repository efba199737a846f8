import type { Diagnostics, SourceLocation } from "../diagnostics";
import { TABLES, type Tables } from "../tables/definitions";
import type { TableSet } from "../tables/readTables";

/** The `phraseId` that undoes an automatic phrase match. */
export const NO_PHRASE = "none";

/** Reports duplicate ids, references to rows that do not exist, and empty units and lessons. */
export function validateRows(
  { tables, unreadableFiles }: TableSet,
  diagnostics: Diagnostics,
): void {
  function requireUnique<Row extends SourceLocation>(rows: Row[], ...columns: (keyof Row)[]) {
    const firstRows = new Map<string, number>();
    for (const row of rows) {
      const key = columns
        .filter((column) => row[column] !== null)
        .map((column) => `${String(column)} "${row[column]}"`)
        .join(", ");
      const firstRow = firstRows.get(key);
      if (firstRow === undefined) firstRows.set(key, row.row);
      else diagnostics.addCellError(row, String(columns[0]), `${key} duplicates row ${firstRow}`);
    }
  }

  function requireMatch<Row extends SourceLocation>(
    rows: Row[],
    column: keyof Row & string,
    target: { file: string; values: Set<unknown> },
  ) {
    if (unreadableFiles.has(target.file)) return;
    for (const row of rows) {
      const values = [row[column]].flat();
      const unmatched = values.filter((value) => value !== null && !target.values.has(value));
      if (unmatched.length === 0) continue;
      const message = `no row of ${target.file} has "${unmatched.join('" or "')}"`;
      diagnostics.addCellError(row, column, message);
    }
  }

  function getColumnValues<Name extends keyof Tables>(
    name: Name,
    column: keyof Tables[Name][number],
  ) {
    const rows: Tables[Name][number][] = tables[name];
    return { file: TABLES[name].file, values: new Set<unknown>(rows.map((row) => row[column])) };
  }

  for (const row of tables.book.slice(1)) diagnostics.addError(row, "expected only one row");

  requireUnique(tables.units, "unit");
  requireUnique(tables.characters, "id");
  requireUnique(tables.lessons, "id");
  requireUnique(tables.sentences, "id");
  requireUnique(tables.words, "id");
  requireUnique(tables.senses, "sense", "wordId");
  requireUnique(tables.forms, "text", "wordId", "label", "expansion");
  requireUnique(tables.annotations, "surface", "sentenceId", "occurrence");
  requireUnique(tables.keyWords, "wordId", "unit", "form");

  const unitNumbers = getColumnValues("units", "unit");
  const wordIds = getColumnValues("words", "id");
  requireMatch(tables.lessons, "unit", unitNumbers);
  requireMatch(tables.sentences, "lessonId", getColumnValues("lessons", "id"));
  requireMatch(tables.sentences, "speaker", getColumnValues("characters", "id"));
  requireMatch(tables.senses, "wordId", wordIds);
  requireMatch(tables.forms, "wordId", wordIds);
  requireMatch(tables.annotations, "sentenceId", getColumnValues("sentences", "id"));
  requireMatch(tables.annotations, "wordId", wordIds);
  requireMatch(
    tables.annotations.filter(({ phraseId }) => phraseId !== NO_PHRASE),
    "phraseId",
    wordIds,
  );
  requireMatch(tables.keyWords, "unit", unitNumbers);
  requireMatch(tables.keyWords, "wordId", wordIds);
  requireMatch(tables.synonyms, "words", wordIds);

  requireMatch(tables.units, "unit", getColumnValues("lessons", "unit"));
  requireMatch(tables.lessons, "id", getColumnValues("sentences", "lessonId"));

  for (const form of tables.forms) {
    if (form.label === "contraction" && form.expansion === null) {
      const message = `the cell is empty; contraction "${form.text}" needs its full form`;
      diagnostics.addCellError(form, "expansion", message);
    }
  }
}
