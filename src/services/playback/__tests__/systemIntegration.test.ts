import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  SENTENCE_MS,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

describe.each(PLATFORMS)("headphones and lock screen on %s", (platform) => {
  const createHarness = (settings) => createPlaybackHarness({ platform, settings });

  test("the audio mode allows background playback and does not mix", async () => {
    const app = await createHarness();

    expect(app.audio.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "doNotMixPersistent",
    });
  });

  test("the lock screen shows the playing lesson with Next and Previous", async () => {
    const app = await createHarness({ playMode: "bookLoop" });

    await app.startPlaying("a-4");
    await app.advanceTime(SENTENCE_MS);

    expect(app.audio.getPlaylist()).toMatchObject({
      lockScreenMetadata: { title: "Title of c" },
      lockScreenOptions: { showNextTrack: true, showPreviousTrack: true },
    });
  });

  test("stop removes the lock-screen controls", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");

    app.player.stop();

    expect(app.audio.getPlaylist().lockScreenMetadata).toBeNull();
  });

  test("the headphone button toggles once after 20 lesson changes", async () => {
    const app = await createHarness();
    for (let index = 0; index < 20; index++) await app.startPlaying(index % 2 ? "c-1" : "a-1");
    const statuses = [];
    app.playerStore.subscribe((state) => statuses.push(state.status));

    app.audio.pressPlayPause();
    await app.advanceTime(SENTENCE_MS);

    expect(statuses).toEqual(["paused"]);
    expect(app.audio.listPlaylists().map((playlist) => playlist.registrationCount)).toEqual([1]);
  });

  test.each([
    ["full", "pressNext", "a-3"],
    ["full", "pressPrevious", "a-1"],
    ["single", "pressNext", "a-3"],
    ["singleLoop", "pressPrevious", "a-1"],
  ])("in %s, headphone %s plays and highlights %s", async (playMode, press, expectedId) => {
    const app = await createHarness({ playMode });
    await app.startPlaying("a-2");

    app.audio[press]();
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe(expectedId);
    expect(app.getState()).toMatchObject({ status: "playing", sentenceId: expectedId });
  });

  test.each([
    ["pressPlayPause", ["a-2", "a-2"]],
    ["pressNext", ["a-2", "a-3"]],
    ["pressPrevious", ["a-2", "a-1"]],
  ])("after single has stopped, headphone %s gives %j", async (press, expectedIds) => {
    const app = await createHarness({ playMode: "single" });
    await app.startPlaying("a-2");
    await app.advanceTime(2 * SENTENCE_MS);

    app.audio[press]();
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(expectedIds);
  });

  test.each(["singleLoop", "full", "bookLoop"])(
    "a call, then unplugging, leaves silence in %s",
    async (playMode) => {
      const app = await createHarness({ playMode });
      app.areTimersRunning = true;
      await app.startPlaying("a-4");

      app.audio.interrupt();
      await app.advanceTime(SENTENCE_MS);
      app.audio.interrupt();
      await app.advanceTime(LESSON_MS);

      expect(app.heardSentenceIds).toEqual(["a-4"]);
      expect(app.getState()).toMatchObject({ status: "paused", sentenceId: "a-4" });
    },
  );

  test("a call that arrives before the clip has loaded is reported as a pause", async () => {
    const app = await createHarness({ playMode: "singleLoop" });
    app.areTimersRunning = true;
    await app.player.prepareLesson("a");

    app.player.playSentence("a-2");
    app.audio.interrupt();
    await app.advanceTime(SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual([]);
    expect(app.getState().status).toBe("paused");
  });

  test("status subscribers are notified several times a second, and at the end", async () => {
    const app = await createHarness();
    await app.startPlaying("a-1");
    const listener = jest.fn();
    app.player.subscribeToStatus(listener);

    await app.advanceTime(1000);
    app.audio.pressPlayPause();
    await app.flush();

    expect(listener).toHaveBeenNthCalledWith(9, { isPlaying: true, lessonId: "a" });
    expect(listener).toHaveBeenLastCalledWith({ isPlaying: false, lessonId: "a" });
  });
});
