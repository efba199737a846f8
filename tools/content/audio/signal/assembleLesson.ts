import { clamp } from "es-toolkit";

import { FRAME_DURATION_MS } from "@/src/domain/audioFormat";

import type { SentenceTiming, TimeRange } from "../types";
import { ENCODER_DELAY_MS } from "./ffmpeg";
import { extractNormalized, SAMPLES_PER_MS } from "./samples";
import type { SpeechSegment } from "./speechSegment";

export const TRAILING_SILENCE_MS = 600;
/** The encoder appends this many frames to input that ends on a frame boundary. */
const ENCODER_PADDING_FRAME_COUNT = 2;

export type AssembledLesson = {
  samples: Float32Array;
  /** Offsets into the encoded file. */
  sentences: SentenceTiming[];
  durationMs: number;
};

/** Starts each segment on a frame boundary, so that the encoder's delay is its leading silence. */
export function assembleLesson(segments: SpeechSegment[]): AssembledLesson {
  let durationMs = 0;
  const placements = segments.map((segment) => {
    const timing = getSentenceTiming(segment, durationMs);
    durationMs = timing.endMs;
    return { segment, timing };
  });
  const inputDurationMs = durationMs - ENCODER_PADDING_FRAME_COUNT * FRAME_DURATION_MS;
  const samples = new Float32Array(inputDurationMs * SAMPLES_PER_MS);
  for (const { segment, timing } of placements) {
    samples.set(extractNormalized(segment.samples, segment.cut), timing.startMs * SAMPLES_PER_MS);
  }
  return { samples, sentences: placements.map(({ timing }) => timing), durationMs };
}

function getSentenceTiming({ cut, speech, words }: SpeechSegment, startMs: number): SentenceTiming {
  const offsetMs = startMs + ENCODER_DELAY_MS - cut.startMs;
  const frameCount = Math.ceil((cut.endMs + offsetMs + TRAILING_SILENCE_MS) / FRAME_DURATION_MS);
  const convertTime = (timeMs: number) => clamp(timeMs, speech.startMs, speech.endMs) + offsetMs;
  const convertWord = (word: TimeRange, index: number) => ({
    startMs: convertTime(index === 0 ? speech.startMs : word.startMs),
    endMs: convertTime(index === words.length - 1 ? speech.endMs : word.endMs),
  });
  return {
    startMs,
    endMs: frameCount * FRAME_DURATION_MS,
    speechStartMs: speech.startMs + offsetMs,
    speechEndMs: speech.endMs + offsetMs,
    words: words.map(convertWord),
  };
}
