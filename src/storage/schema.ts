import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { ATTEMPT_KINDS } from "../domain/records";

// Book ids are not foreign keys: a record is kept when a later edition drops its lesson or word.

export const newWords = sqliteTable("new_words", {
  wordId: text().primaryKey(),
  addedAt: integer().notNull(),
  correctCount: integer().notNull().default(0),
  wrongCount: integer().notNull().default(0),
  lastTestedAt: integer(),
  mastery: integer().notNull().default(0),
  studySeconds: integer().notNull().default(0),
});

export const favourites = sqliteTable("favourites", {
  lessonId: text().primaryKey(),
  addedAt: integer().notNull(),
});

export const lessonProgress = sqliteTable("lesson_progress", {
  lessonId: text().primaryKey(),
  playedSentenceIds: text({ mode: "json" }).$type<string[]>().notNull().default([]),
  lastSentenceId: text(),
  clozeBestScore: integer(),
  studySeconds: integer().notNull().default(0),
  lastOpenedAt: integer().notNull(),
});

export const studySessions = sqliteTable(
  "study_sessions",
  {
    id: text().primaryKey(),
    lessonId: text(),
    startedAt: integer().notNull(),
    endedAt: integer().notNull(),
    seconds: integer().notNull(),
    listeningSeconds: integer().notNull().default(0),
  },
  (table) => [index("study_sessions_by_start").on(table.startedAt, table.seconds)],
);

export const testAttempts = sqliteTable(
  "test_attempts",
  {
    id: text().primaryKey(),
    kind: text({ enum: ATTEMPT_KINDS }).notNull(),
    wordId: text(),
    lessonId: text(),
    correct: integer({ mode: "boolean" }).notNull(),
    at: integer().notNull(),
  },
  (table) => [
    index("test_attempts_by_time").on(table.at),
    index("test_attempts_by_word").on(table.wordId, table.at),
  ],
);
