import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { favourites } from "../schema";

const insertFavourite = (db, lessonId) => db.insert(favourites).values({ lessonId, addedAt: 0 });
const listLessonIds = async (database) =>
  (await database.read((db) => db.select().from(favourites))).map((row) => row.lessonId);

async function insertThenFail(db) {
  await insertFavourite(db, "rolled-back");
  throw new Error("disk full");
}

test("rolls back a failed write", async () => {
  const database = await openMemoryDatabase();

  await expect(database.write(["favourites"], insertThenFail)).rejects.toThrow("disk full");

  expect(await listLessonIds(database)).toEqual([]);
});

test("keeps a write that is requested while a failing one is open", async () => {
  const database = await openMemoryDatabase();

  await Promise.allSettled([
    database.write(["favourites"], insertThenFail),
    database.write(["favourites"], (db) => insertFavourite(db, "committed")),
  ]);

  expect(await listLessonIds(database)).toEqual(["committed"]);
});

test("tells subscribers which tables a write changed", async () => {
  const database = await openMemoryDatabase();
  const listener = jest.fn();
  database.subscribe(listener);

  await database.write(["favourites"], (db) => insertFavourite(db, "a"));

  expect(listener.mock.calls).toEqual([[["favourites"]]]);
});
