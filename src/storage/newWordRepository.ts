import { eq } from "drizzle-orm";

import type { NewWord } from "@/src/domain/records";

import type { Database } from "./database";
import { newWords } from "./schema";

export function createNewWordRepository(database: Database, getTime: () => number) {
  return {
    listNewWords: (): Promise<NewWord[]> => database.read((db) => db.select().from(newWords)),

    /** A word that is already in the list keeps its record. */
    addNewWords: (wordIds: string[]): Promise<void> =>
      database.write(["newWords"], async (db) => {
        for (const wordId of wordIds) {
          await db.insert(newWords).values({ wordId, addedAt: getTime() }).onConflictDoNothing();
        }
      }),

    /** Returns the deleted record, for `restoreNewWord`. */
    removeNewWord: (wordId: string): Promise<NewWord | undefined> =>
      database.write(["newWords"], async (db) => {
        const [record] = await db.delete(newWords).where(eq(newWords.wordId, wordId)).returning();
        return record;
      }),

    /** Replaces a record that was added after the removal. */
    restoreNewWord: (record: NewWord): Promise<void> =>
      database.write(["newWords"], async (db) => {
        await db
          .insert(newWords)
          .values(record)
          .onConflictDoUpdate({ target: newWords.wordId, set: record });
      }),
  };
}
