import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  SENTENCE_MS,
  silenceWarnings,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

describe.each(PLATFORMS)("bookLoop on %s", (platform) => {
  const createHarness = (settings = {}) =>
    createPlaybackHarness({ platform, settings: { playMode: "bookLoop", ...settings } });

  test("wraps from the last unlocked lesson to the first", async () => {
    const app = await createHarness();

    await app.startPlaying("d-4");
    await app.advanceTime(SENTENCE_MS);

    expect(app.getAudibleSentenceId()).toBe("a-1");
    expect(app.getState()).toMatchObject({ lessonId: "a", sentenceId: "a-1" });
  });

  test("prefetches only the next unlocked lesson when one starts", async () => {
    const app = await createHarness();

    await app.startPlaying("a-1");

    expect(app.server.audioRequests.map(({ audioKey }) => audioKey)).toEqual(["a", "c"]);
    expect(app.audio.getPlaylist().uris).toHaveLength(8);
  });

  test("waits for a next lesson that is still downloading", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("a");
    app.server.isHoldingAudio = true;
    await app.startPlaying("a-4");
    await app.advanceTime(2 * SENTENCE_MS);
    expect(app.getState()).toMatchObject({ status: "loading", sentenceId: "a-4" });

    app.server.releaseRequests();
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(["a-4", "c-1"]);
  });

  test("stays silent when paused while it waits for the next lesson", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("a");
    app.server.isHoldingAudio = true;
    await app.startPlaying("a-4");
    await app.advanceTime(2 * SENTENCE_MS);

    app.player.pause();
    app.server.releaseRequests();
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(["a-4"]);
  });

  test("skips to the next lesson that has audio, with a notice when it does", async () => {
    const app = await createHarness();
    await app.downloads.downloadLesson("d");
    app.server.failingAudioKeys.add("c");
    await app.startPlaying("a-4");
    expect(app.getToastMessage()).toBeNull();

    await app.advanceTime(SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual(["a-4", "d-1"]);
    expect(app.getToastMessage()).toContain("Title of c");
  });

  test("repeats the only cached lesson offline", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("c");
    app.server.setConnected(false);

    await app.startPlaying("c-4");
    await app.advanceTime(SENTENCE_MS);

    expect(app.heardSentenceIds).toEqual(["c-4", "c-1"]);
  });

  test("shows no notice when nothing is skipped", async () => {
    const app = await createHarness();

    await app.startPlaying("a-1");
    await app.advanceTime(4 * LESSON_MS);

    expect(app.getToastMessage()).toBeNull();
  });

  test("includes a lesson that is unlocked during playback", async () => {
    const app = await createHarness();
    await app.startPlaying("a-4");

    await app.updateSettings({ unlocked: true });
    await app.advanceTime(SENTENCE_MS + START_MS);

    expect(app.getAudibleSentenceId()).toBe("b-1");
  });

  test("stays in the current lesson after a change to full", async () => {
    const app = await createHarness();
    await app.startPlaying("a-4");

    await app.updateSettings({ playMode: "full" });
    await app.advanceTime(LESSON_MS);

    expect(app.getState()).toMatchObject({ status: "ended", lessonId: "a" });
  });

  test("drops a prefetch that ends after a change to full", async () => {
    const app = await createHarness();
    await app.player.prepareLesson("a");
    app.server.isHoldingAudio = true;
    await app.startPlaying("a-4");

    await app.updateSettings({ playMode: "full" });
    app.server.releaseRequests();
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["a-4"]);
  });

  test("an hour keeps one playlist, no longer than the unlocked lessons", async () => {
    const app = await createHarness();
    const unlockedIds = ["a", "c", "d"].flatMap((id) => app.book.getLesson(id).sentenceIds);

    await app.startPlaying("a-1");
    await app.advanceTime(60 * 60_000, { deliveryIntervalMs: 500 });

    expect(app.heardSentenceIds.length).toBeGreaterThan(2400);
    expect(app.heardSentenceIds).toEqual(
      app.heardSentenceIds.map((_id, index) => unlockedIds[index % unlockedIds.length]),
    );
    expect(app.audio.listPlaylists().map(({ uris }) => uris.length)).toEqual([unlockedIds.length]);
    expect(app.audioFileStore.clips.files.size).toBe(unlockedIds.length);
    expect(app.server.audioRequests).toHaveLength(3);
  }, 120_000);
});
