import { buildNewWord } from "@/src/testFixtures/builders";
import { openMemoryDatabase } from "@/src/testFixtures/memoryStorage";

import { createAttemptRepository } from "../attemptRepository";
import { createNewWordRepository } from "../newWordRepository";
import { createProgressRepository } from "../progressRepository";
import { testAttempts } from "../schema";

const TIME = 5000;
const RIGHT_ANSWER = { wordId: "library", isCorrect: true };
const WRONG_ANSWER = { wordId: "library", isCorrect: false };

async function createRepositories({ createId } = {}) {
  const database = await openMemoryDatabase();
  const getTime = () => TIME;
  let idCount = 0;
  const newWords = createNewWordRepository(database, getTime);
  await newWords.restoreNewWord(buildNewWord({ wordId: "library" }));
  return {
    ...newWords,
    ...createProgressRepository(database, getTime),
    ...createAttemptRepository(database, {
      getTime,
      createId: createId ?? (() => `id-${++idCount}`),
    }),
    listAttempts: () => database.read((db) => db.select().from(testAttempts)),
  };
}

const buildBatch = (...answers) => ({ kind: "test", lessonId: null, answers });

test("saves an attempt for an answer", async () => {
  const { recordAnswers, listAttempts } = await createRepositories();

  await recordAnswers({ kind: "spelling", lessonId: "lesson", answers: [WRONG_ANSWER] });

  expect(await listAttempts()).toEqual([
    {
      id: "id-1",
      kind: "spelling",
      wordId: "library",
      lessonId: "lesson",
      correct: false,
      at: TIME,
    },
  ]);
});

test("updates the counters and mastery of a new word", async () => {
  const { recordAnswers, listNewWords } = await createRepositories();

  await recordAnswers(buildBatch(RIGHT_ANSWER, WRONG_ANSWER, RIGHT_ANSWER));

  expect(await listNewWords()).toMatchObject([
    { correctCount: 2, wrongCount: 1, mastery: 40, lastTestedAt: TIME },
  ]);
});

test("returns the mastery before and after each answer", async () => {
  const { recordAnswers } = await createRepositories();

  const savedAnswers = await recordAnswers(buildBatch(RIGHT_ANSWER, WRONG_ANSWER));

  expect(savedAnswers.map(({ mastery }) => mastery)).toEqual([
    { before: 0, after: 33 },
    { before: 33, after: 25 },
  ]);
});

test("does not add an answered word to New Words", async () => {
  const { recordAnswers, listNewWords } = await createRepositories();

  await recordAnswers(buildBatch({ wordId: "heavy", isCorrect: false }));

  expect(await listNewWords()).toMatchObject([{ wordId: "library" }]);
});

test("saves nothing of a batch whose last answer fails", async () => {
  const repositories = await createRepositories({ createId: () => "duplicate-id" });

  await expect(
    repositories.recordAnswers(buildBatch(RIGHT_ANSWER, RIGHT_ANSWER)),
  ).rejects.toThrow();

  expect(await repositories.listAttempts()).toEqual([]);
  expect(await repositories.listNewWords()).toMatchObject([{ correctCount: 0 }]);
});

test("saves an attempt for each blank of a cloze", async () => {
  const { recordCloze, listAttempts } = await createRepositories();

  await recordCloze("lesson", [RIGHT_ANSWER, WRONG_ANSWER]);

  expect(await listAttempts()).toMatchObject([
    { kind: "cloze", lessonId: "lesson", correct: true },
    { kind: "cloze", lessonId: "lesson", correct: false },
  ]);
});

test.each([
  ["keeps the best score after a worse cloze", [WRONG_ANSWER], 50],
  ["raises the best score after a better cloze", [RIGHT_ANSWER], 100],
])("%s", async (_title, answers, expected) => {
  const { recordCloze, listProgress } = await createRepositories();
  await recordCloze("lesson", [RIGHT_ANSWER, WRONG_ANSWER]);

  await recordCloze("lesson", answers);

  expect(await listProgress()).toMatchObject([{ clozeBestScore: expected }]);
});
