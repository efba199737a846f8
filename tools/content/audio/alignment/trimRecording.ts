import { findMaxLevel, getDurationMs } from "../signal/samples";
import { addMargins, type SpeechSegment } from "../signal/speechSegment";
import { computeAudibilityThreshold, LevelProfile } from "./levelProfile";

const MIN_SPEECH_TO_NOISE_DB = 10;
const AUDIBILITY_LIMITS = { noiseMarginDb: 10, minDepthDb: 20, maxDepthDb: 40 };
/** Longer than the closure of a stop consonant, so that the /s/ of "school" stays with its word. */
const MAX_CLOSURE_MS = 150;
/** A click is shorter than this, and a breath is more than `minDepthDb` below the peak. */
const MIN_VOWEL_MS = 60;
const MARGINS = { leadingMs: 20, trailingMs: 80 };

/** Finds the speech in a recording of one word or example. Returns null if there is none. */
export function trimRecording(samples: Float32Array): SpeechSegment | null {
  const durationMs = getDurationMs(samples);
  const profile = new LevelProfile(samples);
  const { noiseDb } = profile;
  const peakDb = findMaxLevel(profile.getLevels({ startMs: 0, endMs: durationMs }));
  if (peakDb - noiseDb < MIN_SPEECH_TO_NOISE_DB) return null;

  const vowelDb = peakDb - AUDIBILITY_LIMITS.minDepthDb;
  const thresholdDb = computeAudibilityThreshold({ noiseDb, speechDb: peakDb }, AUDIBILITY_LIMITS);
  const spokenRanges = profile
    .findSounds({ startMs: 0, endMs: durationMs }, thresholdDb, MAX_CLOSURE_MS)
    .filter((sound) => profile.measureTimeAbove(sound, vowelDb) >= MIN_VOWEL_MS);
  const [first, last] = [spokenRanges[0], spokenRanges.at(-1)];
  if (!first || !last) return null;
  const speech = { startMs: first.startMs, endMs: last.endMs };
  return { samples, cut: addMargins(speech, MARGINS, samples), speech, words: [] };
}
