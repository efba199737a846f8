import { clamp } from "es-toolkit/math/clamp";

import { FRAME_DURATION_MS } from "./audioFormat";
import { isWordToken, type Sentence, type Token } from "./content";

export const REPEAT_COUNTS = [1, 2, 3] as const;
/** How many times shadowing plays each sentence. Null wherever shadowing is off. */
export type RepeatCount = (typeof REPEAT_COUNTS)[number];

/** A pupil repeats a sentence more slowly than it was read. */
const PAUSE_TO_SPEECH_RATIO = 1.3;
/** Longer than the slowest status interval, so that one status event falls after `stopMs`. */
const STOP_MARGIN_MS = 480;

/** A clip is one or more repetitions, each the sentence's audio followed by `pauseMs` of silence. */
export type ClipLayout = {
  sentence: Sentence;
  repetitionCount: number;
  pauseMs: number;
  repetitionMs: number;
  durationMs: number;
  /** The clip position at which the first repetition has been spoken. */
  speechEndMs: number;
  /** The clip position from which playback can stop without cutting anything short. */
  stopMs: number;
};

export type SentencePosition = {
  /** An offset into the lesson's audio, comparable with sentence and token times. */
  lessonTimeMs: number;
  /** 1-based. */
  repetitionNumber: number;
  isUserTurn: boolean;
  /** From 0 to 1 during the user's turn, otherwise 0. */
  turnProgress: number;
};

export function getClipLayout(sentence: Sentence, repeatCount: RepeatCount | null): ClipLayout {
  const repetitionCount = repeatCount ?? 1;
  const pauseMs = repeatCount === null ? 0 : getPauseMs(sentence);
  const repetitionMs = sentence.endMs - sentence.startMs + pauseMs;
  const durationMs = repetitionMs * repetitionCount;
  const speechEndMs = sentence.speechEndMs - sentence.startMs;
  const stopMs = Math.max(speechEndMs, durationMs - STOP_MARGIN_MS);
  return { sentence, repetitionCount, pauseMs, repetitionMs, durationMs, speechEndMs, stopMs };
}

function getPauseMs(sentence: Sentence): number {
  const speechMs = sentence.speechEndMs - sentence.speechStartMs;
  return Math.ceil((speechMs * PAUSE_TO_SPEECH_RATIO) / FRAME_DURATION_MS) * FRAME_DURATION_MS;
}

export function getSentencePosition(layout: ClipLayout, clipPositionMs: number): SentencePosition {
  const { sentence, repetitionMs, speechEndMs } = layout;
  const positionMs = clamp(clipPositionMs, 0, layout.durationMs - 1);
  const offsetMs = positionMs % repetitionMs;
  const isUserTurn = layout.pauseMs > 0 && offsetMs >= speechEndMs;
  return {
    lessonTimeMs: Math.min(sentence.startMs + offsetMs, sentence.endMs),
    repetitionNumber: Math.floor(positionMs / repetitionMs) + 1,
    isUserTurn,
    turnProgress: isUserTurn ? (offsetMs - speechEndMs) / (repetitionMs - speechEndMs) : 0,
  };
}

/** A word stays marked until the next one starts, so the mark does not flicker in short gaps. */
export function findSpokenTokenIndex(tokens: Token[], lessonTimeMs: number): number | null {
  const words = tokens.filter(isWordToken);
  if (words.every((word) => word.endMs <= lessonTimeMs)) return null;
  return words.filter((word) => word.startMs <= lessonTimeMs).at(-1)?.index ?? null;
}
