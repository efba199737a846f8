import { existsSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { stringify } from "csv-stringify/sync";

import type { Diagnostics } from "../diagnostics";
import { TABLES } from "../tables/definitions";

const FILE_NAME = "missing-words.csv";
const COLUMNS = Object.keys(TABLES.words.columns);
const EMPTY_CELLS = ",".repeat(COLUMNS.length - 2);

/** Lists `missingWords` as rows for words.csv. A file that an editor has filled in is kept. */
export function updateMissingWordsFile(
  contentDirectory: string,
  missingWords: string[],
  diagnostics: Diagnostics,
): void {
  const filePath = path.join(contentDirectory, FILE_NAME);
  const location = { file: FILE_NAME, row: null };
  if (existsSync(filePath) && isEdited(readFileSync(filePath, "utf8"))) {
    const message = "edited, so not rewritten; move its rows to words.csv, then delete it";
    diagnostics.addWarning(location, message);
  } else if (missingWords.length === 0) {
    rmSync(filePath, { force: true });
  } else {
    const rows = missingWords.map((text) => ({ id: text.toLowerCase(), text }));
    // Excel reads UTF-8 only after a byte-order mark.
    writeFileSync(filePath, stringify(rows, { header: true, columns: COLUMNS, bom: true }));
    const message = `lists the words without an entry (${rows.length}); fill in its rows and move them to words.csv`;
    diagnostics.addWarning(location, message);
  }
}

function isEdited(text: string): boolean {
  const rows = text.trim().split(/\r?\n/).slice(1);
  return !rows.every((row) => row.endsWith(EMPTY_CELLS));
}
