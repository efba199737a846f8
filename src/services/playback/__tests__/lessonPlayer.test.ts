import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  SENTENCE_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

describe.each(PLATFORMS)("lesson player on %s", (platform) => {
  const createHarness = (settings) => createPlaybackHarness({ platform, settings });

  test("a tap on a prepared lesson starts playback and the highlight synchronously", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("a");

    app.player.playSentence("a-3");

    expect(app.audio.getPlaylist()).toMatchObject({ index: 2, shouldPlay: true });
    expect(app.getState()).toMatchObject({ status: "playing", lessonId: "a", sentenceId: "a-3" });
  });

  test("preparing a lesson is silent and shows no mini-player", async () => {
    const app = await createHarness();

    await app.player.prepareLesson("a");
    await app.advanceTime(SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual([]);
    expect(app.getState().status).toBe("idle");
  });

  test("preparing a lesson does not disturb the one that is playing", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    await app.player.prepareLesson("c");
    await app.advanceTime(SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual(["a-1", "a-2"]);
  });

  test.each([0, 20, 60])("only the last of five taps %d ms apart plays", async (intervalMs) => {
    const app = await createHarness();
    await app.startPlaying("a-2");
    const tappedIds = ["a-1", "a-4", "a-2", "a-1", "a-3"];
    const highlightedIds = [];
    app.playerStore.subscribe((state) => highlightedIds.push(state.sentenceId));

    for (const sentenceId of tappedIds) {
      app.player.playSentence(sentenceId);
      if (intervalMs > 0) await app.advanceTime(intervalMs);
    }
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-3"]);
    expect(highlightedIds).toEqual(tappedIds);
  });

  test("a tap on the playing sentence restarts it", async () => {
    const app = await createHarness();
    await app.startPlaying("a-2");

    app.player.playSentence("a-2");
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(["a-2", "a-2"]);
  });

  test("a tap overrides a pending end-of-lesson event", async () => {
    const app = await createHarness();
    await app.startPlaying("a-4");

    app.advanceWithoutEvents(SENTENCE_MS);
    app.player.playSentence("a-4");
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe("a-4");
    expect(app.getState().status).toBe("playing");
  });

  test("a pause overrides a pending track change event", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    app.advanceWithoutEvents(SENTENCE_MS);
    app.player.pause();
    await app.advanceTime(SENTENCE_MS);

    expect(app.getAudibleSentenceId()).toBeNull();
    expect(app.getState()).toMatchObject({ status: "paused", sentenceId: "a-2" });
  });

  test("toggle resumes from the paused position", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");
    app.player.toggle();
    await app.advanceTime(SENTENCE_MS);
    const pausedPositionMs = app.audio.getPlaylist().positionMs;

    app.player.toggle();
    await app.advanceTime(100);

    expect(app.audio.getPlaylist().positionMs).toBe(pausedPositionMs + 100);
  });

  test.each([
    ["single", "playNext", "a-2", "a-3"],
    ["singleLoop", "playPrevious", "a-2", "a-1"],
    ["full", "playPrevious", "a-1", "a-1"],
    ["full", "playNext", "a-4", null],
    ["fullLoop", "playNext", "a-4", "a-1"],
    ["bookLoop", "playNext", "a-4", "c-1"],
  ])("in %s, %s on paused %s plays %s", async (playMode, command, sentenceId, expectedId) => {
    const app = await createHarness({ playMode });
    await app.startPlaying(sentenceId);
    app.player.pause();

    app.player[command]();
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe(expectedId);
  });

  test.each([
    ["a-3", "a-3"],
    [null, "a-1"],
    ["removed-sentence", "a-1"],
  ])("playLesson with resume point %s starts at %s", async (lastSentenceId, expectedId) => {
    const app = await createHarness();

    app.player.playLesson("a", lastSentenceId);
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe(expectedId);
  });

  test("stop silences the lesson and empties the state", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    app.player.stop();
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBeNull();
    expect(app.getState()).toMatchObject({ status: "idle", lessonId: null, sentenceId: null });
  });

  describe("pauseTemporarily", () => {
    test.each([
      ["resumes what it paused", () => {}, "a-1"],
      ["resumes after a word has played", (app) => void app.wordPlayer.play("hi"), "a-1"],
      ["does not resume after an explicit pause", (app) => app.player.pause(), null],
      ["does not resume after stop", (app) => app.player.stop(), null],
    ])("%s", async (_title, actDuringPause, expectedId) => {
      const app = await createHarness();
      await app.startPlaying("a-1");

      app.player.pauseTemporarily();
      actDuringPause(app);
      await app.advanceTime(SENTENCE_MS);
      app.player.endTemporaryPause();
      await app.advanceTime(START_MS);

      expect(app.getAudibleSentenceId()).toBe(expectedId);
    });

    test("does not resume a lesson that was already paused", async () => {
      const app = await createHarness();
      await app.startPlaying("a-1");
      app.player.pause();

      app.player.pauseTemporarily();
      app.player.endTemporaryPause();
      await app.advanceTime(START_MS);

      expect(app.getAudibleSentenceId()).toBeNull();
    });
  });

  describe("after unloadLesson", () => {
    test.each(["pressPlayPause", "pressNext"])("%s on headphones plays nothing", async (button) => {
      const app = await createHarness();
      await app.startPlaying("a-2");
      app.player.unloadLesson();

      app.audio[button]();
      await app.advanceTime(START_MS);

      expect(app.getAudibleSentenceId()).toBeNull();
      expect(app.getState()).toMatchObject({ status: "paused", sentenceId: "a-2" });
    });

    test("headphone Next stays in the lesson of playSentenceOnce, even in bookLoop", async () => {
      const app = await createHarness({ playMode: "bookLoop" });
      await app.startPlaying("a-4");
      app.player.unloadLesson();
      app.player.playSentenceOnce("a-4");
      await app.advanceTime(2 * SENTENCE_MS);

      app.audio.pressNext();
      await app.advanceTime(2 * SENTENCE_MS);

      expect(app.getState().lessonId).toBe("a");
    });

    test.each([
      ["the paused sentence", 0, "a-2"],
      ["a lesson that has ended", LESSON_MS, "a-1"],
    ])("Play restarts %s", async (_title, playedMs, expectedId) => {
      const app = await createHarness();
      await app.startPlaying("a-2");
      await app.advanceTime(playedMs);
      app.player.unloadLesson();

      app.player.toggle();
      await app.advanceTime(START_MS);

      expect(app.getAudibleSentenceId()).toBe(expectedId);
    });
  });
});
