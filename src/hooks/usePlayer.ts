import { useEffect } from "react";
import { useStore } from "zustand";

import { findNextSentenceId } from "@/src/domain/playOrder";
import type { LessonPlayer } from "@/src/services/playback/lessonPlayer";
import type { WordPlayer } from "@/src/services/playback/wordPlayer";
import type { PlayerState, PlayerStatus } from "@/src/stores/playerStore";

import { useServices } from "./useServices";
import { useSetting } from "./useSettings";

export function useLessonPlayer(): LessonPlayer {
  return useServices().lessonPlayer;
}

export function useWordPlayer(): WordPlayer {
  return useServices().wordPlayer;
}

export function usePlayerState<Selection>(select: (state: PlayerState) => Selection): Selection {
  return useStore(useServices().playerStore, select);
}

export function useIsCurrentSentence(sentenceId: string): boolean {
  return usePlayerState((state) => state.sentenceId === sentenceId);
}

/** Null unless the player is on `lessonId`. */
export function useCurrentSentenceId(lessonId: string): string | null {
  return usePlayerState((state) => (state.lessonId === lessonId ? state.sentenceId : null));
}

/** "idle" unless the player is on `lessonId`. */
export function useLessonStatus(lessonId: string): PlayerStatus {
  return usePlayerState((state) => (state.lessonId === lessonId ? state.status : "idle"));
}

export function useHasNextSentence(): boolean {
  const { book } = useServices();
  const options = { playMode: useSetting("playMode"), isUnlocked: useSetting("unlocked") };
  return usePlayerState(({ lessonId, sentenceId }) => {
    if (lessonId === null || sentenceId === null) return false;
    const current = { lesson: book.getLesson(lessonId), sentenceId };
    return findNextSentenceId(book.lessons, current, options) !== undefined;
  });
}

export function useIsWordPlaying(audioKey: string): boolean {
  return usePlayerState((state) => state.wordAudioKey === audioKey);
}

/** Downloads the lesson's audio if it is missing, and readies it so that a tap plays at once. */
export function usePreparedLesson(lessonId: string): void {
  const { prepareLesson } = useLessonPlayer();
  useEffect(() => void prepareLesson(lessonId), [lessonId, prepareLesson]);
}

/** Pauses the lesson for each non-null `pauseKey`, and on unmount resumes it only if this hook paused it. */
export function usePausedPlayback(pauseKey: string | null): void {
  const { pauseTemporarily, endTemporaryPause } = useLessonPlayer();
  useEffect(() => {
    if (pauseKey !== null) pauseTemporarily();
  }, [pauseKey, pauseTemporarily]);
  useEffect(() => endTemporaryPause, [endTemporaryPause]);
}
