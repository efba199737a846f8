import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { chunk } from "es-toolkit";

import { runProgram, withTemporaryDirectory } from "../runProgram";
import { encodeSamples } from "../signal/ffmpeg";
import type { TimeRange } from "../types";
import { getModelPath } from "./alignerDictionary";
import {
  FILLER_PHONES,
  FILLER_PROBABILITY_WITHIN_SENTENCE,
  formatGrammar,
  getFillerName,
  getWordName,
  parseWordName,
} from "./grammar";

const DECODER_FRAME_MS = 10;
const DECODER_INPUT_OPTIONS = ["-ar", "16000", "-f", "s16le"];
const SILENCE_PROBABILITY = "0.1";
/** Wide enough to keep a path that includes a word which the reader omitted. */
const BEAM = "1e-120";

/** `score` is the acoustic log-likelihood relative to the best state of each frame: 0 at best. */
export type DecodedWord = TimeRange & { wordIndex: number; score: number };

/** `variants` holds the pronunciations of each word of the text, and `wordCounts` divides them into sentences. */
export function decodeWords(
  samples: Float32Array,
  variants: string[][],
  wordCounts: number[],
): Promise<DecodedWord[]> {
  return withTemporaryDirectory(async (directory) => {
    const writeInput = async (name: string, text: string) => {
      await writeFile(path.join(directory, name), text);
      return path.join(directory, name);
    };
    const outputPath = path.join(directory, "segments");
    await encodeSamples(
      [{ samples, outputPath: path.join(directory, "audio.raw") }],
      DECODER_INPUT_OPTIONS,
    );
    await runProgram("pocketsphinx_batch", [
      ...["-hmm", getModelPath("en-us")],
      ...["-dict", await writeInput("words.dict", formatDictionary(variants))],
      ...["-fdict", await writeInput("fillers.dict", formatFillerDictionary())],
      ...["-fsg", await writeInput("text.fsg", formatGrammar(wordCounts))],
      ...["-ctl", await writeInput("files.ctl", "audio\n")],
      ...["-adcin", "yes", "-cepdir", directory, "-cepext", ".raw", "-hypseg", outputPath],
      ...[
        "-remove_silence",
        "no",
        "-bestpath",
        "no",
        "-fillprob",
        `${FILLER_PROBABILITY_WITHIN_SENTENCE}`,
      ],
      ...["-silprob", SILENCE_PROBABILITY, "-beam", BEAM, "-wbeam", BEAM, "-pbeam", BEAM],
    ]);
    return parseSegmentation(await readFile(outputPath, "utf8"));
  });
}

function formatDictionary(variants: string[][]): string {
  const lines = variants.flatMap((pronunciations, wordIndex) =>
    pronunciations.map(
      (phones, index) =>
        `${getWordName(wordIndex)}${index > 0 ? `(${index + 1})` : ""} ${phones}\n`,
    ),
  );
  return lines.join("");
}

function formatFillerDictionary(): string {
  const fillers = FILLER_PHONES.map((phone) => `${getFillerName(phone)} ${phone}\n`);
  return `${fillers.join("")}<s> SIL\n</s> SIL\n<sil> SIL\n`;
}

/** The line is a header of 9 fields, then "startFrame acousticScore languageScore word" for each segment, then the last frame. */
function parseSegmentation(line: string): DecodedWord[] {
  const segments = chunk(line.trim().split(/\s+/).slice(9), 4);
  return segments.flatMap(([startFrame, score, , name = ""], index) => {
    const wordIndex = parseWordName(name);
    if (wordIndex === null) return [];
    return {
      wordIndex,
      score: Number(score),
      startMs: Number(startFrame) * DECODER_FRAME_MS,
      endMs: Number(segments[index + 1]?.[0]) * DECODER_FRAME_MS,
    };
  });
}
