import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { createFavouriteRepository } from "../favouriteRepository";

test.each([
  { toggleCount: 1, expected: [{ lessonId: "a", addedAt: 1000 }] },
  { toggleCount: 2, expected: [] },
])("applies each of $toggleCount concurrent toggles", async ({ toggleCount, expected }) => {
  const repository = createFavouriteRepository(await openMemoryDatabase(), () => 1000);

  await Promise.all(Array.from({ length: toggleCount }, () => repository.toggleFavourite("a")));

  expect(await repository.listFavourites()).toEqual(expected);
});
