import type { AudioPlaylistStatus } from "expo-audio";

const CHECK_INTERVAL_MS = 300;
const LOAD_TIMEOUT_MS = 2100;

type Dependencies = {
  readStatus: () => AudioPlaylistStatus;
  /** The track has loaded, so `status.playing` is final. */
  onSettled: (status: AudioPlaylistStatus) => void;
  onLoadTimeout: () => void;
};

/**
 * Runs while playback is expected but not reported, because iOS and browsers send no event for a
 * track that cannot load. Android does send one, so its frozen background timers lose nothing.
 */
export function createStallWatchdog({ readStatus, onSettled, onLoadTimeout }: Dependencies) {
  let timer: ReturnType<typeof setTimeout> | null = null;

  function scheduleCheck(elapsedMs: number): void {
    timer = setTimeout(() => {
      timer = null;
      const status = readStatus();
      if (status.playing || status.duration > 0) onSettled(status);
      else if (elapsedMs >= LOAD_TIMEOUT_MS) onLoadTimeout();
      else scheduleCheck(elapsedMs + CHECK_INTERVAL_MS);
    }, CHECK_INTERVAL_MS);
  }

  return {
    start(): void {
      if (timer === null) scheduleCheck(CHECK_INTERVAL_MS);
    },
    stop(): void {
      if (timer !== null) clearTimeout(timer);
      timer = null;
    },
  };
}
