import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { mapValues } from "es-toolkit";

import type { Diagnostics } from "../diagnostics";
import type { BookOptions } from "../options";
import { type TableDefinition, TABLES, type Tables } from "./definitions";
import { parseTable } from "./parseTable";

const MAX_TABLE_BYTE_LENGTH = 10 * 1024 * 1024;

type TableSource = Pick<BookOptions, "contentDirectory" | "encoding" | "tableEncoding">;

/** An unreadable table has no rows. Checks that refer to it are skipped, since all would fail. */
export type TableSet = { tables: Tables; unreadableFiles: Set<string> };

export function readTables(source: TableSource, diagnostics: Diagnostics): TableSet {
  const unreadableFiles = new Set<string>();
  const tables = mapValues(TABLES, (definition) => {
    const rows = readTable(definition, source, diagnostics);
    if (!rows) unreadableFiles.add(definition.file);
    return rows ?? [];
  });
  return { tables: tables as Tables, unreadableFiles };
}

function readTable(
  definition: TableDefinition,
  { contentDirectory, encoding, tableEncoding }: TableSource,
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
  const decoder = new TextDecoder(tableEncoding[definition.file] ?? encoding, { fatal: true });
  let text: string;
  try {
    text = decoder.decode(bytes);
  } catch {
    return reportError(describeEncodingError(definition.file, decoder.encoding));
  }

  const rows = text.trim() === "" ? [] : parseTable(text, definition, diagnostics);
  if (rows?.length === 0 && definition.isRequired) return reportError("the table has no rows");
  return rows;
}

function describeEncodingError(file: string, encoding: string): string {
  const remedy =
    encoding === "utf-8"
      ? `Chinese Excel saves CSV as GBK: save it as "CSV UTF-8", or pass --table-encoding ` +
        `${file}=gbk (--encoding gbk applies to every table)`
      : `If it is UTF-8, pass --table-encoding ${file}=utf-8`;
  return `the file is not valid ${encoding}. ${remedy}`;
}
