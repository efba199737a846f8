import { eq } from "drizzle-orm";
import { union } from "es-toolkit/array/union";

import type { LessonProgress } from "@/src/domain/records";

import type { Database, QueryBuilder } from "./database";
import { lessonProgress } from "./schema";

export type ProgressRepository = ReturnType<typeof createProgressRepository>;

export function createProgressRepository(database: Database, getTime: () => number) {
  const updateProgress = (lessonId: string, getChanges: GetProgressChanges) =>
    database.write(["lessonProgress"], (db) =>
      upsertLessonProgress(db, { lessonId, time: getTime() }, getChanges),
    );

  return {
    listProgress: (): Promise<LessonProgress[]> =>
      database.read((db) => db.select().from(lessonProgress)),

    recordOpened: (lessonId: string) =>
      updateProgress(lessonId, () => ({ lastOpenedAt: getTime() })),

    /** Makes the lesson the most recent one. `sentenceId` is its resume point, or null at its end. */
    recordPosition: (lessonId: string, sentenceId: string | null) =>
      updateProgress(lessonId, () => ({ lastSentenceId: sentenceId, lastOpenedAt: getTime() })),

    recordPlayedSentence: (lessonId: string, sentenceId: string) =>
      updateProgress(lessonId, (progress) => ({
        playedSentenceIds: union(progress.playedSentenceIds, [sentenceId]),
      })),
  };
}

type GetProgressChanges = (progress: LessonProgress) => Partial<LessonProgress>;

/** For use inside a transaction. A lesson without a row gets one that was last opened at `time`. */
export async function upsertLessonProgress(
  db: QueryBuilder,
  { lessonId, time }: { lessonId: string; time: number },
  getChanges: GetProgressChanges,
): Promise<void> {
  const [storedProgress] = await db
    .select()
    .from(lessonProgress)
    .where(eq(lessonProgress.lessonId, lessonId));
  const progress = storedProgress ?? {
    lessonId,
    playedSentenceIds: [],
    lastSentenceId: null,
    clozeBestScore: null,
    studySeconds: 0,
    lastOpenedAt: time,
  };
  const changes = getChanges(progress);
  await db
    .insert(lessonProgress)
    .values({ ...progress, ...changes })
    .onConflictDoUpdate({ target: lessonProgress.lessonId, set: changes });
}
