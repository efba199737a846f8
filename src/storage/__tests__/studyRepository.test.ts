import { openFormat1Database } from "@/src/testFixtures/openFormat1Database";
import { readAllTables } from "@/src/testFixtures/readAllTables";

import { createStudyRepository } from "../studyRepository";

const INCREMENT = {
  sessionId: "session-2",
  lessonId: "lesson-a",
  wordId: "library",
  startedAt: 0,
  endedAt: 10_000,
  seconds: 10,
  listeningSeconds: 0,
};

test("a reset deletes progress, sessions and attempts, and keeps the rest", async () => {
  const { database } = await openFormat1Database();
  const previousTables = await readAllTables(database);

  await createStudyRepository(database).deleteProgress();

  expect(await readAllTables(database)).toEqual({
    ...previousTables,
    lessonProgress: [],
    studySessions: [],
    testAttempts: [],
  });
});

test.each([
  ["a reset", "DELETE ON test_attempts", (repository) => repository.deleteProgress()],
  ["adding time", "UPDATE ON new_words", (repository) => repository.addStudyTime([INCREMENT])],
])("%s changes nothing when its last statement fails", async (_name, failingEvent, runWrite) => {
  const { database, connection } = await openFormat1Database();
  const previousTables = await readAllTables(database);
  await connection.execute(
    `CREATE TRIGGER fail_write BEFORE ${failingEvent} BEGIN SELECT RAISE(ABORT, 'disk full'); END`,
  );

  await expect(runWrite(createStudyRepository(database))).rejects.toThrow();

  expect(await readAllTables(database)).toEqual(previousTables);
});
