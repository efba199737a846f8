/** Where a practice session takes its words from. */
export type PracticeSource =
  /** New words, mixed with words of the most recent lesson. */
  | { kind: "newWords" }
  /** New words, mixed with words of this lesson. */
  | { kind: "lesson"; lessonId: string }
  /** This word first, then as `newWords`. */
  | { kind: "word"; wordId: string }
  /** Only these words. */
  | { kind: "words"; wordIds: string[] }
  /** Only this unit's key words. */
  | { kind: "unit"; unitNumber: number };
