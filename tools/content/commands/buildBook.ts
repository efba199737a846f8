import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { validateLessonRecordings } from "../audio/recordings";
import type { AudioBuildOptions, AudioBuildResult, AudioInput } from "../audio/types";
import { compileBook } from "../book/compileBook";
import type { CompiledBook } from "../book/types";
import type { Diagnostics } from "../diagnostics";
import { type BookOptions, getRecordingsDirectory } from "../options";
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
  const { contentDirectory } = options;
  const tableSet = readTables(options, diagnostics);
  const { book, missingWords } = compileBook(tableSet, diagnostics);
  if (missingWords) updateMissingWordsFile(contentDirectory, missingWords, diagnostics);
  if (!book) {
    const lessonIds = tableSet.tables.lessons.map(({ id }) => id);
    if (lessonIds.length > 0) {
      const directory = getRecordingsDirectory(contentDirectory);
      diagnostics.addErrors(await validateLessonRecordings(directory, lessonIds));
    }
    return null;
  }

  const plan = planClips(book.entries);
  const stagingDirectory = mkdtempSync(path.join(tmpdir(), "oriole-content-"));
  try {
    const audioInput = createAudioInput(book, plan.clips, options);
    const result = await buildAudio(audioInput, { stagingDirectory, onProgress });
    if (!result.isValid) {
      diagnostics.addErrors(result.problems);
      return null;
    }
    for (const warning of result.warnings) diagnostics.addWarning(warning, warning.message);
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
