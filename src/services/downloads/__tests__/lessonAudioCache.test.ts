import {
  createPlaybackHarness,
  silenceWarnings,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

/** The app after a restart, with version 1 of lesson "a" on the device. */
async function createHarnessWithCachedLesson() {
  const previousApp = await createPlaybackHarness();
  await previousApp.player.prepareLesson("a");
  return previousApp.restart();
}

describe("a cached lesson", () => {
  test("is not downloaded again while its version is unchanged", async () => {
    const app = await createHarnessWithCachedLesson();

    await app.player.prepareLesson("a");

    expect(app.server.audioRequests).toEqual([]);
  });

  test.each([
    ["off", { isDown: true }],
    ["slow", { isHoldingCatalogue: true }],
  ])("plays at once when the server is %s", async (_title, fault) => {
    const app = await createHarnessWithCachedLesson();
    Object.assign(app.server, fault);

    void app.player.prepareLesson("a");
    app.player.playSentence("a-1");
    await app.flush();

    expect(app.getState().status).toBe("playing");
  });

  test("is replaced when its version changes", async () => {
    const app = await createHarnessWithCachedLesson();
    app.server.catalogueOverrides.a = { audioVersion: 2 };

    await app.startPlaying("a-1");

    expect(app.findAudibleClip().audioVersion).toBe(2);
    expect(app.listLessonFileNames()).toEqual([expect.stringContaining(".v2.")]);
  });

  test("is kept when a newer version is truncated", async () => {
    const app = await createHarnessWithCachedLesson();
    app.server.catalogueOverrides.a = { audioVersion: 2 };
    app.server.transformBody = (bytes) => bytes.subarray(0, 1440);

    await app.startPlaying("a-1");

    expect(app.findAudibleClip().audioVersion).toBe(1);
    expect(app.getDownload("a").status).toBe("cached");
  });

  test("is kept when the app is killed before a newer version is recorded", async () => {
    const killedApp = await createHarnessWithCachedLesson();
    killedApp.server.catalogueOverrides.a = { audioVersion: 2 };
    jest.spyOn(killedApp.keyValueStorage, "multiSet").mockReturnValueOnce(new Promise(() => {}));
    void killedApp.player.prepareLesson("a");
    await killedApp.flush();

    const app = await killedApp.restart();

    expect(app.getDownload("a").status).toBe("cached");
    expect(app.listLessonFileNames()).toEqual([expect.stringContaining(".v1.")]);
  });

  test("is missing after a restart if only its staging file is left", async () => {
    const killedApp = await createHarnessWithCachedLesson();
    const { files } = killedApp.audioFileStore.lessons;
    const [name] = files.keys();
    files.clear();
    files.set(`${name}.staging`, new Uint8Array(1440));

    const app = await killedApp.restart();

    expect(app.getDownload("a")).toBeUndefined();
    expect(app.listLessonFileNames()).toEqual([]);
  });

  test("is missing after an app update that changes its timings", async () => {
    const previousApp = await createHarnessWithCachedLesson();
    previousApp.book.getLesson("a").timingHash = "new-timing";

    const app = await previousApp.restart();

    expect(app.getDownload("a")).toBeUndefined();
  });
});
