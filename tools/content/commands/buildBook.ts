import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import type { AudioBuildOptions, AudioBuildResult, AudioInput } from "../audio/types";
import { compileBook } from "../book/compileBook";
import type { CompiledBook } from "../book/types";
import type { Diagnostics } from "../diagnostics";
import type { BookOptions } from "../options";
import { createAudioInput } from "../output/createAudioInput";
import { findStaleLine } from "../output/findStaleLine";
import { planClips } from "../output/planClips";
import { renderOutput } from "../output/renderOutput";
import { replaceFiles } from "../output/replaceFiles";
import { updateMissingWordsFile } from "../output/updateMissingWordsFile";
import { readTables } from "../tables/readTables";

type BuildDependencies = {
  buildAudio: (input: AudioInput, options: AudioBuildOptions) => Promise<AudioBuildResult>;
  onProgress: AudioBuildOptions["onProgress"];
  diagnostics: Diagnostics;
};

/** Returns null after an error, in which case the previous output is unchanged. */
export async function buildBook(
  options: BookOptions,
  { buildAudio, onProgress, diagnostics }: BuildDependencies,
): Promise<CompiledBook | null> {
  const tables = readTables(options, diagnostics);
  if (!tables) return null;
  const { book, missingWords } = compileBook(tables, diagnostics);
  updateMissingWordsFile(options.contentDirectory, missingWords, diagnostics);
  if (!book) return null;

  const plan = planClips(book.entries);
  const stagingDirectory = mkdtempSync(path.join(tmpdir(), "oriole-content-"));
  try {
    const audioInput = createAudioInput(book, plan.clips, options);
    const result = await buildAudio(audioInput, { stagingDirectory, onProgress });
    if (!result.isValid) {
      for (const problem of result.problems) diagnostics.addError(problem, problem.message);
      return null;
    }
    const stagedOutput = renderOutput(book, plan, result.audio, options)
      .filter((file) => findStaleLine(file) !== null)
      .map(({ targetPath, text }) => {
        const stagedPath = path.join(stagingDirectory, `output-${path.basename(targetPath)}`);
        writeFileSync(stagedPath, text);
        return { stagedPath, targetPath };
      });
    replaceFiles([...result.stagedFiles, ...stagedOutput], result.obsoletePaths);
    return book;
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}
