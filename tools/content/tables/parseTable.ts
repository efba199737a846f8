import { CsvError, parse } from "csv-parse/sync";
import { maxBy } from "es-toolkit";

import type { Diagnostics, SourceLocation } from "../diagnostics";
import type { Column } from "./columns";
import type { TableDefinition, TableRow } from "./definitions";
import { normalizeName, normalizeSpacing } from "./normalizeText";

const DELIMITERS = [",", ";", "\t"];
const HEADER_SEARCH_ROW_COUNT = 50;
const CSV_OPTIONS = { relax_column_count: true, trim: true };

type Header = { delimiter: string; rowIndex: number; cells: string[] };

/** Returns null when the table's structure is unreadable. Invalid cells only add errors. */
export function parseTable<Definition extends TableDefinition>(
  text: string,
  definition: Definition,
  diagnostics: Diagnostics,
): TableRow<Definition>[] | null {
  const { file, columns } = definition;
  const lines = text.split(/\r\n|\r|\n/);
  const header = findHeader(lines, definition);
  if (!header) {
    const expected = Object.keys(columns).join(", ");
    diagnostics.addError({ file, row: null }, `no header row; expected the columns ${expected}`);
    return null;
  }
  if (!validateHeader(header, definition, diagnostics)) return null;
  const records = parseRecords(lines, header, file, diagnostics);
  if (!records) return null;

  const headerNames = header.cells.map(normalizeName);
  const indexedColumns = Object.entries(columns).map(([name, column]) => ({
    name,
    column,
    cellIndex: headerNames.indexOf(normalizeName(name)),
  }));

  return records.flatMap((record, index) => {
    const cells = record.map(normalizeSpacing);
    if (cells.every((cell) => cell === "")) return [];
    const location = { file, row: header.rowIndex + index + 2 };
    const surplusCell = cells.slice(header.cells.length).find(Boolean);
    if (surplusCell) {
      diagnostics.addError(
        location,
        `cell "${surplusCell}" is beyond the header's last column; a cell that contains the ` +
          `delimiter ${JSON.stringify(header.delimiter)} must be in double quotes`,
      );
    }
    const values = indexedColumns.map(({ name, column, cellIndex }) => [
      name,
      parseCell(cells[cellIndex] ?? "", name, column, location, diagnostics),
    ]);
    return [{ ...location, ...Object.fromEntries(values) }];
  });
}

/** Finds the delimiter and the row that name the most columns. Rows above it are titles. */
function findHeader(lines: string[], { columns }: TableDefinition): Header | undefined {
  const columnNames = Object.keys(columns).map(normalizeName);
  const candidates = lines.slice(0, HEADER_SEARCH_ROW_COUNT).flatMap((line, rowIndex) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parse(line, {
        ...CSV_OPTIONS,
        delimiter,
        skip_records_with_error: true,
      });
      // normalizeName would drop another delimiter, and read "words;;" as the name "words".
      const names = cells.filter((cell) => !/[,;\t]/.test(cell)).map(normalizeName);
      const matchCount = columnNames.filter((name) => names.includes(name)).length;
      return { delimiter, rowIndex, cells, matchCount };
    }),
  );
  return maxBy(
    candidates.filter(({ matchCount }) => matchCount > 0),
    ({ matchCount }) => matchCount,
  );
}

function validateHeader(
  header: Header,
  { file, columns }: TableDefinition,
  diagnostics: Diagnostics,
): boolean {
  const location = { file, row: header.rowIndex + 1 };
  const columnNames = Object.keys(columns).map(normalizeName);
  for (const cell of header.cells) {
    if (cell && !columnNames.includes(normalizeName(cell))) {
      diagnostics.addWarning(location, `unknown column "${cell}" is ignored`);
    }
  }
  const messages = Object.entries(columns).flatMap(([name, { isRequired }]) => {
    const count = header.cells.filter((cell) => normalizeName(cell) === normalizeName(name)).length;
    if (count > 1) return [`the header has column "${name}" ${count} times`];
    return count === 0 && isRequired ? [`the header lacks column "${name}"`] : [];
  });
  for (const message of messages) diagnostics.addError(location, message);
  return messages.length === 0;
}

function parseRecords(
  lines: string[],
  { delimiter, rowIndex }: Header,
  file: string,
  diagnostics: Diagnostics,
): string[][] | null {
  try {
    return parse(lines.slice(rowIndex + 1).join("\n"), { ...CSV_OPTIONS, delimiter });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    diagnostics.addError(
      { file, row: rowIndex + Number(error.records) + 2 },
      `invalid CSV quoting (${error.code}); a cell that contains a double quote must be in ` +
        `double quotes, with each inner double quote written twice`,
    );
    return null;
  }
}

function parseCell(
  cell: string,
  name: string,
  column: Column<unknown>,
  location: SourceLocation,
  diagnostics: Diagnostics,
): unknown {
  if (cell === "") {
    if (column.isRequired) diagnostics.addCellError(location, name, "the cell is empty");
    return column.fallback;
  }
  const result = column.schema.safeParse(cell);
  if (result.success) return result.data;
  const reason = result.error.issues[0]?.message;
  diagnostics.addCellError(location, name, `invalid value "${cell}": ${reason}`);
  return column.fallback;
}
