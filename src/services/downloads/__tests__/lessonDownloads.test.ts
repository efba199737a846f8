import {
  createPlaybackHarness,
  silenceWarnings,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

async function startHeldDownload() {
  const app = await createPlaybackHarness();
  app.server.isHoldingAudio = true;
  void app.downloads.downloadLesson("a");
  await app.flush();
  return { app, request: [...app.server.heldRequests][0] };
}

describe("a first download", () => {
  test("records the version and the size", async () => {
    const app = await createPlaybackHarness();

    await app.downloads.downloadLesson("a");

    const { byteLength } = app.book.getLesson("a");
    expect(app.getDownload("a")).toEqual({ status: "cached", byteLength });
    expect(app.settingsStore.getState().audioCache).toEqual({ a: 1 });
  });

  test("reports its progress", async () => {
    const { app, request } = await startHeldDownload();

    request.onProgress(app.book.getLesson("a").byteLength / 4);

    expect(app.getDownload("a")).toEqual({ status: "downloading", progress: 0.25 });
  });

  test("ignores a progress event that arrives after a failure", async () => {
    const { app, request } = await startHeldDownload();
    request.reject(new Error("Network Error"));
    await app.flush();

    request.onProgress(1);

    expect(app.getDownload("a")).toEqual({ status: "failed" });
  });

  test("shares 30 s between the catalogue and the audio", async () => {
    const app = await createPlaybackHarness();
    app.server.isHoldingCatalogue = app.server.isHoldingAudio = true;
    void app.downloads.downloadLesson("a");
    await app.advanceTime(10_000);

    [...app.server.heldRequests][0].resolve();
    await app.flush();

    expect([...app.server.heldRequests].map(({ timeoutMs }) => timeoutMs)).toEqual([
      30_000, 20_000,
    ]);
  });

  test("is made once for simultaneous requests", async () => {
    const app = await createPlaybackHarness();

    await Promise.all([app.downloads.downloadLesson("a"), app.player.prepareLesson("a")]);

    expect(app.server.audioRequests).toHaveLength(1);
  });

  test.each([
    ["a Wi-Fi login page", { transformBody: () => new TextEncoder().encode("<html>Log in") }],
    ["a body that is truncated", { transformBody: (bytes) => bytes.subarray(0, 1440) }],
    ["a refusal", { failingAudioKeys: new Set(["a"]) }],
    ["an unreachable server", { isDown: true }],
  ])("fails and saves nothing after %s", async (_title, fault) => {
    const app = await createPlaybackHarness();
    Object.assign(app.server, fault);

    await app.downloads.downloadLesson("a");

    expect(app.getDownload("a")).toEqual({ status: "failed" });
    expect(app.listLessonFileNames()).toEqual([]);
  });

  test("fails when the file cannot be written", async () => {
    const app = await createPlaybackHarness();
    app.audioFileStore.lessons.writeFile = () => Promise.reject(new Error("No space left"));

    await app.downloads.downloadLesson("a");

    expect(app.getDownload("a")).toEqual({ status: "failed" });
    expect(app.settingsStore.getState().audioCache).toEqual({});
  });

  test("reports offline without a request when the device is disconnected", async () => {
    const app = await createPlaybackHarness();
    app.server.setConnected(false);

    await app.downloads.downloadLesson("a");

    expect(app.getDownload("a")).toEqual({ status: "offline" });
    expect(app.server.audioRequests).toEqual([]);
  });

  test("reports offline when the connection drops midway", async () => {
    const { app } = await startHeldDownload();

    app.server.setConnected(false);
    app.server.releaseRequests();
    await app.flush();

    expect(app.getDownload("a")).toEqual({ status: "offline" });
  });

  test("starts again when the device reconnects", async () => {
    const app = await createPlaybackHarness();
    app.server.setConnected(false);
    await app.downloads.downloadLesson("a");

    app.server.setConnected(true);
    await app.flush();

    expect(app.getDownload("a").status).toBe("cached");
  });

  test("proceeds when connected but reachability is false", async () => {
    const app = await createPlaybackHarness();
    app.server.networkState = { isConnected: true, isInternetReachable: false };

    await app.downloads.downloadLesson("a");

    expect(app.getDownload("a").status).toBe("cached");
  });

  test.each([
    ["the catalogue's version for the same timings", { audioVersion: 2 }, 2],
    ["the bundled version when the timings differ", { audioVersion: 2, timingHash: "other" }, 1],
  ])("takes %s", async (_title, catalogueOverride, expectedVersion) => {
    const app = await createPlaybackHarness();
    app.server.catalogueOverrides.a = catalogueOverride;

    await app.startPlaying("a-1");

    expect(app.findAudibleClip().audioVersion).toBe(expectedVersion);
  });

  test("takes the bundled version when the catalogue fails", async () => {
    const app = await createPlaybackHarness();
    app.server.fetchCatalogue = () => Promise.reject(new Error("Request failed with status 503"));

    await app.downloads.downloadLesson("a");

    expect(app.getDownload("a").status).toBe("cached");
  });
});

describe("deleting", () => {
  test("one lesson keeps the others", async () => {
    const app = await createPlaybackHarness();
    await app.downloads.downloadAll();

    await app.downloads.deleteLesson("c");

    expect(app.getDownload("c")).toEqual({ status: "missing" });
    expect(app.settingsStore.getState().audioCache).toEqual({ a: 1, d: 1 });
  });

  test("a lesson cancels its download", async () => {
    const { app } = await startHeldDownload();

    await app.downloads.deleteLesson("a");

    expect(app.getDownload("a")).toEqual({ status: "missing" });
  });

  test("all lessons leaves no file", async () => {
    const app = await createPlaybackHarness();
    await app.downloads.downloadAll();

    await app.downloads.deleteAll();

    expect(app.listLessonFileNames()).toEqual([]);
    expect(app.settingsStore.getState().audioCache).toEqual({});
  });
});
