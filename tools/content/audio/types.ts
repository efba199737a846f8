import type { FormLabel, Lesson } from "@/src/domain/content";

import type { SourceLocation } from "../diagnostics";

export type Voice = "male" | "female";

/** A word or phrase inside a text, with the dictionary entry that says how it sounds there. */
export type WordInput = {
  /** Character range [start, end) in the text. */
  range: [number, number];
  /** Of the form when the word is a form, otherwise of the headword. */
  phonetic: string;
  phoneticUs: string | null;
  formLabel: FormLabel | null;
};

/** An editor's boundaries, as offsets into the lesson's recording. */
export type BoundaryCorrection = { speechStartMs: number | null; speechEndMs: number | null };

export type SentenceInput = BoundaryCorrection & {
  id: string;
  /** 1-based row in sentences.csv, for error messages. */
  row: number;
  text: string;
  voice: Voice;
  /** One for each word token, in order. */
  words: WordInput[];
};

export type LessonInput = {
  id: string;
  location: SourceLocation;
  audioKey: string;
  sentences: SentenceInput[];
};

/** A headword, a form or an example. */
export type ClipInput = {
  /** Unique, and valid as an Android resource name. Also the base name of its recording. */
  audioKey: string;
  location: SourceLocation;
  text: string;
  isExample: boolean;
  /** The whole text, or in an example the word that it illustrates. */
  word: WordInput;
};

/** A row of pronunciations.csv. An empty `form` or `audioKey` does not restrict the row. */
export type PronunciationRow = {
  row: number;
  text: string;
  /** A form label, or "base" for the headword. */
  form: string;
  audioKey: string;
  phonemes: string;
};

export type AudioInput = {
  lessons: LessonInput[];
  clips: ClipInput[];
  pronunciations: PronunciationRow[];
  /** Holds `<lesson id>.<extension>` and `words/<audioKey>.<extension>`. Need not exist. */
  recordingsDirectory: string;
  /** The previous build's lesson audio and manifests. Only read. */
  lessonAudioDirectory: string;
  /** The previous build's clips. Only read. */
  clipAudioDirectory: string;
};

export type AudioProgress = { stage: "lessons" | "clips"; doneCount: number; totalCount: number };

export type AudioBuildOptions = {
  /** An empty directory for new files. The caller deletes it. */
  stagingDirectory: string;
  onProgress: (progress: AudioProgress) => void;
};

export type TimeRange = { startMs: number; endMs: number };

export type SentenceTiming = TimeRange & {
  speechStartMs: number;
  speechEndMs: number;
  /** Parallel to `SentenceInput.words`. */
  words: TimeRange[];
};

type LessonAudio = Pick<
  Lesson,
  "id" | "audioKey" | "audioVersion" | "sha256" | "timingHash" | "byteLength" | "durationMs"
> & {
  isRecorded: boolean;
  /** Parallel to `LessonInput.sentences`. */
  sentences: SentenceTiming[];
};

type ClipAudio = { audioKey: string; isRecorded: boolean };

/** Parallel to the input's `lessons` and `clips`. */
export type BookAudio = { lessons: LessonAudio[]; clips: ClipAudio[] };

/** `file` is relative to the content directory. */
export type AudioProblem = { file: string; row: number | null; message: string };

export type StagedFile = { stagedPath: string; targetPath: string };

type AudioFailure = { isValid: false; problems: AudioProblem[] };

export type AudioBuildResult =
  | AudioFailure
  | {
      isValid: true;
      audio: BookAudio;
      stagedFiles: StagedFile[];
      obsoletePaths: string[];
      warnings: AudioProblem[];
    };

export type AudioReadResult = AudioFailure | { isValid: true; audio: BookAudio };
