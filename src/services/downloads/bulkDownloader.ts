import type { BulkDownload, DownloadStore } from "@/src/stores/downloadStore";

import type { LessonDownloader } from "./lessonDownloader";

export function createBulkDownloader(downloader: LessonDownloader, downloadStore: DownloadStore) {
  let runningController: AbortController | null = null;

  const publishState = (bulkDownload: BulkDownload) => downloadStore.setState({ bulkDownload });

  async function downloadInOrder(lessonIds: string[], signal: AbortSignal): Promise<BulkDownload> {
    const totalCount = lessonIds.length;
    let failedCount = 0;

    for (const [completedCount, lessonId] of lessonIds.entries()) {
      const publishProgress = (lessonProgress: number) => {
        const progress = (completedCount + lessonProgress) / totalCount;
        if (!signal.aborted)
          publishState({ status: "running", completedCount, totalCount, progress });
      };
      publishProgress(0);
      const unsubscribe = downloadStore.subscribe((state, previousState) => {
        const download = state.downloadsByLessonId[lessonId];
        if (download === previousState.downloadsByLessonId[lessonId]) return;
        if (download?.status === "downloading") publishProgress(download.progress);
      });
      await downloader.ensureAudio(lessonId, signal);
      unsubscribe();

      if (signal.aborted) break;
      const { status } = downloader.getState(lessonId);
      if (status === "offline") return { status };
      if (status === "failed") failedCount += 1;
    }
    return failedCount > 0 ? { status: "failed", failedCount } : { status: "idle" };
  }

  return {
    async start(lessonIds: string[]): Promise<void> {
      if (runningController) return;
      const controller = new AbortController();
      runningController = controller;
      const result = await downloadInOrder(lessonIds, controller.signal);
      if (controller.signal.aborted) return;
      runningController = null;
      publishState(result);
    },

    cancel(): void {
      runningController?.abort();
      runningController = null;
      publishState({ status: "idle" });
    },
  };
}
