import { compact, sumBy, windowed } from "es-toolkit";

import { getRequiredAt } from "../../collections";
import type { TimeRange } from "../types";
import { formatTime } from "./formatTime";
import type { LevelProfile } from "./levelProfile";
import type { AlignedSentence, Alignment, DecodedSentence } from "./types";

const MAX_EXTRA_SPEECH_BETWEEN_SENTENCES_MS = 150;
/** Larger, because a syllable that the decoder misses inside a sentence moves no cut. */
const MAX_EXTRA_SPEECH_BETWEEN_WORDS_MS = 400;
/** Correctly read sentences score about -2. */
const MIN_SCORE_PER_MS = -5;
/** A short text resembles some part of any long recording, so it must match more closely. */
const EXCERPT_MIN_SCORE_PER_MS = -3.5;
const MAX_EXCERPT_RATIO = 0.25;
const MAX_SENTENCE_DEPTH_DB = 20;
const PAUSE_SEARCH_MS = 40;

export type FoundSentence = { decoded: DecodedSentence; aligned: AlignedSentence };

type Finding = { timeMs: number; reason: string };

export function assessConfidence(
  sentences: (FoundSentence | null)[],
  profile: LevelProfile,
  region: TimeRange,
): Pick<Alignment, "problems" | "ignoredRanges"> {
  const allWords = compact(sentences).flatMap(({ decoded }) => decoded.words);
  const minSentenceDb = profile.getSpeechLevel(allWords) - MAX_SENTENCE_DEPTH_DB;
  const vowelDb = profile.getVowelThreshold(allWords);
  const textMs = sumBy(allWords, (word) => profile.measureTimeAbove(word, vowelDb));
  const isExcerpt = textMs < profile.measureTimeAbove(region, vowelDb) * MAX_EXCERPT_RATIO;
  const minScorePerMs = isExcerpt ? EXCERPT_MIN_SCORE_PER_MS : MIN_SCORE_PER_MS;

  function findExtraSpeech(gap: TimeRange, maxMs = MAX_EXTRA_SPEECH_BETWEEN_SENTENCES_MS) {
    if (profile.measureTimeAbove(gap, vowelDb) <= maxMs) return undefined;
    return profile.findSounds(gap, vowelDb, Infinity)[0];
  }

  function checkWords({ words, startMs }: DecodedSentence): Finding | null {
    for (const pair of windowed(words, 2)) {
      const gap = { startMs: getRequiredAt(pair, 0).endMs, endMs: getRequiredAt(pair, 1).startMs };
      const extra = findExtraSpeech(gap, MAX_EXTRA_SPEECH_BETWEEN_WORDS_MS);
      if (extra)
        return { timeMs: extra.startMs, reason: "it holds speech that is not in the text" };
    }
    const durationMs = sumBy(words, (word) => word.endMs - word.startMs);
    const scorePerMs = sumBy(words, ({ score }) => score) / durationMs;
    const isMatch = scorePerMs >= minScorePerMs && profile.getSpeechLevel(words) >= minSentenceDb;
    return isMatch ? null : { timeMs: startMs, reason: "the audio does not match the text" };
  }

  function checkGap(previous: FoundSentence, { decoded, aligned }: FoundSentence): Finding | null {
    const gap = { startMs: previous.aligned.speech.endMs, endMs: aligned.speech.startMs };
    const extra = findExtraSpeech(gap);
    if (extra || decoded.restartCount > 0) {
      const cause = decoded.restartCount > 0 ? "a retake" : "sound that is not in the text";
      const reason = `${cause} precedes it, and it seems to start at ${formatTime(gap.endMs)}`;
      return { timeMs: (extra ?? gap).startMs, reason };
    }
    const hasPause = profile
      .getLevels({ startMs: gap.startMs - PAUSE_SEARCH_MS, endMs: gap.endMs + PAUSE_SEARCH_MS })
      .some((level) => level <= vowelDb);
    return hasPause ? null : { timeMs: gap.endMs, reason: "no pause precedes it" };
  }

  let previousEndMs = region.startMs;
  const problems = sentences.flatMap((sentence, sentenceIndex) => {
    if (!sentence) {
      return { sentenceIndex, timeMs: previousEndMs, reason: "it is missing or incomplete" };
    }
    previousEndMs = sentence.aligned.speech.endMs;
    const previous = sentences[sentenceIndex - 1];
    const finding = checkWords(sentence.decoded) ?? (previous && checkGap(previous, sentence));
    return finding ? { sentenceIndex, ...finding } : [];
  });
  const firstStartMs = sentences[0]?.aligned.speech.startMs ?? region.startMs;
  const ignoredRanges = compact([
    findExtraSpeech({ startMs: region.startMs, endMs: firstStartMs }),
    findExtraSpeech({ startMs: previousEndMs, endMs: region.endMs }),
  ]);
  return { problems, ignoredRanges };
}
