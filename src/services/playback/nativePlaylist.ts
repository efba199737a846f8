import type { AudioMetadata, AudioPlaylist, AudioPlaylistStatus } from "expo-audio";

import type { LoopMode } from "@/src/domain/playOrder";

import type { PlaybackApis } from "./playbackApis";

const UPDATE_INTERVAL_MS = 100;
/** Events that were queued before a command all arrive within this time of the first one. */
const STALE_EVENT_WINDOW_MS = 300;
const LOCK_SCREEN_OPTIONS = { showNextTrack: true, showPreviousTrack: true };

type Dependencies = {
  createAudioPlaylist: PlaybackApis["createAudioPlaylist"];
  getMonotonicTime: () => number;
  onStatus: (status: AudioPlaylistStatus) => void;
  onError: () => void;
};

/**
 * Owns the one long-lived expo-audio playlist. Its statuses never predate the last command, and its
 * loop mode, rate and lock-screen registration are restored after `discard`.
 */
export function createNativePlaylist(dependencies: Dependencies) {
  const { getMonotonicTime, onStatus, onError } = dependencies;
  let connection: { playlist: AudioPlaylist; subscription: { remove: () => void } } | null = null;
  let loopMode: LoopMode = "none";
  let rate = 1;
  let metadata: AudioMetadata | null = null;
  let isRunningCommand = false;
  let staleWindow: { didMove: boolean; endTime: number | null } | null = null;

  function getPlaylist(): AudioPlaylist {
    if (connection) return connection.playlist;
    const playlist = dependencies.createAudioPlaylist({
      loop: loopMode,
      updateInterval: UPDATE_INTERVAL_MS,
    });
    playlist.playbackRate = rate;
    if (metadata) playlist.setActiveForLockScreen(true, metadata, LOCK_SCREEN_OPTIONS);
    const subscription = playlist.addListener("playlistStatusUpdate", handleEvent);
    connection = { playlist, subscription };
    return playlist;
  }

  function handleEvent(event: AudioPlaylistStatus): void {
    // A browser emits each intermediate state of a command synchronously.
    if (isRunningCommand) return;
    // Only Android sends this field, and expo-audio's type omits it.
    if ("error" in event) return onError();

    const window = getOpenStaleWindow();
    const isTrusted = !window || (event.didJustFinish && !window.didMove);
    onStatus(isTrusted ? event : getPlaylist().currentStatus);
  }

  function getOpenStaleWindow() {
    if (!staleWindow) return null;
    staleWindow.endTime ??= getMonotonicTime() + STALE_EVENT_WINDOW_MS;
    if (getMonotonicTime() > staleWindow.endTime) staleWindow = null;
    return staleWindow;
  }

  function openStaleWindow({ isMove }: { isMove: boolean }): void {
    const isMoveUnsettled =
      staleWindow?.didMove === true && getMonotonicTime() <= (staleWindow.endTime ?? Infinity);
    staleWindow = { didMove: isMove || isMoveUnsettled, endTime: null };
  }

  function runCommand(command: (playlist: AudioPlaylist) => void): void {
    isRunningCommand = true;
    try {
      command(getPlaylist());
    } finally {
      isRunningCommand = false;
    }
  }

  function applyRate(): void {
    if (connection) connection.playlist.playbackRate = rate;
  }

  return {
    readStatus: () => getPlaylist().currentStatus,

    play(): void {
      openStaleWindow({ isMove: false });
      runCommand((playlist) => playlist.play());
    },

    pause(): void {
      openStaleWindow({ isMove: false });
      runCommand((playlist) => playlist.pause());
    },

    /** Goes to the start of the track, which may be the current one. */
    moveTo(index: number): void {
      openStaleWindow({ isMove: true });
      runCommand((playlist) => {
        playlist.skipTo(index);
        // skipTo restarts the current track on a phone, and does nothing in a browser.
        if (playlist.currentTime > 0) void playlist.seekTo(0);
      });
      applyRate();
    },

    /** Also pauses. */
    clear(): void {
      openStaleWindow({ isMove: true });
      if (connection) runCommand((playlist) => playlist.clear());
    },

    /** The only edit that is safe during playback: on iOS, insert and remove restart the track. */
    append(uris: string[]): void {
      runCommand((playlist) => uris.forEach((uri) => playlist.add({ uri })));
    },

    setLoopMode(nextLoopMode: LoopMode): void {
      if (nextLoopMode === loopMode) return;
      loopMode = nextLoopMode;
      if (connection) runCommand((playlist) => (playlist.loop = loopMode));
    },

    setRate(nextRate: number): void {
      rate = nextRate;
      applyRate();
    },

    /** A track that a browser has preloaded keeps the rate that it was preloaded with. */
    applyRate,

    /** Null removes the lock-screen controls. */
    setLockScreenMetadata(nextMetadata: AudioMetadata | null): void {
      const playlist = getPlaylist();
      if (!nextMetadata) playlist.clearLockScreenControls();
      else if (metadata) playlist.updateLockScreenMetadata(nextMetadata);
      else playlist.setActiveForLockScreen(true, nextMetadata, LOCK_SCREEN_OPTIONS);
      metadata = nextMetadata;
    },

    /** After an error Android's player stays idle, so the next command creates another. */
    discard(): void {
      connection?.subscription.remove();
      connection?.playlist.destroy();
      connection?.playlist.release();
      connection = null;
    },
  };
}
