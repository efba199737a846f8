import { sumRecentDays } from "@/src/domain/studyTime";
import { createProgressRepository } from "@/src/storage/progressRepository";
import { newWords } from "@/src/storage/schema";
import { createStudyHarness, HOUR_MS, MINUTE_MS } from "@/src/testFixtures/studyHarness";

const READER = { lessonId: "a", wordId: null };

async function getLastTwoDays({ listSessions, getTime }) {
  return sumRecentDays(await listSessions(), getTime())
    .slice(-2)
    .map((day) => day.seconds);
}

function readFor({ timer, advanceClock }, durationMs, activity = READER) {
  const stopActivity = timer.startActivity(activity);
  advanceClock(durationMs);
  stopActivity();
}

test("credits study at 07:00 in Shanghai to today, although it is yesterday in UTC", async () => {
  const harness = await createStudyHarness("2027-03-10T07:00");

  readFor(harness, 2 * MINUTE_MS);
  harness.advanceClock(12 * HOUR_MS);

  expect(await getLastTwoDays(harness)).toEqual([0, 120]);
});

test("splits reading from 23:58 to 00:03 into 2 and 3 minutes", async () => {
  const harness = await createStudyHarness("2027-03-10T23:58");

  readFor(harness, 5 * MINUTE_MS);

  expect(await getLastTwoDays(harness)).toEqual([120, 180]);
});

test("splits listening from 23:58 to 00:03 into 2 and 3 minutes", async () => {
  const harness = await createStudyHarness("2027-03-10T23:58");

  harness.playLesson("a", 5 * MINUTE_MS);

  expect(await getLastTwoDays(harness)).toEqual([120, 180]);
});

test.each([
  ["back an hour", -HOUR_MS],
  ["forward a day", 24 * HOUR_MS],
])("saves the elapsed time when the clock moves %s", async (_description, offsetMs) => {
  const { playLesson, shiftWallClock, listSessions } = await createStudyHarness();

  playLesson("a", MINUTE_MS);
  shiftWallClock(offsetMs);
  playLesson("a", MINUTE_MS);

  const sessions = await listSessions();
  expect(sessions.map((session) => session.seconds)).toEqual([60, 60]);
  expect(sessions.map((session) => session.endedAt - session.startedAt)).toEqual([60_000, 60_000]);
});

test("keeps reading and listening in one session, and records the listening part", async () => {
  const harness = await createStudyHarness();

  readFor(harness, 30_000);
  harness.playLesson("a", MINUTE_MS);

  expect(await harness.listSessions()).toMatchObject([{ seconds: 90, listeningSeconds: 60 }]);
});

test("credits each lesson with its own time", async () => {
  const { database, playLesson, getTime } = await createStudyHarness();

  playLesson("a", 20_000);
  playLesson("b", 40_000);

  expect(await createProgressRepository(database, getTime).listProgress()).toMatchObject([
    { lessonId: "a", studySeconds: 20 },
    { lessonId: "b", studySeconds: 40 },
  ]);
});

test("credits a practised word only if it is a new word", async () => {
  const harness = await createStudyHarness();
  const { database } = harness;
  await database.write([], (db) => db.insert(newWords).values({ wordId: "heavy", addedAt: 0 }));

  readFor(harness, 7000, { lessonId: null, wordId: "heavy" });
  readFor(harness, 9000, { lessonId: null, wordId: "quiet" });

  expect(await database.read((db) => db.select().from(newWords))).toMatchObject([
    { wordId: "heavy", studySeconds: 7 },
  ]);
});

test("accumulates activities that are shorter than a second", async () => {
  const harness = await createStudyHarness();

  for (let visitCount = 0; visitCount < 10; visitCount++) readFor(harness, 600);

  expect(await harness.getSavedSeconds()).toBe(6);
});

describe("when saving fails", () => {
  async function readWithFailingWrites() {
    const harness = await createStudyHarness();
    const addStudyTime = jest.spyOn(harness.studyRepository, "addStudyTime");
    addStudyTime.mockRejectedValue(new Error("disk full"));
    harness.timer.startActivity(READER);
    await harness.advanceTimers(MINUTE_MS);
    addStudyTime.mockRestore();
    return harness;
  }

  test("saves the time at the next attempt", async () => {
    const { recorder, getSavedSeconds } = await readWithFailingWrites();

    await recorder.saveIncrements();

    expect(await getSavedSeconds()).toBe(60);
  });

  test("reports consecutive failures once", async () => {
    const { reportSaveError } = await readWithFailingWrites();

    expect(reportSaveError).toHaveBeenCalledTimes(1);
  });

  test("discards the unsaved time on a reset", async () => {
    const { recorder, getSavedSeconds } = await readWithFailingWrites();

    await recorder.resetProgress();
    await recorder.saveIncrements();

    expect(await getSavedSeconds()).toBe(0);
  });
});
