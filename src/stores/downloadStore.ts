import { createStore, type StoreApi } from "zustand/vanilla";

/** Each `progress` is from 0 to 1. */
export type LessonDownload =
  | { status: "missing" }
  | { status: "downloading"; progress: number }
  | { status: "cached"; byteLength: number }
  | { status: "offline" }
  | { status: "failed" };

export type BulkDownload =
  | { status: "idle" }
  | { status: "running"; completedCount: number; totalCount: number; progress: number }
  | { status: "offline" }
  | { status: "failed"; failedCount: number };

export type DownloadState = {
  downloadsByLessonId: Record<string, LessonDownload>;
  bulkDownload: BulkDownload;
};

export type DownloadStore = StoreApi<DownloadState>;

const MISSING: LessonDownload = { status: "missing" };

export function createDownloadStore(): DownloadStore {
  return createStore<DownloadState>(() => ({
    downloadsByLessonId: {},
    bulkDownload: { status: "idle" },
  }));
}

export function getLessonDownload(state: DownloadState, lessonId: string): LessonDownload {
  return state.downloadsByLessonId[lessonId] ?? MISSING;
}

export function setLessonDownload(
  store: DownloadStore,
  lessonId: string,
  download: LessonDownload,
) {
  store.setState(({ downloadsByLessonId }) => ({
    downloadsByLessonId: { ...downloadsByLessonId, [lessonId]: download },
  }));
}
