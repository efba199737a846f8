import type { Book } from "@/src/domain/book";
import { isLessonLocked } from "@/src/domain/lessonAccess";
import { createDownloadStore } from "@/src/stores/downloadStore";
import type { SettingsStore } from "@/src/stores/settingsStore";

import { createAudioFetcher } from "./audioFetcher";
import type { AudioFileStore } from "./audioFileStore";
import { createBulkDownloader } from "./bulkDownloader";
import type { DownloadApis } from "./downloadApis";
import { openLessonAudioCache } from "./lessonAudioCache";
import { createLessonDownloader } from "./lessonDownloader";

type Dependencies = {
  apiUrl: string;
  audioFileStore: AudioFileStore;
  book: Book;
  device: DownloadApis & { getMonotonicTime: () => number };
  settingsStore: SettingsStore;
  reportSaveError: (error: unknown) => void;
};

type DeletionListener = (lessonId: string) => Promise<void>;

export type Downloads = Awaited<ReturnType<typeof createDownloadServices>>["downloads"];

export async function createDownloadServices(dependencies: Dependencies) {
  const { book, device, settingsStore } = dependencies;
  const { computeSha256, getMonotonicTime, getNetworkState } = device;
  const downloadStore = createDownloadStore();
  const cache = await openLessonAudioCache({
    lessons: book.lessons,
    directory: dependencies.audioFileStore.lessons,
    settingsStore,
    computeSha256,
  });
  const api = device.createAudioApi(dependencies.apiUrl);
  const fetcher = createAudioFetcher({ api, computeSha256, getMonotonicTime });
  const downloader = createLessonDownloader({
    book,
    cache,
    fetcher,
    downloadStore,
    getNetworkState,
  });
  const bulkDownloader = createBulkDownloader(downloader, downloadStore);
  const deletionListeners: DeletionListener[] = [];

  const isDownloadable = (lessonId: string) =>
    !cache.find(lessonId) &&
    !isLessonLocked(book.getLesson(lessonId), { isUnlocked: settingsStore.getState().unlocked });
  const lessonIds = book.lessons.map((lesson) => lesson.id);

  async function deleteLesson(lessonId: string): Promise<void> {
    try {
      await Promise.all(deletionListeners.map((listener) => listener(lessonId)));
      await downloader.deleteAudio(lessonId);
    } catch (error) {
      dependencies.reportSaveError(error);
    }
  }

  device.addNetworkStateListener(({ isConnected }) => {
    if (!isConnected) return;
    for (const lessonId of lessonIds) {
      if (downloader.getState(lessonId).status === "offline") void downloader.ensureAudio(lessonId);
    }
  });

  const downloads = {
    async downloadLesson(lessonId: string): Promise<void> {
      if (isDownloadable(lessonId)) await downloader.ensureAudio(lessonId);
    },
    downloadAll: () => bulkDownloader.start(lessonIds.filter(isDownloadable)),
    cancelDownloadAll: bulkDownloader.cancel,
    deleteLesson,
    async deleteAll(): Promise<void> {
      bulkDownloader.cancel();
      for (const lessonId of lessonIds) await deleteLesson(lessonId);
    },
    /** `listener` runs before the lesson's audio is deleted. */
    addDeletionListener: (listener: DeletionListener) => void deletionListeners.push(listener),
  };

  return { downloadStore, downloader, downloads };
}
