import path from "node:path";

import type { AudioInput, AudioReadResult } from "../audio/types";
import { compileBook } from "../book/compileBook";
import type { CompiledBook } from "../book/types";
import type { Diagnostics } from "../diagnostics";
import type { BookOptions } from "../options";
import { createAudioInput } from "../output/createAudioInput";
import { findStaleLine } from "../output/findStaleLine";
import { planClips } from "../output/planClips";
import { renderOutput } from "../output/renderOutput";
import { readTables } from "../tables/readTables";

type CheckDependencies = {
  readBuiltAudio: (input: AudioInput) => Promise<AudioReadResult>;
  diagnostics: Diagnostics;
};

/** Validates the tables and compares the built output with them. Returns null after an error. */
export async function checkBook(
  options: BookOptions,
  { readBuiltAudio, diagnostics }: CheckDependencies,
): Promise<CompiledBook | null> {
  const { book } = compileBook(readTables(options, diagnostics), diagnostics);
  if (!book) return null;

  const plan = planClips(book.entries);
  const result = await readBuiltAudio(createAudioInput(book, plan.clips, options));
  if (!result.isValid) {
    diagnostics.addErrors(result.problems);
    return null;
  }
  for (const outputFile of renderOutput(book, plan, result.audio, options)) {
    const row = findStaleLine(outputFile);
    if (row === null) continue;
    const file = path.relative(options.contentDirectory, outputFile.targetPath);
    diagnostics.addError({ file, row }, "built output is missing or stale; run content:build");
  }
  return diagnostics.hasErrors() ? null : book;
}
