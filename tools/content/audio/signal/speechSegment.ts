import { inRange } from "es-toolkit";

import type { TimeRange } from "../types";
import { findMaxLevel, getDurationMs, LEVEL_WINDOW_MS, measureLevels } from "./samples";

/** One sentence or clip of either kind of voice. All ranges are offsets into `samples`. */
export type SpeechSegment = {
  samples: Float32Array;
  /** What to keep: the speech, and a margin of silence for the fades. */
  cut: TimeRange;
  speech: TimeRange;
  words: TimeRange[];
};

const SPEECH_DYNAMIC_RANGE_DB = 46;
const MARGINS = { leadingMs: 10, trailingMs: 40 };

/** For noise-free samples that hold one utterance, somewhere inside `searchRange`. */
export function trimSilence(
  samples: Float32Array,
  searchRange: TimeRange,
  words: TimeRange[],
): SpeechSegment {
  const levels = measureLevels(samples);
  const thresholdDb = findMaxLevel(levels) - SPEECH_DYNAMIC_RANGE_DB;
  const isSpeech = (level: number, index: number) =>
    level > thresholdDb && inRange(index * LEVEL_WINDOW_MS, searchRange.startMs, searchRange.endMs);
  const speech = {
    startMs: levels.findIndex(isSpeech) * LEVEL_WINDOW_MS,
    endMs: (levels.findLastIndex(isSpeech) + 1) * LEVEL_WINDOW_MS,
  };
  return { samples, cut: addMargins(speech, MARGINS, samples), speech, words };
}

/** The result stays inside `samples`. */
export function addMargins(
  speech: TimeRange,
  { leadingMs, trailingMs }: { leadingMs: number; trailingMs: number },
  samples: Float32Array,
): TimeRange {
  return {
    startMs: Math.max(speech.startMs - leadingMs, 0),
    endMs: Math.min(speech.endMs + trailingMs, getDurationMs(samples)),
  };
}
