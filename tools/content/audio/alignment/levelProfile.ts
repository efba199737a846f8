import { clamp } from "es-toolkit";

import { SAMPLE_RATE_HZ } from "@/src/domain/audioFormat";

import { LEVEL_WINDOW_MS, measureLevels } from "../signal/samples";
import type { TimeRange } from "../types";

const RUMBLE_CUTOFF_HZ = 200;
const SPEECH_QUANTILE = 0.9;
const NOISE_QUANTILE = 0.1;
/** Breaths and page turns stay further below the level of speech than this. */
const VOWEL_DEPTH_DB = 14;
const VOWEL_NOISE_MARGIN_DB = 6;

/** A recording's level over time, without the rumble that would hide the pauses. */
export class LevelProfile {
  readonly noiseDb: number;
  private readonly levels: number[];

  constructor(samples: Float32Array) {
    this.levels = measureLevels(applyHighPass(applyHighPass(samples)));
    this.noiseDb = getQuantile(this.levels, NOISE_QUANTILE);
  }

  getLevels({ startMs, endMs }: TimeRange): number[] {
    return this.levels.slice(getWindowIndex(startMs), getWindowIndex(endMs));
  }

  getSpeechLevel(words: TimeRange[]): number {
    const levels = words.flatMap((word) => this.getLevels(word));
    return getQuantile(levels, SPEECH_QUANTILE);
  }

  /** The level above which a sound is as loud as a vowel of `words`. */
  getVowelThreshold(words: TimeRange[]): number {
    return Math.max(
      this.getSpeechLevel(words) - VOWEL_DEPTH_DB,
      this.noiseDb + VOWEL_NOISE_MARGIN_DB,
    );
  }

  measureTimeAbove(range: TimeRange, thresholdDb: number): number {
    return this.getLevels(range).filter((level) => level > thresholdDb).length * LEVEL_WINDOW_MS;
  }

  /** Returns the parts of `range` above the threshold, joined across gaps of up to `maxGapMs`. */
  findSounds(range: TimeRange, thresholdDb: number, maxGapMs: number): TimeRange[] {
    const sounds: TimeRange[] = [];
    this.getLevels(range).forEach((level, index) => {
      if (level <= thresholdDb) return;
      const startMs = (getWindowIndex(range.startMs) + index) * LEVEL_WINDOW_MS;
      const endMs = startMs + LEVEL_WINDOW_MS;
      const current = sounds.at(-1);
      if (current && startMs - current.endMs <= maxGapMs) current.endMs = endMs;
      else sounds.push({ startMs, endMs });
    });
    return sounds;
  }
}

/** `minDepthDb` and `maxDepthDb` bound the threshold's distance below the level of speech. */
type AudibilityLimits = { noiseMarginDb: number; minDepthDb: number; maxDepthDb: number };

/** The level above which a sound is distinct from the background noise. */
export function computeAudibilityThreshold(
  { noiseDb, speechDb }: { noiseDb: number; speechDb: number },
  { noiseMarginDb, minDepthDb, maxDepthDb }: AudibilityLimits,
): number {
  return clamp(noiseDb + noiseMarginDb, speechDb - maxDepthDb, speechDb - minDepthDb);
}

function getWindowIndex(timeMs: number): number {
  return Math.max(Math.round(timeMs / LEVEL_WINDOW_MS), 0);
}

function getQuantile(values: number[], quantile: number): number {
  return Float64Array.from(values).sort()[Math.floor((values.length - 1) * quantile)] ?? NaN;
}

function applyHighPass(samples: Float32Array): Float32Array {
  const coefficient = 1 / (1 + (2 * Math.PI * RUMBLE_CUTOFF_HZ) / SAMPLE_RATE_HZ);
  let output = 0;
  return samples.map((sample, index) => {
    output = coefficient * (output + sample - (samples[index - 1] ?? sample));
    return output;
  });
}
