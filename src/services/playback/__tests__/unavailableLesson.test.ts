import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  LESSON_MS,
  silenceWarnings,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

describe.each(PLATFORMS)("a lesson that is downloading on %s", (platform) => {
  async function tapDuringDownload() {
    const app = await createPlaybackHarness({ platform });
    app.server.isHoldingAudio = true;
    void app.player.prepareLesson("a");
    app.player.playSentence("a-2");
    await app.flush();
    return app;
  }

  test("a tap highlights its sentence and waits", async () => {
    const app = await tapDuringDownload();

    expect(app.getState()).toMatchObject({ status: "loading", sentenceId: "a-2" });
  });

  test.each([
    ["the tap plays when the download ends", () => {}, ["a-2"]],
    ["only the last tap plays", (app) => app.player.playSentence("a-4"), ["a-4"]],
    ["a tap in another lesson replaces it", (app) => app.player.playSentence("c-1"), ["c-1"]],
    ["toggle cancels the tap", (app) => app.player.toggle(), []],
    ["stop cancels the tap", (app) => app.player.stop(), []],
  ])("%s", async (_title, actDuringDownload, expectedIds) => {
    const app = await tapDuringDownload();

    actDuringDownload(app);
    app.server.releaseRequests();
    await app.advanceTime(START_MS);

    expect(app.heardSentenceIds).toEqual(expectedIds);
  });

  test("a failure pauses, and Play tries again", async () => {
    const app = await tapDuringDownload();
    app.server.isDown = true;
    app.server.releaseRequests();
    await app.advanceTime(START_MS);
    expect(app.getState().status).toBe("paused");

    app.server.isDown = false;
    app.player.toggle();
    await app.advanceTime(START_MS);

    expect(app.getAudibleSentenceId()).toBe("a-2");
  });
});

describe.each(PLATFORMS)("a locked lesson on %s", (platform) => {
  test.each([
    ["playSentence", (app) => app.player.playSentence("b-1")],
    ["playSentenceOnce", (app) => app.player.playSentenceOnce("b-1")],
    ["playLesson", (app) => app.player.playLesson("b", null)],
    ["prepareLesson", (app) => app.player.prepareLesson("b")],
    ["downloadLesson", (app) => app.downloads.downloadLesson("b")],
  ])("is neither fetched nor played by %s", async (_name, requestLesson) => {
    const app = await createPlaybackHarness({ platform });

    await requestLesson(app);
    await app.advanceTime(START_MS);

    expect(app.server.audioRequests).toEqual([]);
    expect(app.getState().status).toBe("idle");
  });

  test("stops when its purchase is rolled back", async () => {
    const app = await createPlaybackHarness({ platform, settings: { unlocked: true } });
    await app.startPlaying("b-1");

    await app.updateSettings({ unlocked: false });
    app.audio.pressPlayPause();
    await app.advanceTime(LESSON_MS);

    expect(app.heardSentenceIds).toEqual(["b-1"]);
    expect(app.getState().status).toBe("idle");
  });
});
