import { eq, sql } from "drizzle-orm";

import { computeScore, type Answer, type SavedAnswer } from "@/src/domain/practice/answers";
import { applyAnswer } from "@/src/domain/practice/mastery";
import type { AttemptKind } from "@/src/domain/records";

import type { Database, QueryBuilder } from "./database";
import { upsertLessonProgress } from "./progressRepository";
import { newWords, testAttempts } from "./schema";

export type AnswerBatch = { kind: AttemptKind; lessonId: string | null; answers: Answer[] };

type Dependencies = { getTime: () => number; createId: () => string };

export function createAttemptRepository(database: Database, { getTime, createId }: Dependencies) {
  async function insertAnswers(db: QueryBuilder, { kind, lessonId, answers }: AnswerBatch) {
    const at = getTime();
    const savedAnswers: SavedAnswer[] = [];
    for (const { wordId, isCorrect } of answers) {
      await db
        .insert(testAttempts)
        .values({ id: createId(), kind, wordId, lessonId, correct: isCorrect, at });
      const mastery = await updateNewWord(db, { wordId, isCorrect }, at);
      savedAnswers.push({ wordId, isCorrect, mastery });
    }
    return savedAnswers;
  }

  return {
    /** Saves the attempts, and the counters and mastery of their new words, in one transaction. */
    recordAnswers: (batch: AnswerBatch): Promise<SavedAnswer[]> =>
      database.write(["testAttempts", "newWords"], (db) => insertAnswers(db, batch)),

    /** Also keeps the lesson's best score, in the same transaction. */
    recordCloze: (lessonId: string, answers: Answer[]): Promise<void> =>
      database.write(["testAttempts", "newWords", "lessonProgress"], async (db) => {
        await insertAnswers(db, { kind: "cloze", lessonId, answers });
        await upsertLessonProgress(db, { lessonId, time: getTime() }, ({ clozeBestScore }) => ({
          clozeBestScore: Math.max(clozeBestScore ?? 0, computeScore(answers)),
        }));
      }),

    /** Those of `wordIds` whose latest attempt was wrong, the most recent first. */
    findIncorrectWords: (wordIds: string[]): Promise<string[]> =>
      database.read((db) => selectIncorrectWordIds(db, wordIds)),
  };
}

/**
 * Seeks each word's latest attempt in the index, so the cost does not grow with the history.
 * CROSS JOIN fixes SQLite's join order. The answers of one batch share a time, and a
 * wrong one sorts first.
 */
async function selectIncorrectWordIds(db: QueryBuilder, wordIds: string[]): Promise<string[]> {
  const rows = await db.values<[string]>(sql`
    SELECT word.value
    FROM json_each(${JSON.stringify(wordIds)}) AS word
    CROSS JOIN ${testAttempts} AS latest ON latest.rowid = (
      SELECT rowid FROM ${testAttempts}
      WHERE word_id = word.value
      ORDER BY at DESC, correct
      LIMIT 1
    )
    WHERE NOT latest.correct
    ORDER BY latest.at DESC, latest.rowid
  `);
  return rows.map(([wordId]) => wordId);
}

async function updateNewWord(db: QueryBuilder, { wordId, isCorrect }: Answer, time: number) {
  const [newWord] = await db.select().from(newWords).where(eq(newWords.wordId, wordId));
  if (!newWord) return null;
  const updatedWord = applyAnswer(newWord, isCorrect, time);
  await db.update(newWords).set(updatedWord).where(eq(newWords.wordId, wordId));
  return { before: newWord.mastery, after: updatedWord.mastery };
}
