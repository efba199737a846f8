import {
  createPlaybackHarness,
  silenceWarnings,
} from "@/src/testFixtures/playback/playbackHarness";

silenceWarnings();

const getBulkDownload = (app) => app.downloadStore.getState().bulkDownload;

async function startHeldBulkDownload() {
  const app = await createPlaybackHarness();
  app.server.isHoldingAudio = true;
  void app.downloads.downloadAll();
  await app.flush();
  return app;
}

test("downloads each unlocked lesson that is missing", async () => {
  const app = await createPlaybackHarness();
  await app.downloads.downloadLesson("c");

  await app.downloads.downloadAll();

  expect(app.server.audioRequests.map(({ audioKey }) => audioKey)).toEqual(["c", "a", "d"]);
  expect(getBulkDownload(app)).toEqual({ status: "idle" });
});

test("counts finished lessons and the current one in its progress", async () => {
  const app = await startHeldBulkDownload();
  [...app.server.heldRequests][0].resolve();
  await app.flush();

  [...app.server.heldRequests][1].onProgress(app.book.getLesson("c").byteLength / 2);

  expect(getBulkDownload(app)).toEqual({
    status: "running",
    completedCount: 1,
    totalCount: 3,
    progress: 0.5,
  });
});

test("continues after a failed lesson and reports the count", async () => {
  const app = await createPlaybackHarness();
  app.server.failingAudioKeys.add("c");

  await app.downloads.downloadAll();

  expect(getBulkDownload(app)).toEqual({ status: "failed", failedCount: 1 });
  expect(app.getDownload("d").status).toBe("cached");
});

test("reports offline", async () => {
  const app = await createPlaybackHarness();
  app.server.setConnected(false);

  await app.downloads.downloadAll();

  expect(getBulkDownload(app)).toEqual({ status: "offline" });
});

test("cancelling aborts the current lesson and starts no other", async () => {
  const app = await startHeldBulkDownload();

  app.downloads.cancelDownloadAll();
  await app.flush();

  expect(getBulkDownload(app)).toEqual({ status: "idle" });
  expect(app.getDownload("a")).toEqual({ status: "missing" });
  expect(app.server.audioRequests).toHaveLength(1);
});

test("cancelling keeps a download that the Reader is waiting for", async () => {
  const app = await startHeldBulkDownload();
  void app.player.prepareLesson("a");

  app.downloads.cancelDownloadAll();
  app.server.releaseRequests();
  await app.flush();

  expect(app.getDownload("a").status).toBe("cached");
});

test("can start again straight after cancelling", async () => {
  const app = await startHeldBulkDownload();

  app.downloads.cancelDownloadAll();
  app.server.releaseRequests();
  await app.downloads.downloadAll();

  expect(app.settingsStore.getState().audioCache).toEqual({ a: 1, c: 1, d: 1 });
});

test("starts no download when cancelled again before the first abort has settled", async () => {
  const app = await startHeldBulkDownload();

  app.downloads.cancelDownloadAll();
  void app.downloads.downloadAll();
  app.downloads.cancelDownloadAll();
  await app.flush();

  expect(app.getDownload("a")).toEqual({ status: "missing" });
});
