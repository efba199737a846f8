import { readFile, stat } from "node:fs/promises";

import { deburr } from "es-toolkit";

import { normalizeEnglish } from "../../tables/normalizeText";
import { tokenizeText } from "../../text/tokenize";
import type { TranscriptSentence } from "./types";

/** Several times what can be read aloud in the longest recording. */
const MAX_TRANSCRIPT_BYTE_LENGTH = 100_000;

export type TranscriptLine = TranscriptSentence & { text: string };

/** Reads one sentence from each line that is not blank. */
export async function readTranscript(filePath: string): Promise<TranscriptLine[]> {
  const { size } = await stat(filePath);
  if (size > MAX_TRANSCRIPT_BYTE_LENGTH) {
    throw new Error(
      `transcript "${filePath}" has ${size} bytes, which exceeds the limit of ${MAX_TRANSCRIPT_BYTE_LENGTH}`,
    );
  }
  const lines = decodeText(await readFile(filePath), filePath).split(/\r\n|\r|\n/);
  const sentences = lines.flatMap((line, lineIndex) => {
    const normalizedLine = normalizeEnglish(line);
    if (normalizedLine === "") return [];
    const utterance = tokenizeText(normalizedLine)
      .filter(({ surface }) => /[a-z\d]/i.test(deburr(surface)))
      .map(({ surface }) => ({ text: surface, phonemes: null, punctuation: "" }));
    if (utterance.length === 0) {
      throw new Error(
        `line ${lineIndex + 1} of transcript "${filePath}" has no English word: "${line}"`,
      );
    }
    return { text: line.trim(), utterance, speechStartMs: null, speechEndMs: null };
  });
  if (sentences.length === 0) throw new Error(`transcript "${filePath}" has no sentences`);
  return sentences;
}

function decodeText(bytes: Buffer, filePath: string): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`transcript "${filePath}" is not valid utf-8; save it as UTF-8 text`);
  }
}
