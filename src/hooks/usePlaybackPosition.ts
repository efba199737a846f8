import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { shallow } from "zustand/shallow";

import { findSpokenTokenIndex, type SentencePosition } from "@/src/domain/clipLayout";
import { getRemainingMinutes } from "@/src/domain/sleepTimer";

import { useIsCurrentSentence, usePlayerState } from "./usePlayer";
import { useServices } from "./useServices";

const TOKEN_POLL_INTERVAL_MS = 30;
const TURN_POLL_INTERVAL_MS = 50;
const CLOCK_POLL_INTERVAL_MS = 250;
const TURN_PROGRESS_STEP_COUNT = 50;

export type ShadowingTurn = Omit<SentencePosition, "lessonTimeMs">;

/** Null unless `sentenceId` is the current sentence and one of its words is being spoken. */
export function useSpokenTokenIndex(sentenceId: string): number | null {
  const { book, lessonPlayer } = useServices();
  const isCurrent = useIsCurrentSentence(sentenceId);
  const isPlaying = usePlayerState(
    (state) => state.sentenceId === sentenceId && state.status === "playing",
  );
  const tokenIndex = useSampledValue(
    () => {
      const position = isCurrent ? lessonPlayer.getPosition() : null;
      return position && findSpokenTokenIndex(book.getTokens(sentenceId), position.lessonTimeMs);
    },
    isPlaying ? TOKEN_POLL_INTERVAL_MS : null,
  );
  return isCurrent ? tokenIndex : null;
}

/** Whole seconds into the player's lesson. */
export function useElapsedSeconds(): number {
  const { lessonPlayer } = useServices();
  const isPlaying = usePlayerState((state) => state.status === "playing");
  return useSampledValue(
    () => Math.floor((lessonPlayer.getPosition()?.lessonTimeMs ?? 0) / 1000),
    isPlaying ? CLOCK_POLL_INTERVAL_MS : null,
  );
}

/** Null when shadowing is off or the player is idle. */
export function useShadowingTurn(): ShadowingTurn | null {
  const { lessonPlayer } = useServices();
  const isShadowing = usePlayerState((state) => state.repeatCount !== null);
  const isPlaying = usePlayerState((state) => state.status === "playing");
  const turn = useSampledValue(
    () => {
      const position = isShadowing ? lessonPlayer.getPosition() : null;
      if (!position) return null;
      const { repetitionNumber, isUserTurn } = position;
      const step = Math.round(position.turnProgress * TURN_PROGRESS_STEP_COUNT);
      return { repetitionNumber, isUserTurn, turnProgress: step / TURN_PROGRESS_STEP_COUNT };
    },
    isShadowing && isPlaying ? TURN_POLL_INTERVAL_MS : null,
  );
  return isShadowing ? turn : null;
}

/** Minutes left, rounded up. Null when the timer is off or waits for the end of the lesson. */
export function useSleepTimerMinutes(): number | null {
  const { device, playerStore } = useServices();
  const isSet = usePlayerState((state) => state.sleepTimer !== null);
  return useSampledValue(
    () => {
      const { sleepTimer } = playerStore.getState();
      return sleepTimer && getRemainingMinutes(sleepTimer, device.getTime());
    },
    isSet ? CLOCK_POLL_INTERVAL_MS : null,
  );
}

/**
 * Samples `readValue` on each player state change and, in the foreground, every `intervalMs`.
 * Re-renders only when the value changes.
 */
function useSampledValue<Value>(readValue: () => Value, intervalMs: number | null): Value {
  const { playerStore } = useServices();
  const [value, setValue] = useState(readValue);

  useEffect(() => {
    let timer: ReturnType<typeof setInterval> | undefined;
    const sampleValue = () => {
      const nextValue = readValue();
      setValue((lastValue) => (shallow(lastValue, nextValue) ? lastValue : nextValue));
    };
    const restartPolling = () => {
      clearInterval(timer);
      sampleValue();
      if (intervalMs === null || AppState.currentState === "background") return;
      timer = setInterval(sampleValue, intervalMs);
    };
    restartPolling();
    const appStateSubscription = AppState.addEventListener("change", restartPolling);
    const unsubscribeFromPlayer = playerStore.subscribe(sampleValue);
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribeFromPlayer();
    };
  }, [intervalMs, playerStore, readValue]);

  return value;
}
