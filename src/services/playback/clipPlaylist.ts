import type { AudioPlaylistStatus } from "expo-audio";

import type { Clip } from "./clipCache";
import { createNativePlaylist } from "./nativePlaylist";
import type { PlaybackApis } from "./playbackApis";
import { createStallWatchdog } from "./stallWatchdog";
import { isTransientStatus } from "./transientStatus";

/** A smaller step back is jitter in the reported position. */
const RESTART_THRESHOLD_MS = 200;
/** A track change this soon after a pause was already under way when playback paused. */
const PAUSE_SETTLE_MS = 300;

export type ClipPosition = { clip: Clip; positionMs: number };

export type PlaylistUpdate = ClipPosition & {
  isPlaying: boolean;
  /** The position that playback had reached, when it has just left or restarted a clip. */
  exit: ClipPosition | null;
  /** Headphone Next or Previous moved a paused playlist. */
  isSkipWhilePaused: boolean;
};

/** Notified only of changes that the playlist or the system initiated. */
export type PlaylistListener = {
  onUpdate: (update: PlaylistUpdate) => void;
  /** The last clip has ended. */
  onFinish: (event: { clip: Clip; wasPlaying: boolean }) => void;
  /** `clip` could not be played, and the playlist is now empty. */
  onError: (event: { clip: Clip; wasPlaying: boolean }) => void;
};

type Cursor = {
  index: number;
  positionMs: number;
  /** When `positionMs` was measured. */
  time: number;
  isPlaying: boolean;
  /** False while `isPlaying` if the audio clock has not been reported as running. */
  isAdvancing: boolean;
};

type Dependencies = Pick<PlaybackApis, "createAudioPlaylist"> & { getMonotonicTime: () => number };

export type ClipPlaylist = ReturnType<typeof createClipPlaylist>;

/** A playlist of sentence clips that behaves alike on each platform, with a synchronous position. */
export function createClipPlaylist({ createAudioPlaylist, getMonotonicTime }: Dependencies) {
  let clips: Clip[] = [];
  let cursor: Cursor = { index: 0, positionMs: 0, time: 0, isPlaying: false, isAdvancing: false };
  let rate = 1;
  let pauseTime = -Infinity;
  let listener: PlaylistListener | null = null;

  const native = createNativePlaylist({
    createAudioPlaylist,
    getMonotonicTime,
    onStatus: (status) => handleStatus(status, { isTransient: isTransientStatus(status) }),
    onError: handleError,
  });
  const watchdog = createStallWatchdog({
    readStatus: native.readStatus,
    onSettled: (status) => handleStatus(status, { isTransient: false }),
    onLoadTimeout: handleError,
  });

  /** Extrapolated from the last status, because reading it on Android blocks on the main thread. */
  function getPosition(): ClipPosition | null {
    const clip = clips[cursor.index];
    if (!clip) return null;
    const advanceMs = cursor.isAdvancing ? (getMonotonicTime() - cursor.time) * rate : 0;
    return { clip, positionMs: Math.min(cursor.positionMs + advanceMs, clip.layout.durationMs) };
  }

  function updateCursor(changes: Partial<Cursor>): void {
    const positionMs = getPosition()?.positionMs ?? 0;
    cursor = { ...cursor, positionMs, time: getMonotonicTime(), ...changes };
  }

  function markPaused(changes: Partial<Cursor> = {}): void {
    updateCursor({ isPlaying: false, isAdvancing: false, ...changes });
    pauseTime = cursor.time;
    watchdog.stop();
  }

  function handleStatus(status: AudioPlaylistStatus, { isTransient }: { isTransient: boolean }) {
    const clip = clips[status.currentIndex];
    if (!clip) return;
    const wasPlaying = cursor.isPlaying;
    if (status.didJustFinish) {
      markPaused({ index: status.currentIndex });
      return listener?.onFinish({ clip, wasPlaying });
    }

    const positionMs = status.currentTime * 1000;
    const didSkip = status.currentIndex !== cursor.index;
    const didRestart = positionMs < cursor.positionMs - RESTART_THRESHOLD_MS;
    const exit = didSkip || didRestart ? getPosition() : null;
    const isPlaying = isTransient ? wasPlaying : status.playing;

    if (wasPlaying && !isPlaying) markPaused();
    updateCursor({
      index: status.currentIndex,
      positionMs,
      isPlaying,
      isAdvancing: isPlaying && status.playing,
    });
    if (isPlaying && !status.playing) watchdog.start();
    else watchdog.stop();
    if (didSkip) native.applyRate();

    const isSkipWhilePaused = didSkip && !isPlaying && cursor.time - pauseTime > PAUSE_SETTLE_MS;
    listener?.onUpdate({ clip, positionMs, isPlaying, exit, isSkipWhilePaused });
  }

  function handleError(): void {
    const clip = clips[cursor.index];
    const wasPlaying = cursor.isPlaying;
    native.discard();
    replaceClips([]);
    if (clip) listener?.onError({ clip, wasPlaying });
  }

  function appendClips(addedClips: Clip[]): void {
    clips = [...clips, ...addedClips];
    native.append(addedClips.map((clip) => clip.uri));
  }

  function replaceClips(newClips: Clip[]): void {
    native.clear();
    clips = [];
    markPaused({ index: 0, positionMs: 0 });
    if (newClips.length > 0) appendClips(newClips);
  }

  function startPlayback(): void {
    native.play();
    updateCursor({ isPlaying: true });
    watchdog.stop();
    watchdog.start();
  }

  function pausePlayback(): void {
    if (clips.length > 0) native.pause();
    markPaused();
  }

  function moveTo(clip: Clip): void {
    const index = clips.indexOf(clip);
    native.moveTo(index);
    updateCursor({ index, positionMs: 0, isAdvancing: false });
  }

  return {
    setListener: (nextListener: PlaylistListener) => void (listener = nextListener),
    /** A new array after each `replaceClips` and `appendClips`. */
    getClips: () => clips,
    getPosition,
    /** Leaves the playlist paused at its first clip. */
    replaceClips,
    appendClips,
    startPlayback,
    pausePlayback,

    playClip(clip: Clip): void {
      moveTo(clip);
      startPlayback();
    },

    /** Pauses first, because on Android a skip after the last clip starts playback. */
    cueClip(clip: Clip): void {
      pausePlayback();
      moveTo(clip);
    },

    setRate(nextRate: number): void {
      updateCursor({});
      rate = nextRate;
      native.setRate(nextRate);
    },

    setLoopMode: native.setLoopMode,
    setLockScreenMetadata: native.setLockScreenMetadata,
  };
}
