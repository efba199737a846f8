import { clamp, mean } from "es-toolkit";

import { SAMPLE_RATE_HZ } from "@/src/domain/audioFormat";

import type { TimeRange } from "../types";

export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
export const LEVEL_WINDOW_MS = 10;

const DIGITAL_SILENCE_DB = -100;
const TARGET_LOUDNESS_DB = -19;
const MAX_PEAK_DB = -1;
/** Windows this far below the loudest are pauses, and do not count towards loudness. */
const LOUDNESS_GATE_DB = 25;
const FADE_MS = 5;

export function getDurationMs(samples: Float32Array): number {
  return Math.floor(samples.length / SAMPLES_PER_MS);
}

/** Returns the RMS level of each LEVEL_WINDOW_MS window, in dB relative to full scale. */
export function measureLevels(samples: Float32Array): number[] {
  const windowLength = LEVEL_WINDOW_MS * SAMPLES_PER_MS;
  return Array.from({ length: Math.floor(samples.length / windowLength) }, (_, index) => {
    const window = samples.subarray(index * windowLength, (index + 1) * windowLength);
    const windowMean = window.reduce((total, sample) => total + sample, 0) / windowLength;
    const energy = window.reduce((total, sample) => total + (sample - windowMean) ** 2, 0);
    return Math.max(10 * Math.log10(energy / windowLength), DIGITAL_SILENCE_DB);
  });
}

export function findMaxLevel(levels: number[]): number {
  return levels.reduce((max, level) => Math.max(max, level), DIGITAL_SILENCE_DB);
}

export function measureLoudness(samples: Float32Array): number {
  const levels = measureLevels(samples);
  const gateDb = findMaxLevel(levels) - LOUDNESS_GATE_DB;
  const powers = levels.filter((level) => level >= gateDb).map((level) => 10 ** (level / 10));
  return 10 * Math.log10(mean(powers));
}

/** Copies `range`, faded at both ends and scaled to the loudness that all of the app's audio shares. */
export function extractNormalized(samples: Float32Array, range: TimeRange): Float32Array {
  const excerpt = samples.subarray(range.startMs * SAMPLES_PER_MS, range.endMs * SAMPLES_PER_MS);
  const peak = excerpt.reduce((max, sample) => Math.max(max, Math.abs(sample)), Number.EPSILON);
  const gain = Math.min(
    10 ** ((TARGET_LOUDNESS_DB - measureLoudness(excerpt)) / 20),
    10 ** (MAX_PEAK_DB / 20) / peak,
  );
  const fadeLength = FADE_MS * SAMPLES_PER_MS;
  return excerpt.map((sample, index) => {
    const edgeDistance = Math.min(index, excerpt.length - 1 - index);
    return sample * gain * clamp(edgeDistance / fadeLength, 0, 1);
  });
}
