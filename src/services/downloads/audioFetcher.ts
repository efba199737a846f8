import type { AudioApi, CatalogueLesson } from "@/src/api/audioApi";
import { findPublishedVersion, type AudioVersion } from "@/src/domain/audioVersion";
import type { Lesson } from "@/src/domain/content";

const TIMEOUT_MS = 30_000;
const CATALOGUE_MAX_AGE_MS = 10 * 60_000;

type Dependencies = {
  api: AudioApi;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
  getMonotonicTime: () => number;
};

type FetchOptions = { signal: AbortSignal; onProgress: (progress: number) => void };

export type AudioFetcher = ReturnType<typeof createAudioFetcher>;

/** Selects a lesson's audio version, fetches it and verifies it. */
export function createAudioFetcher({ api, computeSha256, getMonotonicTime }: Dependencies) {
  let catalogue: { lessons: CatalogueLesson[]; expiryTime: number } | null = null;

  /** Null when the catalogue cannot be fetched. */
  async function findVersion(lesson: Lesson, signal?: AbortSignal): Promise<AudioVersion | null> {
    try {
      if (!catalogue || getMonotonicTime() >= catalogue.expiryTime) {
        const lessons = await api.fetchCatalogue({ timeoutMs: TIMEOUT_MS, signal });
        catalogue = { lessons, expiryTime: getMonotonicTime() + CATALOGUE_MAX_AGE_MS };
      }
      return findPublishedVersion(lesson, catalogue.lessons) ?? lesson;
    } catch {
      return null;
    }
  }

  /** The catalogue and the audio share one timeout. */
  async function fetchAudio(lesson: Lesson, { signal, onProgress }: FetchOptions) {
    const deadline = getMonotonicTime() + TIMEOUT_MS;
    const version = (await findVersion(lesson, signal)) ?? lesson;
    const timeoutMs = Math.floor(deadline - getMonotonicTime());
    if (timeoutMs <= 0) throw new Error(`Catalogue request exceeded timeout of ${TIMEOUT_MS} ms`);

    const bytes = await api.fetchAudio(version, {
      timeoutMs,
      signal,
      onProgress: (loadedByteCount) => onProgress(Math.min(1, loadedByteCount / lesson.byteLength)),
    });
    const sha256 = await computeSha256(bytes);
    if (sha256 !== version.sha256) {
      throw new Error(
        `Audio of lessonId "${lesson.id}" has sha256 ${sha256}, expected ${version.sha256}`,
      );
    }
    return { version, bytes };
  }

  return { findVersion, fetchAudio };
}
