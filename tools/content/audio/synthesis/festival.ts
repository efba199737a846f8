import { writeFile } from "node:fs/promises";
import path from "node:path";

import { runProgram } from "../runProgram";
import { parseSegments, type SynthesizedFile, type SynthesizerWord } from "./synthesizerWords";

/** One process synthesises the whole batch, because festival is slow to start. */
export async function runFestival(
  utterances: SynthesizerWord[][],
  outputDirectory: string,
): Promise<SynthesizedFile[]> {
  if (utterances.length === 0) return [];
  const getWavPath = (index: number) => path.join(outputDirectory, `festival-${index}.wav`);
  const batchPath = path.join(outputDirectory, "batch.scm");
  const calls = utterances.map((words, index) => formatCall(words, getWavPath(index)));
  await writeFile(batchPath, calls.join("\n"));
  const libraryPath = path.join(__dirname, "festival.scm");
  const lines = (await runProgram("festival", ["--batch", libraryPath, batchPath])).split("\n");
  return utterances.map((_, index) => ({
    wavPath: getWavPath(index),
    segments: parseSegments(lines[index] ?? ""),
  }));
}

function formatCall(words: SynthesizerWord[], wavPath: string): string {
  const text = quoteString(words.map(({ token }) => token).join(" "));
  const phonemeStrings = words.map(({ phonemes }) =>
    phonemes ? quoteString(phonemes.join(" ")) : "nil",
  );
  return `(synthesize ${text} (list ${phonemeStrings.join(" ")}) ${quoteString(wavPath)})`;
}

function quoteString(text: string): string {
  return `"${text.replace(/["\\]/g, "\\$&")}"`;
}
