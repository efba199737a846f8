import type { Book } from "@/src/domain/book";
import type { Lesson } from "@/src/domain/content";
import {
  getLessonDownload,
  setLessonDownload,
  type DownloadStore,
  type LessonDownload,
} from "@/src/stores/downloadStore";

import type { AudioFetcher } from "./audioFetcher";
import type { DownloadApis } from "./downloadApis";
import type { CachedAudio, LessonAudioCache } from "./lessonAudioCache";

type Dependencies = {
  book: Book;
  cache: LessonAudioCache;
  fetcher: AudioFetcher;
  downloadStore: DownloadStore;
  getNetworkState: DownloadApis["getNetworkState"];
};

type Task = {
  promise: Promise<void>;
  controller: AbortController;
  /** The task is aborted when its last requester cancels. */
  requesterCount: number;
};

export type LessonDownloader = ReturnType<typeof createLessonDownloader>;

/** Runs at most one download for each lesson, and keeps the lesson's state in the store. */
export function createLessonDownloader(dependencies: Dependencies) {
  const { book, cache, fetcher, downloadStore } = dependencies;
  const tasksByLessonId = new Map<string, Task>();

  /** A cached lesson stays "cached" whatever happens to the download of a newer version. */
  function publishState(lessonId: string, uncachedState: LessonDownload = { status: "missing" }) {
    const audio = cache.find(lessonId);
    const state: LessonDownload = audio
      ? { status: "cached", byteLength: audio.byteLength }
      : uncachedState;
    setLessonDownload(downloadStore, lessonId, state);
  }

  // isInternetReachable can be false on a working network in mainland China.
  async function isOffline(): Promise<boolean> {
    const networkState = await dependencies.getNetworkState().catch(() => null);
    return networkState?.isConnected === false;
  }

  async function runDownload(lesson: Lesson, signal: AbortSignal): Promise<LessonDownload> {
    if (await isOffline()) return { status: "offline" };
    try {
      const { version, bytes } = await fetcher.fetchAudio(lesson, {
        signal,
        onProgress(progress) {
          // axios can deliver a throttled progress event after the request has ended.
          if (tasksByLessonId.get(lesson.id)?.controller.signal !== signal) return;
          publishState(lesson.id, { status: "downloading", progress });
        },
      });
      await cache.save(lesson, version, bytes);
      return { status: "cached", byteLength: bytes.length };
    } catch (error) {
      if (signal.aborted) return { status: "missing" };
      console.warn(`Downloading audio of lessonId "${lesson.id}" failed`, error);
      return { status: (await isOffline()) ? "offline" : "failed" };
    }
  }

  function startTask(lessonId: string): Task {
    const controller = new AbortController();
    const promise = runDownload(book.getLesson(lessonId), controller.signal).then((state) => {
      tasksByLessonId.delete(lessonId);
      publishState(lessonId, state);
    });
    const task = { promise, controller, requesterCount: 0 };
    tasksByLessonId.set(lessonId, task);
    publishState(lessonId, { status: "downloading", progress: 0 });
    return task;
  }

  async function joinTask(lessonId: string, signal?: AbortSignal): Promise<void> {
    const runningTask = tasksByLessonId.get(lessonId);
    if (runningTask?.controller.signal.aborted) await runningTask.promise;
    if (signal?.aborted) return;

    const task = tasksByLessonId.get(lessonId) ?? startTask(lessonId);
    const leaveTask = () => {
      task.requesterCount -= 1;
      if (task.requesterCount === 0) task.controller.abort();
    };
    task.requesterCount += 1;
    signal?.addEventListener("abort", leaveTask);
    await task.promise;
    signal?.removeEventListener("abort", leaveTask);
  }

  async function removeAudio(lessonId: string): Promise<void> {
    try {
      await cache.deleteAudio(lessonId);
    } finally {
      publishState(lessonId);
    }
  }

  for (const { id } of book.lessons) if (cache.find(id)) publishState(id);

  return {
    findAudio: cache.find,

    /** Resolves with undefined when the download fails, and the store then says why. */
    async ensureAudio(lessonId: string, signal?: AbortSignal): Promise<CachedAudio | undefined> {
      if (!cache.find(lessonId)) await joinTask(lessonId, signal);
      return cache.find(lessonId);
    },

    /** Null when the file is lost or damaged. The lesson then counts as missing. */
    async readAudio(lessonId: string, audio: CachedAudio): Promise<Uint8Array | null> {
      const bytes = await cache.read(audio);
      if (!bytes && cache.find(lessonId) === audio) await removeAudio(lessonId);
      return bytes;
    },

    /** Downloads a cached lesson again if its version has changed, and returns whether it did. */
    async updateAudio(lessonId: string): Promise<boolean> {
      const audio = cache.find(lessonId);
      const version = audio && (await fetcher.findVersion(book.getLesson(lessonId)));
      if (!version || version.audioVersion === audio.audioVersion) return false;
      if (cache.find(lessonId) === audio) await joinTask(lessonId);
      return cache.find(lessonId)?.audioVersion === version.audioVersion;
    },

    async deleteAudio(lessonId: string): Promise<void> {
      const task = tasksByLessonId.get(lessonId);
      task?.controller.abort();
      await task?.promise;
      await removeAudio(lessonId);
    },

    getState: (lessonId: string) => getLessonDownload(downloadStore.getState(), lessonId),
  };
}
