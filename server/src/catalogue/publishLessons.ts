import { sql } from "drizzle-orm";
import type { Database } from "../database/connection.ts";
import { audioFiles, lessons } from "../database/schema.ts";
import type { LessonAudio } from "./audioDirectory.ts";
import { findAudioDigest } from "./queries.ts";

/** Replaces the catalogue with `bookLessons` in one transaction. Earlier audio files remain. */
export function publishLessons(database: Database, bookLessons: LessonAudio[]) {
  return database.transaction(async (transaction) => {
    // EXCLUSIVE mode serialises publishers and does not block readers.
    await transaction.execute(sql`lock table ${lessons} in exclusive mode`);

    let newFileCount = 0;
    for (const lesson of bookLessons) {
      if (await insertAudioFileIfMissing(transaction, lesson)) newFileCount += 1;
    }

    await transaction.delete(lessons);
    await transaction
      .insert(lessons)
      .values(bookLessons.map((lesson, bookIndex) => ({ ...lesson, bookIndex })));
    return { newFileCount };
  });
}

async function insertAudioFileIfMissing(database: Database, lesson: LessonAudio) {
  const publishedDigest = await findAudioDigest(database, lesson);
  if (publishedDigest === lesson.sha256) return false;
  if (publishedDigest !== undefined) {
    throw new Error(
      `audioKey "${lesson.audioKey}" audioVersion ${lesson.audioVersion} is already published with ` +
        `sha256 ${publishedDigest}, not ${lesson.sha256}. Changed audio needs a new audioVersion.`,
    );
  }
  await database.insert(audioFiles).values(lesson);
  return true;
}
