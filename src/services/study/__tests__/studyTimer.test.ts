import { createStudyHarness, HOUR_MS, MINUTE_MS } from "@/src/testFixtures/studyHarness";

const READER = { lessonId: "a", wordId: null };

test("counts the time on a study screen", async () => {
  const { timer, advanceTimers, getSavedSeconds } = await createStudyHarness();

  const stopActivity = timer.startActivity(READER);
  await advanceTimers(95_000);
  stopActivity();
  await advanceTimers(MINUTE_MS);

  expect(await getSavedSeconds()).toBe(95);
});

test("does not count touches outside a study screen", async () => {
  const { timer, advanceTimers, getSavedSeconds } = await createStudyHarness();

  timer.recordInteraction();
  await advanceTimers(MINUTE_MS);
  timer.recordInteraction();

  expect(await getSavedSeconds()).toBe(0);
});

test("stops after five idle minutes, which count", async () => {
  const { timer, advanceTimers, getSavedSeconds } = await createStudyHarness();

  timer.startActivity(READER);
  await advanceTimers(20 * MINUTE_MS);

  expect(await getSavedSeconds()).toBe(300);
});

test("resumes at the next touch without counting the idle gap", async () => {
  const { timer, advanceClock, getSavedSeconds } = await createStudyHarness();
  const stopActivity = timer.startActivity(READER);
  advanceClock(HOUR_MS);

  timer.recordInteraction();
  advanceClock(30_000);
  stopActivity();

  expect(await getSavedSeconds()).toBe(330);
});

test("starts the five idle minutes when the audio stops", async () => {
  const { timer, playLesson, advanceTimers, getSavedSeconds } = await createStudyHarness();
  timer.startActivity(READER);

  playLesson("a", 8 * MINUTE_MS);
  timer.setPlayingLesson(null);
  await advanceTimers(10 * MINUTE_MS);

  expect(await getSavedSeconds()).toBe(13 * 60);
});

test("does not count a study screen in the background", async () => {
  const { timer, advanceClock, getSavedSeconds } = await createStudyHarness();
  const stopActivity = timer.startActivity(READER);

  timer.setForeground(false);
  advanceClock(2 * MINUTE_MS);
  timer.setForeground(true);
  stopActivity();

  expect(await getSavedSeconds()).toBe(0);
});

test("counts background audio, without timers, until it stops", async () => {
  const { timer, playLesson, advanceClock, getSavedSeconds } = await createStudyHarness();
  timer.startActivity(READER);
  timer.setForeground(false);

  playLesson("a", 20 * MINUTE_MS);
  timer.setPlayingLesson(null);
  advanceClock(HOUR_MS);
  timer.setForeground(true);

  expect(await getSavedSeconds()).toBe(20 * 60);
});

test("does not count a suspension whose pause is reported late", async () => {
  const { timer, playLesson, advanceClock, getSavedSeconds } = await createStudyHarness();
  timer.setForeground(false);
  playLesson("a", MINUTE_MS);

  advanceClock(HOUR_MS);
  timer.setPlayingLesson(null);

  expect(await getSavedSeconds()).toBeLessThanOrEqual(65);
});

test("credits a second once, to the playing lesson, while another lesson is open", async () => {
  const { timer, playLesson, listSessions } = await createStudyHarness();
  timer.startActivity(READER);

  playLesson("b", MINUTE_MS);

  expect(await listSessions()).toMatchObject([{ lessonId: "b", seconds: 60 }]);
});

test("keeps counting when the previous screen loses focus after the next one gains it", async () => {
  const { timer, advanceTimers, listSessions } = await createStudyHarness();
  const stopReader = timer.startActivity(READER);

  timer.startActivity({ lessonId: "b", wordId: null });
  stopReader();
  await advanceTimers(MINUTE_MS);

  expect(await listSessions()).toMatchObject([{ lessonId: "b", seconds: 60 }]);
});

test.each([9, 14, 19, 61])("leaves at most 15 s unsaved after %i s of reading", async (seconds) => {
  const { timer, advanceTimers, getSavedSeconds } = await createStudyHarness();

  timer.startActivity(READER);
  await advanceTimers((60 + seconds) * 1000);

  expect(60 + seconds - (await getSavedSeconds())).toBeLessThanOrEqual(15);
});

test("leaves at most 15 s unsaved during background audio", async () => {
  const { timer, playLesson, getSavedSeconds } = await createStudyHarness();
  timer.setForeground(false);

  playLesson("a", 119_000);

  expect(119 - (await getSavedSeconds())).toBeLessThanOrEqual(15);
});
