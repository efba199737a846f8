import { inRange } from "es-toolkit";

import type { Utterance } from "../pronunciation/utterance";
import { extractNormalized } from "../signal/samples";
import type { TimeRange } from "../types";
import { getPronunciationVariants } from "./alignerDictionary";
import { assessConfidence } from "./assessConfidence";
import { findBoundaries } from "./findBoundaries";
import { getSentenceOffsets } from "./grammar";
import type { LevelProfile } from "./levelProfile";
import { type DecodedWord, decodeWords } from "./pocketsphinx";
import type { Alignment, DecodedSentence } from "./types";

/** Finds `utterances`, in order, inside `region` of the recording. */
export async function alignRegion(
  samples: Float32Array,
  profile: LevelProfile,
  region: TimeRange,
  utterances: Utterance[],
): Promise<Alignment> {
  const wordCounts = utterances.map((utterance) => utterance.length);
  const variants = await getPronunciationVariants(utterances.flat());
  const words = await decodeWords(extractNormalized(samples, region), variants, wordCounts);
  const decodedSentences = groupSentences(
    words.map((word) => ({
      ...word,
      startMs: word.startMs + region.startMs,
      endMs: word.endMs + region.startMs,
    })),
    wordCounts,
  );
  const foundSentences = decodedSentences.map((decoded, index) => {
    if (!decoded) return null;
    const [previous, next] = [decodedSentences[index - 1], decodedSentences[index + 1]];
    const aligned = findBoundaries(decoded, profile, {
      startMs: previous ? (previous.endMs + decoded.startMs) / 2 : region.startMs,
      endMs: next ? (decoded.endMs + next.startMs) / 2 : region.endMs,
    });
    return { decoded, aligned };
  });
  return {
    sentences: foundSentences.map((sentence) => sentence?.aligned ?? null),
    ...assessConfidence(foundSentences, profile, region),
  };
}

function groupSentences(words: DecodedWord[], wordCounts: number[]): (DecodedSentence | null)[] {
  const offsets = getSentenceOffsets(wordCounts);
  return wordCounts.map((wordCount, sentenceIndex) => {
    const offset = offsets[sentenceIndex] ?? 0;
    const readWords = words.filter(({ wordIndex }) =>
      inRange(wordIndex, offset, offset + wordCount),
    );
    const lastReading = readWords.slice(-wordCount);
    const [first, last] = [lastReading[0], lastReading.at(-1)];
    if (!first || last?.wordIndex !== offset + wordCount - 1) return null;
    const restartCount = readWords.filter(({ wordIndex }) => wordIndex === offset).length - 1;
    return { startMs: first.startMs, endMs: last.endMs, words: lastReading, restartCount };
  });
}
