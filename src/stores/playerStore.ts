import { createStore, type StoreApi } from "zustand/vanilla";

import type { RepeatCount } from "@/src/domain/clipLayout";
import type { SleepTimer } from "@/src/domain/sleepTimer";

/**
 * "loading": playback starts once the lesson's audio is ready.
 * "ended": the lesson has finished, its last sentence stays highlighted, and Play restarts it.
 */
export type PlayerStatus = "idle" | "loading" | "playing" | "paused" | "ended";

export type PlayerState = {
  status: PlayerStatus;
  /** Null exactly when `status` is "idle", as is `sentenceId`. */
  lessonId: string | null;
  sentenceId: string | null;
  /** Null when shadowing is off. */
  repeatCount: RepeatCount | null;
  sleepTimer: SleepTimer | null;
  /** The word or example that is playing. */
  wordAudioKey: string | null;
};

export type PlayerStore = StoreApi<PlayerState>;

export function createPlayerStore(): PlayerStore {
  return createStore<PlayerState>(() => ({
    status: "idle",
    lessonId: null,
    sentenceId: null,
    repeatCount: null,
    sleepTimer: null,
    wordAudioKey: null,
  }));
}

export function isPlayingOrLoading(status: PlayerStatus): boolean {
  return status === "playing" || status === "loading";
}
