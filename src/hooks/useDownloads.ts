import { sumBy } from "es-toolkit/math/sumBy";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isLessonLocked } from "@/src/domain/lessonAccess";
import type { Downloads } from "@/src/services/downloads/createDownloadServices";
import {
  getLessonDownload,
  type BulkDownload,
  type DownloadState,
  type LessonDownload,
} from "@/src/stores/downloadStore";

import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

export type DownloadSummary = {
  byteLength: number;
  cachedCount: number;
  /** Unlocked lessons that are not on the device. */
  missingCount: number;
  missingByteLength: number;
};

export function useDownloads(): Downloads {
  return useServices().downloads;
}

export function useLessonDownload(lessonId: string): LessonDownload {
  return useStore(useServices().downloadStore, (state) => getLessonDownload(state, lessonId));
}

export function useBulkDownload(): BulkDownload {
  return useStore(useServices().downloadStore, (state) => state.bulkDownload);
}

export function useDownloadSummary(): DownloadSummary {
  const { book, downloadStore } = useServices();
  const isUnlocked = useSetting("unlocked");

  const selectSummary = useShallow((state: DownloadState) => {
    const cachedDownloads = Object.values(state.downloadsByLessonId).filter(
      (download) => download.status === "cached",
    );
    const missingLessons = book.lessons.filter(
      (lesson) =>
        getLessonDownload(state, lesson.id).status !== "cached" &&
        !isLessonLocked(lesson, { isUnlocked }),
    );
    return {
      byteLength: sumBy(cachedDownloads, (download) => download.byteLength),
      cachedCount: cachedDownloads.length,
      missingCount: missingLessons.length,
      missingByteLength: sumBy(missingLessons, (lesson) => lesson.byteLength),
    };
  });
  return useStore(downloadStore, selectSummary);
}
