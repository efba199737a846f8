import path from "node:path";

import type { Phonemes } from "../pronunciation/phonemes";
import { runProgram } from "../runProgram";
import {
  parseSegments,
  PAUSE,
  type PhoneSegment,
  type SynthesizedFile,
  type SynthesizerWord,
} from "./synthesizerWords";

/** About 155 words a minute. Slower speech is less intelligible. */
const DURATION_STRETCH = 1.266;

export async function runFlite(
  utterances: SynthesizerWord[][],
  outputDirectory: string,
): Promise<SynthesizedFile[]> {
  const files: SynthesizedFile[] = [];
  for (const [index, words] of utterances.entries()) {
    const wavPath = path.join(outputDirectory, `flite-${index}.wav`);
    const output = await runProgram("flite", [
      ...["-voice", "rms", "--setf", `duration_stretch=${DURATION_STRETCH}`],
      ...["-ssml", "-psdur", "-t", words.map(formatSsmlWord).join(" "), "-o", wavPath],
    ]);
    // flite prints a line for each sentence of the text, with times that restart at zero.
    const segments: PhoneSegment[] = [];
    for (const line of output.split("\n")) {
      segments.push(...parseSegments(line, segments.at(-1)?.endMs));
    }
    files.push({ wavPath, segments });
  }
  return files;
}

function formatSsmlWord({ token, phonemes }: SynthesizerWord, index: number): string {
  // flite speaks adjacent words with equal ph attributes only once, as in "maybe, maybe".
  const padding = index % 2 === 0 ? "" : " ";
  return phonemes ? `<phoneme ph="${padding}${phonemes.join(" ")}">${token}</phoneme>` : token;
}

/** Applies flite's rules for spelling, numerals and abbreviations. */
export async function predictPhonemes(word: string): Promise<Phonemes> {
  const output = await runProgram("flite", ["-psdur", "-t", word, "-o", "none"]);
  return parseSegments(output)
    .map(({ name }) => name)
    .filter((name) => name !== PAUSE);
}
