import { sortBy } from "es-toolkit";

/** `row` is the row number that a spreadsheet shows. */
export type SourceLocation = { file: string; row: number };

export type Diagnostic = { file: string; row: number | null; column?: string; message: string };

type DiagnosticLocation = Omit<Diagnostic, "message">;

/** Collects the errors and warnings of one run. */
export class Diagnostics {
  readonly errors: Diagnostic[] = [];
  readonly warnings: Diagnostic[] = [];
  private readonly invalidCells = new Set<string>();

  addError({ file, row }: DiagnosticLocation, message: string): void {
    this.errors.push({ file, row, message });
  }

  addErrors(errors: Diagnostic[]): void {
    this.errors.push(...errors);
  }

  /** Keeps only the first error of a cell, because later ones follow from it. */
  addCellError({ file, row }: SourceLocation, column: string, message: string): void {
    const cell = `${file}:${row}:${column}`;
    if (this.invalidCells.has(cell)) return;
    this.invalidCells.add(cell);
    this.errors.push({ file, row, column, message });
  }

  addWarning({ file, row }: DiagnosticLocation, message: string): void {
    this.warnings.push({ file, row, message });
  }

  hasErrors(): boolean {
    return this.errors.length > 0;
  }
}

/** Returns one line for each diagnostic, ordered by file and row. */
export function formatDiagnostics(diagnostics: Diagnostic[]): string[] {
  return sortBy(diagnostics, ["file", ({ row }) => row ?? 0]).map(
    ({ file, row, column, message }) => {
      const location = [file, row !== null && `row ${row}`, column && `column ${column}`];
      return `${location.filter(Boolean).join(", ")}: ${message}`;
    },
  );
}
