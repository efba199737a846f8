import type { AudioPlaylistStatus } from "expo-audio";

import { FRAME_DURATION_MS } from "@/src/domain/audioFormat";

const EDGE_SECONDS = FRAME_DURATION_MS / 1000;

/**
 * Whether `status.playing` may differ from what the playlist is about to do. While a track loads,
 * iOS reports false and Android reports the previous value. iOS also stops briefly at a loop point
 * and before `didJustFinish`.
 */
export function isTransientStatus(status: AudioPlaylistStatus): boolean {
  const isAtStart = status.currentTime < EDGE_SECONDS;
  // A browser reports a preloaded track as buffering until it ends, hence the position check.
  if (isAtStart && (status.isBuffering || !status.isLoaded)) return true;
  if (status.playing) return false;

  const isAtEnd = status.duration - status.currentTime < EDGE_SECONDS;
  if (status.loop === "single") return isAtStart || isAtEnd;
  return isAtEnd && status.currentIndex === status.trackCount - 1;
}
