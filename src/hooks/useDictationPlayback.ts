import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import {
  advanceDictation,
  isReading,
  isRunning,
  pauseDictation,
  startItem,
} from "@/src/domain/dictation/dictationState";

import { useKeepAwake } from "./useKeepAwake";
import { useWordPlayer } from "./usePlayer";
import { useShowToast } from "./useShowToast";

const COUNTDOWN_INTERVAL_MS = 1000;

export type DictationPlayback = ReturnType<typeof useDictationPlayback>;

/** Reads `items` aloud from mount. While `isSuspended` it waits, and then continues by itself. */
export function useDictationPlayback(items: DictationItem[], isSuspended: boolean) {
  const { t } = useTranslation();
  const { play, stop } = useWordPlayer();
  const showToast = useShowToast();
  const [state, setState] = useState(() => startItem(0, items.length));
  const item = items[state.itemIndex]!;
  const isActive = isRunning(state) && !isSuspended;
  const reportFailure = useEffectEvent(() => showToast({ message: t("dictation.audioFailed") }));
  useKeepAwake(isActive);

  useEffect(() => {
    if (!isActive) return;
    // A press can replace `state` before this effect is cleaned up, and then takes precedence.
    const replaceState = (nextState: typeof state) =>
      setState((currentState) => (currentState === state ? nextState : currentState));
    const advanceState = () => replaceState(advanceDictation(state, items));

    if (!isReading(state)) {
      const timer = setTimeout(advanceState, COUNTDOWN_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
    let isCancelled = false;
    void play(item.spoken.audioKey).then((result) => {
      if (isCancelled) return;
      if (result === "finished") return advanceState();
      replaceState(pauseDictation(state));
      if (result === "failed") reportFailure();
    });
    return () => {
      isCancelled = true;
      stop();
    };
  }, [isActive, state, item, items, play, stop]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") setState(pauseDictation);
    });
    return () => subscription.remove();
  }, []);

  const playItem = (itemIndex: number) => setState(startItem(itemIndex, items.length));
  return {
    state,
    item,
    pause: () => setState(pauseDictation),
    /** Also resumes: after a pause the pupil needs to hear the word again. */
    repeatItem: () => playItem(state.itemIndex),
    playPrevious: () => playItem(Math.max(0, state.itemIndex - 1)),
    playNext: () => playItem(state.itemIndex + 1),
  };
}
