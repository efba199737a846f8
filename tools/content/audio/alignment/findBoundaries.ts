import { clamp, median } from "es-toolkit";

import { LEVEL_WINDOW_MS } from "../signal/samples";
import type { TimeRange } from "../types";
import { computeAudibilityThreshold, type LevelProfile } from "./levelProfile";
import type { AlignedSentence, DecodedSentence } from "./types";

const NOISE_WINDOW_MS = 300;
const AUDIBILITY_LIMITS = { noiseMarginDb: 8, minDepthDb: 15, maxDepthDb: 35 };
const MAX_EXTENSION_MS = 120;

const MAX_SYLLABLE_GAP_MS = 100;
const MAX_ATTACHED_SOUND_MS = 400;

const LEADING_MARGIN_MS = 30;
const TRAILING_MARGIN_MS = 120;
/** A weak consonant such as /f/ can lie below the noise, so the cut follows the decoder this far. */
const MAX_INAUDIBLE_MS = 100;

/**
 * The decoder's boundaries can include silence or omit the decay of a sound, so this moves them
 * to where the level crosses the background. The result stays inside `limits`.
 */
export function findBoundaries(
  decoded: DecodedSentence,
  profile: LevelProfile,
  limits: TimeRange,
): AlignedSentence {
  const { startMs, endMs } = includeAttachedSounds(decoded, profile, limits);
  const speechDb = profile.getSpeechLevel(decoded.words);
  const inside = profile.getLevels({ startMs, endMs });
  const before = profile.getLevels(
    restrictRange({ startMs: startMs - NOISE_WINDOW_MS, endMs: startMs }, limits),
  );
  const after = profile.getLevels(
    restrictRange({ startMs: endMs, endMs: endMs + NOISE_WINDOW_MS }, limits),
  );
  const speech = {
    startMs: startMs - measureExtension(before.reverse(), inside, speechDb),
    endMs: endMs + measureExtension(after, [...inside].reverse(), speechDb),
  };
  const cut = {
    startMs: clamp(startMs, speech.startMs - MAX_INAUDIBLE_MS, speech.startMs) - LEADING_MARGIN_MS,
    endMs: Math.max(endMs, speech.endMs) + TRAILING_MARGIN_MS,
  };
  return {
    speech: restrictRange(speech, limits),
    cut: restrictRange(cut, limits),
    words: decoded.words.map((word) => restrictRange(word, limits)),
  };
}

/** The decoder takes a syllable that it did not expect, typically of a name, for a filler. */
function includeAttachedSounds(
  { startMs, endMs, words }: DecodedSentence,
  profile: LevelProfile,
  limits: TimeRange,
): TimeRange {
  const searchMs = MAX_ATTACHED_SOUND_MS + 2 * MAX_SYLLABLE_GAP_MS;
  const sounds = profile.findSounds(
    restrictRange({ startMs: startMs - searchMs, endMs: endMs + searchMs }, limits),
    profile.getVowelThreshold(words),
    MAX_SYLLABLE_GAP_MS,
  );
  const soundStartMs = sounds.find((sound) => sound.endMs > startMs)?.startMs ?? startMs;
  const soundEndMs = sounds.findLast((sound) => sound.startMs < endMs)?.endMs ?? endMs;
  return {
    startMs:
      startMs - soundStartMs > MAX_ATTACHED_SOUND_MS ? startMs : Math.min(startMs, soundStartMs),
    endMs: soundEndMs - endMs > MAX_ATTACHED_SOUND_MS ? endMs : Math.max(endMs, soundEndMs),
  };
}

/** Both lists of levels run away from the boundary. A negative result moves the boundary inwards. */
function measureExtension(outside: number[], inside: number[], speechDb: number): number {
  const noiseDb = outside.length > 0 ? median(outside) : -Infinity;
  const thresholdDb = computeAudibilityThreshold({ noiseDb, speechDb }, AUDIBILITY_LIMITS);
  const silentCount = inside.findIndex((level) => level > thresholdDb);
  if (silentCount > 0) return -silentCount * LEVEL_WINDOW_MS;
  const audibleCount = outside.findIndex((level) => level <= thresholdDb);
  return clamp(audibleCount * LEVEL_WINDOW_MS, 0, MAX_EXTENSION_MS);
}

function restrictRange({ startMs, endMs }: TimeRange, limits: TimeRange): TimeRange {
  return { startMs: Math.max(startMs, limits.startMs), endMs: Math.min(endMs, limits.endMs) };
}
