export const WORD_DURATION_MS = 600;

/** Stands in for expo-audio's `AudioPlayer`. */
export function createWordPlayerDouble({ platform, source, options, onRelease }) {
  const listeners = new Set();
  const player = {
    source,
    options,
    positionMs: 0,
    isAudible: false,
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatus(overrides = {}) {
      const status = {
        playing: player.isAudible,
        currentTime: player.positionMs / 1000,
        duration: WORD_DURATION_MS / 1000,
        error: null,
        ...overrides,
      };
      void Promise.resolve().then(() => listeners.forEach((listener) => listener(status)));
    },
    play() {
      player.isAudible = true;
      // Both platforms report the load as not playing, and only Android marks it as buffering.
      player.emitStatus({ playing: false, isBuffering: platform === "android" });
    },
    pause() {
      player.isAudible = false;
      player.emitStatus();
    },
    release: onRelease,
    advanceTime(elapsedMs) {
      if (!player.isAudible) return;
      player.positionMs = Math.min(player.positionMs + elapsedMs, WORD_DURATION_MS);
      player.isAudible = player.positionMs < WORD_DURATION_MS;
      // iOS's time observer reports the stop before the end notification does.
      if (!player.isAudible && platform === "ios") player.emitStatus();
      player.emitStatus({ didJustFinish: !player.isAudible });
    },
  };
  return player;
}
