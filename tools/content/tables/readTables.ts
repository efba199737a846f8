import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { mapValues } from "es-toolkit";

import type { Diagnostics } from "../diagnostics";
import { type TableDefinition, TABLES, type Tables } from "./definitions";
import { parseTable } from "./parseTable";

const MAX_TABLE_BYTE_LENGTH = 10 * 1024 * 1024;

export type TableSource = { contentDirectory: string; encoding: string };

/** Returns null when a table is unreadable, since every reference to it would then be an error. */
export function readTables(source: TableSource, diagnostics: Diagnostics): Tables | null {
  const tables = mapValues(TABLES, (definition) => readTable(definition, source, diagnostics));
  return Object.values(tables).includes(null) ? null : (tables as Tables);
}

function readTable(
  definition: TableDefinition,
  { contentDirectory, encoding }: TableSource,
  diagnostics: Diagnostics,
): unknown[] | null {
  const reportError = (message: string) => {
    diagnostics.addError({ file: definition.file, row: null }, message);
    return null;
  };
  const filePath = path.join(contentDirectory, definition.file);
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) {
    return definition.isRequired ? reportError(`no such file in ${contentDirectory}`) : [];
  }
  if (stats.size > MAX_TABLE_BYTE_LENGTH) {
    return reportError(`the file has ${stats.size} bytes, which exceeds the limit of 10 MB`);
  }

  const bytes = readFileSync(filePath);
  const decoder = new TextDecoder(encoding, { fatal: true });
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch {
    return reportError(
      `the file is not valid ${decoder.encoding}. Chinese Excel saves CSV as GBK: save every ` +
        `table as "CSV UTF-8", or save every table as GBK and pass --encoding gbk (or gb18030)`,
    );
  }

  const rows = text.trim() === "" ? [] : parseTable(text, definition, diagnostics);
  if (rows?.length === 0 && definition.isRequired) return reportError("the table has no rows");
  return rows;
}
