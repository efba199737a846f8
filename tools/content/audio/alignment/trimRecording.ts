import { clamp } from "es-toolkit";

import { findMaxLevel, getDurationMs } from "../signal/samples";
import type { SpeechSegment } from "../signal/speechSegment";
import { LevelProfile } from "./levelProfile";

const NOISE_MARGIN_DB = 10;
const MIN_SPEECH_TO_NOISE_DB = 10;
const MIN_THRESHOLD_DEPTH_DB = 20;
const MAX_THRESHOLD_DEPTH_DB = 40;
/** Longer than the closure of a stop consonant, so that the /s/ of "school" stays with its word. */
const MAX_CLOSURE_MS = 150;
/** A click is shorter than this, and a breath is quieter than MIN_THRESHOLD_DEPTH_DB. */
const MIN_VOWEL_MS = 60;
const LEADING_MARGIN_MS = 20;
const TRAILING_MARGIN_MS = 80;

/** Finds the speech in a recording of one word or example. Returns null if there is none. */
export function trimRecording(samples: Float32Array): SpeechSegment | null {
  const durationMs = getDurationMs(samples);
  const profile = new LevelProfile(samples);
  const { noiseDb } = profile;
  const peakDb = findMaxLevel(profile.getLevels({ startMs: 0, endMs: durationMs }));
  if (peakDb - noiseDb < MIN_SPEECH_TO_NOISE_DB) return null;

  const vowelDb = peakDb - MIN_THRESHOLD_DEPTH_DB;
  const thresholdDb = clamp(noiseDb + NOISE_MARGIN_DB, peakDb - MAX_THRESHOLD_DEPTH_DB, vowelDb);
  const spokenRanges = profile
    .findSounds({ startMs: 0, endMs: durationMs }, thresholdDb, MAX_CLOSURE_MS)
    .filter((sound) => profile.measureTimeAbove(sound, vowelDb) >= MIN_VOWEL_MS);
  const [first, last] = [spokenRanges[0], spokenRanges.at(-1)];
  if (!first || !last) return null;
  const cut = {
    startMs: Math.max(first.startMs - LEADING_MARGIN_MS, 0),
    endMs: Math.min(last.endMs + TRAILING_MARGIN_MS, durationMs),
  };
  return { samples, cut, speech: { startMs: first.startMs, endMs: last.endMs }, words: [] };
}
