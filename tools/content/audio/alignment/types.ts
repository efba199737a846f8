import type { Utterance } from "../pronunciation/utterance";
import type { BoundaryCorrection, TimeRange } from "../types";
import type { DecodedWord } from "./pocketsphinx";

export type TranscriptSentence = BoundaryCorrection & { utterance: Utterance };

/** The decoder's words for the last reading of a sentence, and the range that they span. */
export type DecodedSentence = TimeRange & { words: DecodedWord[]; restartCount: number };

/** Offsets into the recording. */
export type AlignedSentence = { cut: TimeRange; speech: TimeRange; words: TimeRange[] };

export type AlignmentProblem = { sentenceIndex: number; timeMs: number; reason: string };

export type Alignment = {
  /** Null for a sentence that was not found, which is always among `problems`. */
  sentences: (AlignedSentence | null)[];
  problems: AlignmentProblem[];
  /** Sound before the first sentence or after the last: a title, music or credits. */
  ignoredRanges: TimeRange[];
};
