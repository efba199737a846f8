import { eq } from "drizzle-orm";

import type { Favourite } from "@/src/domain/records";

import type { Database } from "./database";
import { favourites } from "./schema";

export function createFavouriteRepository(database: Database, getTime: () => number) {
  return {
    listFavourites: (): Promise<Favourite[]> => database.read((db) => db.select().from(favourites)),

    /** Decides inside the transaction, so two quick taps toggle twice. */
    toggleFavourite: (lessonId: string): Promise<void> =>
      database.write(["favourites"], async (db) => {
        const deletedRows = await db
          .delete(favourites)
          .where(eq(favourites.lessonId, lessonId))
          .returning();
        if (deletedRows.length > 0) return;
        await db.insert(favourites).values({ lessonId, addedAt: getTime() });
      }),
  };
}
