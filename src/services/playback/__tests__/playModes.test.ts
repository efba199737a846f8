import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  SENTENCE_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

describe.each(PLATFORMS)("play modes on %s", (platform) => {
  const createHarness = (settings) => createPlaybackHarness({ platform, settings });

  test.each([
    ["single", ["a-3"]],
    ["singleLoop", ["a-3", "a-3", "a-3", "a-3"]],
    ["full", ["a-3", "a-4"]],
    ["fullLoop", ["a-3", "a-4", "a-1", "a-2"]],
    ["bookLoop", ["a-3", "a-4", "c-1", "c-2"]],
  ])("%s plays %j from the third sentence", async (playMode, expectedSentenceIds) => {
    const app = await createHarness({ playMode });

    await app.startPlaying("a-3");
    await app.advanceTime(3.5 * SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual(expectedSentenceIds);
  });

  test.each([0.75, 1, 1.25])(
    "single replays only its own sentence 20 times at speed %d",
    async (speed) => {
      const app = await createHarness({ playMode: "single", speed });
      const highlightedIds = new Set();
      app.playerStore.subscribe((state) => highlightedIds.add(state.sentenceId));

      await app.startPlaying("a-2");
      for (let playCount = 1; playCount < 20; playCount++) {
        await app.advanceTime(2 * SENTENCE_MS);
        app.player.toggle();
      }
      await app.advanceTime(2 * SENTENCE_MS);

      expect(app.heardSentenceIds).toEqual(Array(20).fill("a-2"));
      expect([...highlightedIds]).toEqual(["a-2"]);
    },
  );

  test("single stops when the clip wraps before any status in its trailing silence", async () => {
    const app = await createHarness({ playMode: "single" });
    await app.startPlaying("a-2");
    await app.advanceTime(400);

    app.audio.getPlaylist().updateInterval = Infinity;
    await app.advanceTime(2 * SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual(["a-2"]);
    expect(app.getState().status).toBe("paused");
  });

  test("singleLoop reports playing throughout its loop points", async () => {
    const app = await createHarness({ playMode: "singleLoop" });
    await app.startPlaying("a-2");
    const listener = jest.fn();
    app.playerStore.subscribe(listener);

    await app.advanceTime(3 * SENTENCE_MS);

    expect(listener).not.toHaveBeenCalled();
    expect(app.getAudibleSentenceId()).toBe("a-2");
  });

  test("full ends with its last sentence highlighted", async () => {
    const app = await createHarness({ playMode: "full" });

    await app.startPlaying("a-4");
    await app.advanceTime(2 * SENTENCE_MS);

    expect(app.getState()).toMatchObject({ status: "ended", sentenceId: "a-4" });
  });

  test.each([
    ["Play", (app) => app.player.toggle()],
    ["headphone Play", (app) => app.audio.pressPlayPause()],
  ])("%s restarts a lesson that has ended", async (_name, pressPlay) => {
    const app = await createHarness({ playMode: "full" });
    await app.startPlaying("a-4");
    await app.advanceTime(2 * SENTENCE_MS);

    pressPlay(app);
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe("a-1");
    expect(app.getState()).toMatchObject({ status: "playing", sentenceId: "a-1" });
  });

  test("a new play mode applies without restarting the sentence", async () => {
    const app = await createHarness({ playMode: "full" });
    await app.startPlaying("a-2");

    await app.updateSettings({ playMode: "single" });
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-2"]);
  });

  test("Play in single replays a sentence that was paused after its speech", async () => {
    const app = await createHarness({ playMode: "full" });
    await app.startPlaying("a-2");
    await app.advanceTime(1000);
    app.player.pause();
    await app.updateSettings({ playMode: "single" });

    app.player.toggle();
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-2"]);
  });

  test("a new speed applies at once", async () => {
    const app = await createHarness({ speed: 1 });
    await app.startPlaying("a-1");

    await app.updateSettings({ speed: 1.25 });

    expect(app.audio.getPlaylist().rate).toBe(1.25);
  });

  test("the stored speed applies to the first sentence after a restart", async () => {
    const app = await (await createHarness({ speed: 0.75 })).restart();

    await app.startPlaying("a-1");

    expect(app.audio.getPlaylist().rate).toBe(0.75);
  });

  test.each(["singleLoop", "full", "fullLoop", "bookLoop"])(
    "playSentenceOnce plays one sentence in %s and keeps the setting",
    async (playMode) => {
      const app = await createHarness({ playMode });

      app.player.playSentenceOnce("a-2");
      await app.advanceTime(LESSON_MS);

      expect(app.heardSentenceIds).toEqual(["a-2"]);
      expect(app.settingsStore.getState().playMode).toBe(playMode);
    },
  );

  test("Play returns to the stored mode after playSentenceOnce", async () => {
    const app = await createHarness({ playMode: "full" });
    app.player.playSentenceOnce("a-3");
    await app.advanceTime(2 * SENTENCE_MS);

    app.player.toggle();
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-3", "a-3", "a-4"]);
  });
});
