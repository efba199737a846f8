import { PLATFORMS } from "@/src/testFixtures/playback/audioDouble";
import {
  createPlaybackHarness,
  silenceWarnings,
  START_MS,
} from "@/src/testFixtures/playback/playbackHarness";

/** Longer than the load timeout, which is iOS's only sign of a corrupt clip. */
const RECOVERY_MS = 2500;

silenceWarnings();

function corruptFiles({ files }) {
  for (const [name, bytes] of files) files.set(name, new Uint8Array(bytes.length));
}

describe.each(PLATFORMS)("recovery on %s", (platform) => {
  async function createPreparedHarness() {
    const app = await createPlaybackHarness({ platform, settings: { playMode: "singleLoop" } });
    app.areTimersRunning = platform === "ios";
    await app.player.prepareLesson("a");
    return app;
  }

  test.each([
    ["the clips are corrupt", ({ clips }) => corruptFiles(clips), 1],
    ["the cache directory is emptied", ({ clips }) => clips.files.clear(), 1],
    [
      "every file is deleted",
      ({ clips, lessons }) => [clips, lessons].map(({ files }) => files.clear()),
      2,
    ],
    ["every file is corrupt", ({ clips, lessons }) => [clips, lessons].map(corruptFiles), 2],
  ])("a tap plays when %s", async (_title, damageFiles, expectedDownloadCount) => {
    const app = await createPreparedHarness();
    damageFiles(app.audioFileStore);

    app.player.playSentence("a-2");
    await app.advanceTime(RECOVERY_MS);

    expect(app.getAudibleSentenceId()).toBe("a-2");
    expect(app.server.audioRequests).toHaveLength(expectedDownloadCount);
    expect(app.getToastMessage()).toBeNull();
  });

  test("the headphone button controls the recreated playlist", async () => {
    const app = await createPreparedHarness();
    app.audioFileStore.clips.files.clear();
    app.player.playSentence("a-2");
    await app.advanceTime(RECOVERY_MS);

    app.audio.pressPlayPause();
    await app.advanceTime(START_MS);

    expect(app.getState().status).toBe("paused");
    expect(app.audio.listPlaylists()).toHaveLength(1);
  });

  test("a clip that fails twice pauses with a notice", async () => {
    const app = await createPreparedHarness();
    const { clips } = app.audioFileStore;
    corruptFiles(clips);
    clips.writeFile = async (name, bytes) => clips.files.set(name, new Uint8Array(bytes.length));

    app.player.playSentence("a-2");
    await app.advanceTime(3 * RECOVERY_MS);

    expect(app.getState()).toMatchObject({ status: "paused", sentenceId: "a-2" });
    expect(app.getToastMessage()).toBe(app.i18n.t("playback.playbackFailed"));
  });

  test("a clip that cannot be written pauses with a notice", async () => {
    const app = await createPreparedHarness();
    app.audioFileStore.clips.writeFile = () => Promise.reject(new Error("No space left"));

    app.player.playSentence("c-1");
    await app.advanceTime(START_MS);

    expect(app.getState().status).toBe("paused");
    expect(app.getToastMessage()).toBe(app.i18n.t("playback.playbackFailed"));
  });

  test("a clip of the wrong size is cut again when its lesson opens", async () => {
    const app = await createPreparedHarness();
    const { files } = app.audioFileStore.clips;
    const [name, bytes] = [...files][1];
    files.set(name, bytes.subarray(0, 144));

    await app.player.prepareLesson("a");

    expect(files.get(name)).toEqual(bytes);
  });

  test("a cached lesson plays offline after the document directory has moved", async () => {
    const previousApp = await createPreparedHarness();
    previousApp.audioFileStore.moveContainer();
    const app = await previousApp.restart();
    app.server.setConnected(false);

    await app.startPlaying("a-2");

    expect(app.getAudibleSentenceId()).toBe("a-2");
  });

  test("deleting the playing lesson stops it and removes its files", async () => {
    const app = await createPreparedHarness();
    await app.startPlaying("a-2");

    await app.downloads.deleteLesson("a");

    expect(app.getState().status).toBe("idle");
    expect(app.audioFileStore.clips.files.size + app.audioFileStore.lessons.files.size).toBe(0);
  });
});
