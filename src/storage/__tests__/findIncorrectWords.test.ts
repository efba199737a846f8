import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { createAttemptRepository } from "../attemptRepository";

const BOOK_WORD_IDS = ["go", "library", "o'clock"];

const buildCorrectAnswer = (wordId) => ({ wordId, isCorrect: true });
const buildWrongAnswer = (wordId) => ({ wordId, isCorrect: false });

/** Each batch is saved later than the one before it. */
async function findAfterBatches(batches) {
  let counter = 0;
  const repository = createAttemptRepository(await openMemoryDatabase(), {
    getTime: () => ++counter,
    createId: () => `id-${++counter}`,
  });
  for (const answers of batches) {
    await repository.recordAnswers({ kind: "test", lessonId: null, answers });
  }
  return repository.findIncorrectWords(BOOK_WORD_IDS);
}

test.each([
  ["finds nothing without attempts", [], []],
  [
    "finds a word that was right and then wrong",
    [[buildCorrectAnswer("go")], [buildWrongAnswer("go")]],
    ["go"],
  ],
  [
    "omits a word that was wrong and then right",
    [[buildWrongAnswer("go")], [buildCorrectAnswer("go")]],
    [],
  ],
  [
    "lists a word once",
    [[buildWrongAnswer("go")], [buildWrongAnswer("go"), buildWrongAnswer("go")]],
    ["go"],
  ],
  [
    "finds a word that was wrong once in a batch",
    [[buildWrongAnswer("go"), buildCorrectAnswer("go")]],
    ["go"],
  ],
  [
    "lists the most recent first",
    [[buildWrongAnswer("go")], [buildWrongAnswer("library")]],
    ["library", "go"],
  ],
  ["omits a word that is not in the book", [[buildWrongAnswer("dodo")]], []],
  ["finds a word with an apostrophe", [[buildWrongAnswer("o'clock")]], ["o'clock"]],
])("%s", async (_title, batches, expectedWordIds) => {
  expect(await findAfterBatches(batches)).toEqual(expectedWordIds);
});
