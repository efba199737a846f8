import { and, eq, gte, lt, sql, sum, type Column } from "drizzle-orm";

import type { StudySession, TestAttempt } from "@/src/domain/records";
import type { StudyIncrement, TimeRange } from "@/src/domain/studyTime";

import type { Database, QueryBuilder, TableName } from "./database";
import { upsertLessonProgress } from "./progressRepository";
import { lessonProgress, newWords, studySessions, testAttempts } from "./schema";

export type StudyRepository = ReturnType<typeof createStudyRepository>;

export function createStudyRepository(database: Database) {
  return {
    listSessions: (range: TimeRange): Promise<StudySession[]> =>
      database.read((db) =>
        db.select().from(studySessions).where(isWithin(studySessions.startedAt, range)),
      ),

    listAttempts: (range: TimeRange): Promise<TestAttempt[]> =>
      database.read((db) => db.select().from(testAttempts).where(isWithin(testAttempts.at, range))),

    async getTotalSeconds(): Promise<number> {
      const [total] = await database.read((db) =>
        db.select({ seconds: sum(studySessions.seconds) }).from(studySessions),
      );
      return Number(total?.seconds ?? 0);
    },

    addStudyTime(increments: StudyIncrement[]): Promise<void> {
      const tableNames: TableName[] = ["studySessions", "lessonProgress"];
      if (increments.some(({ wordId }) => wordId !== null)) tableNames.push("newWords");
      return database.write(tableNames, async (db) => {
        for (const increment of increments) await applyIncrement(db, increment);
      });
    },

    /** Keeps new words with their mastery, and favourites. */
    deleteProgress: (): Promise<void> =>
      database.write(["lessonProgress", "studySessions", "testAttempts"], async (db) => {
        await db.delete(lessonProgress);
        await db.delete(studySessions);
        await db.delete(testAttempts);
      }),
  };
}

async function applyIncrement(db: QueryBuilder, increment: StudyIncrement): Promise<void> {
  const { sessionId, lessonId, wordId, startedAt, endedAt, seconds, listeningSeconds } = increment;
  await db
    .insert(studySessions)
    .values({ id: sessionId, lessonId, startedAt, endedAt, seconds, listeningSeconds })
    .onConflictDoUpdate({
      target: studySessions.id,
      set: {
        endedAt,
        seconds: sql`${studySessions.seconds} + ${seconds}`,
        listeningSeconds: sql`${studySessions.listeningSeconds} + ${listeningSeconds}`,
      },
    });
  if (lessonId !== null) {
    await upsertLessonProgress(db, { lessonId, time: endedAt }, (progress) => ({
      studySeconds: progress.studySeconds + seconds,
    }));
  }
  if (wordId !== null) {
    await db
      .update(newWords)
      .set({ studySeconds: sql`${newWords.studySeconds} + ${seconds}` })
      .where(eq(newWords.wordId, wordId));
  }
}

function isWithin(timeColumn: Column, { startedAt, endedAt }: TimeRange) {
  return and(gte(timeColumn, startedAt), lt(timeColumn, endedAt));
}
