import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  SENTENCE_MS,
  SPEECH_END_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

const TEN_MINUTES_MS = 10 * 60_000;

describe.each(PLATFORMS)("sleep timer on %s", (platform) => {
  const createHarness = (settings) => createPlaybackHarness({ platform, settings });

  /** Sets ten minutes, and starts `sentenceId` so that the deadline falls inside its speech. */
  async function playAcrossDeadline(app, sentenceId) {
    app.player.setSleepTimer(10);
    app.advanceWithoutEvents(TEN_MINUTES_MS - SPEECH_END_MS / 2);
    await app.startPlaying(sentenceId);
  }

  test("ten minutes of bookLoop stop within one sentence of the deadline", async () => {
    const app = await createHarness({ playMode: "bookLoop" });
    await app.startPlaying("a-1");
    app.player.setSleepTimer(10);

    await app.advanceTime(TEN_MINUTES_MS - START_MS, { deliveryIntervalMs: 200 });
    expect(app.getState().status).toBe("playing");
    await app.advanceTime(SENTENCE_MS + START_MS);

    expect(app.getAudibleSentenceId()).toBeNull();
    expect(app.getState().sleepTimer).toBeNull();
  });

  test.each(["singleLoop", "full", "fullLoop", "bookLoop"])(
    "in %s the sentence at the deadline is finished, and no other starts",
    async (playMode) => {
      const app = await createHarness({ playMode });

      await playAcrossDeadline(app, "a-2");
      await app.advanceTime(LESSON_MS);

      expect(app.heardSentenceIds).toEqual(["a-2"]);
      expect((await app.getProgress("a")).playedSentenceIds).toEqual(["a-2"]);
    },
  );

  test("with shadowing, the sentence at the deadline gets all its repetitions", async () => {
    const app = await createHarness();
    app.player.setShadowing(2);

    await playAcrossDeadline(app, "a-2");
    await app.advanceTime(2 * LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-2"]);
  });

  test("Play continues with the next sentence after the timer has stopped playback", async () => {
    const app = await createHarness();
    await playAcrossDeadline(app, "a-2");
    await app.advanceTime(LESSON_MS);

    app.player.toggle();
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-3", "a-4"]);
  });

  test.each([
    ["singleLoop", ["a-3"]],
    ["full", ["a-3", "a-4"]],
    ["fullLoop", ["a-3", "a-4"]],
    ["bookLoop", ["a-3", "a-4"]],
  ])("end of lesson in %s stops after %j", async (playMode, expectedIds) => {
    const app = await createHarness({ playMode });
    await app.startPlaying("a-3");

    app.player.setSleepTimer("endOfLesson");
    await app.advanceTime(2 * LESSON_MS);

    expect(app.heardSentenceIds).toEqual(expectedIds);
    expect(app.getState().sleepTimer).toBeNull();
  });

  test("a deadline that passes during a pause does not stop later playback", async () => {
    const app = await createHarness();
    app.player.setSleepTimer(10);
    app.advanceWithoutEvents(TEN_MINUTES_MS);

    await app.startPlaying("a-3");
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-3", "a-4"]);
  });

  test("a deadline that passes during a pause turns the timer off", async () => {
    const app = await createHarness();
    app.player.setSleepTimer(10);

    app.advanceWithoutEvents(TEN_MINUTES_MS);
    jest.advanceTimersByTime(TEN_MINUTES_MS);

    expect(app.getState().sleepTimer).toBeNull();
  });

  test("a cancelled timer does not stop playback", async () => {
    const app = await createHarness();
    await playAcrossDeadline(app, "a-3");

    app.player.setSleepTimer(null);
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-3", "a-4"]);
  });
});
