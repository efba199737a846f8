/** What the app stores about the pupil. Times are milliseconds since the Unix epoch. */

export type NewWord = {
  wordId: string;
  addedAt: number;
  correctCount: number;
  wrongCount: number;
  lastTestedAt: number | null;
  /** 0 to 100. */
  mastery: number;
  studySeconds: number;
};

export type Favourite = { lessonId: string; addedAt: number };

export type LessonProgress = {
  lessonId: string;
  playedSentenceIds: string[];
  /** Where the continue card resumes. Null before the first sentence and after the last. */
  lastSentenceId: string | null;
  /** A percentage. */
  clozeBestScore: number | null;
  studySeconds: number;
  lastOpenedAt: number;
};

export type StudySession = {
  id: string;
  lessonId: string | null;
  startedAt: number;
  endedAt: number;
  seconds: number;
  /** The part of `seconds` during which the lesson was playing. */
  listeningSeconds: number;
};

export const ATTEMPT_KINDS = ["test", "spelling", "cloze"] as const;
export type AttemptKind = (typeof ATTEMPT_KINDS)[number];

export type TestAttempt = {
  id: string;
  kind: AttemptKind;
  wordId: string | null;
  lessonId: string | null;
  correct: boolean;
  at: number;
};
