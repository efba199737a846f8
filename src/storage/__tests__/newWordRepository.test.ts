import { buildNewWord } from "@/src/testFixtures/builders";
import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { createNewWordRepository } from "../newWordRepository";

const PRACTISED_RECORD = buildNewWord({
  wordId: "go",
  addedAt: 5,
  correctCount: 3,
  wrongCount: 1,
  lastTestedAt: 9,
  mastery: 50,
  studySeconds: 40,
});

async function createRepository() {
  return createNewWordRepository(await openMemoryDatabase(), () => 1000);
}

test("adds a word with no mastery, at the current time", async () => {
  const repository = await createRepository();

  await repository.addNewWords(["go"]);

  expect(await repository.listNewWords()).toEqual([buildNewWord({ wordId: "go", addedAt: 1000 })]);
});

test("keeps the record of a word that is added again", async () => {
  const repository = await createRepository();
  await repository.restoreNewWord(PRACTISED_RECORD);

  await repository.addNewWords(["go"]);

  expect(await repository.listNewWords()).toEqual([PRACTISED_RECORD]);
});

test("removes only the given word", async () => {
  const repository = await createRepository();
  await repository.addNewWords(["go", "o'clock"]);

  await repository.removeNewWord("o'clock");

  expect(await repository.listNewWords()).toMatchObject([{ wordId: "go" }]);
});

test("restores the whole record over one that was added after the removal", async () => {
  const repository = await createRepository();
  await repository.restoreNewWord(PRACTISED_RECORD);
  const removedRecord = await repository.removeNewWord("go");
  await repository.addNewWords(["go"]);

  await repository.restoreNewWord(removedRecord);

  expect(await repository.listNewWords()).toEqual([PRACTISED_RECORD]);
});
