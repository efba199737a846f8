import { LRUCache } from "lru-cache";
import type { AudioFileId } from "./schemas.ts";

type AudioBytes = Buffer<ArrayBuffer>;
export type AudioLoader = (id: AudioFileId) => Promise<AudioBytes | undefined>;

/**
 * Concurrent requests for one file share one `loadAudio` call. Published bytes never change, so
 * entries do not expire. A missing file is not cached, because it can be published at any time.
 */
export function createCachedAudioLoader(loadAudio: AudioLoader, byteLimit: number): AudioLoader {
  const cache = new LRUCache<string, AudioBytes, AudioFileId>({
    maxSize: byteLimit,
    sizeCalculation: (bytes) => bytes.byteLength,
    // Otherwise the eviction of a pending entry rejects the requests that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_cacheKey, _staleValue, { context }) => loadAudio(context),
  });
  return (id) => cache.fetch(`${id.audioKey}/${id.audioVersion}`, { context: id });
}
