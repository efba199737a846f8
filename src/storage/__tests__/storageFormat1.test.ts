import { createMemoryKeyValueStorage } from "@/src/testFixtures/memoryStorage";
import { openFormat1Database } from "@/src/testFixtures/openFormat1Database";
import { readAllTables } from "@/src/testFixtures/readAllTables";
import storedSettings from "@/src/testFixtures/storageFormat1/settings.json";

import { createSettingsRepository } from "../settingsRepository";

test("opens every record of a format 1 database", async () => {
  const { database } = await openFormat1Database();

  expect(await readAllTables(database)).toMatchObject({
    favourites: [{ lessonId: "lesson-a", addedAt: 1800000000000 }],
    lessonProgress: [
      {
        lessonId: "lesson-a",
        playedSentenceIds: ["a-1", "a-2"],
        lastSentenceId: "a-2",
        clozeBestScore: 90,
        studySeconds: 840,
        lastOpenedAt: 1800000900000,
      },
    ],
    newWords: [
      {
        wordId: "library",
        addedAt: 1800000100000,
        correctCount: 3,
        wrongCount: 1,
        lastTestedAt: 1800000800000,
        mastery: 50,
        studySeconds: 42,
      },
    ],
    studySessions: [
      {
        id: "session-1",
        lessonId: "lesson-a",
        startedAt: 1800000000000,
        endedAt: 1800000840000,
        seconds: 840,
        listeningSeconds: 600,
      },
    ],
    testAttempts: [
      {
        id: "attempt-1",
        kind: "spelling",
        wordId: "library",
        lessonId: null,
        correct: true,
        at: 1800000800000,
      },
    ],
  });
});

test("opens every format 1 setting", async () => {
  const repository = createSettingsRepository(createMemoryKeyValueStorage(storedSettings));

  expect(await repository.loadSettings()).toMatchObject({
    readingMode: "en",
    speed: 1.25,
    playMode: "bookLoop",
    textSize: "large",
    language: "zh",
    unlocked: true,
    audioCache: { "lesson-a": 2 },
    isLookupHintDismissed: true,
  });
});
