import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { createProgressRepository } from "../progressRepository";

const openRepository = async () => createProgressRepository(await openMemoryDatabase(), () => 1000);

test("records a replayed sentence once", async () => {
  const repository = await openRepository();

  await Promise.all(["a-1", "a-2", "a-1"].map((id) => repository.recordPlayedSentence("a", id)));

  expect(await repository.listProgress()).toMatchObject([{ playedSentenceIds: ["a-1", "a-2"] }]);
});

test("keeps the resume point when the lesson is opened again", async () => {
  const repository = await openRepository();
  await repository.recordPosition("a", "a-3");

  await repository.recordOpened("a");

  expect(await repository.listProgress()).toMatchObject([{ lastSentenceId: "a-3" }]);
});
