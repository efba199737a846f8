import type { AudioProgress } from "../audio/types";
import type { CompiledBook } from "../book/types";
import { type Diagnostics, formatDiagnostics } from "../diagnostics";

const PROGRESS_INTERVAL_MS = 2000;
const STAGE_NAMES = { lessons: "Lesson audio", clips: "Word and example audio" };

/** Writes a line at most once an interval, so a short build prints none. */
export function createProgressReporter(
  writeLine: (line: string) => void,
  getTimeMs: () => number,
): (progress: AudioProgress) => void {
  let lastReportMs = getTimeMs();
  return ({ stage, doneCount, totalCount }) => {
    if (getTimeMs() - lastReportMs < PROGRESS_INTERVAL_MS) return;
    lastReportMs = getTimeMs();
    writeLine(`${STAGE_NAMES[stage]}: ${doneCount} of ${totalCount}`);
  };
}

/** Prints the diagnostics to stderr and a summary of the book to stdout, and sets the exit code. */
export function reportResult(book: CompiledBook | null, diagnostics: Diagnostics): void {
  for (const line of formatDiagnostics(diagnostics.errors)) console.error(`error: ${line}`);
  for (const line of formatDiagnostics(diagnostics.warnings)) console.error(`warning: ${line}`);
  if (!book) {
    console.error(`Errors: ${diagnostics.errors.length}. The built output is unchanged.`);
    process.exitCode = 1;
    return;
  }
  const lessons = book.units.flatMap((unit) => unit.lessons);
  const sentenceCount = lessons.flatMap((lesson) => lesson.sentences).length;
  console.log(
    `The built output is up to date. Units: ${book.units.length}, lessons: ${lessons.length}, ` +
      `sentences: ${sentenceCount}, words: ${book.entries.length}, questions: ${book.questions.length}.`,
  );
}
