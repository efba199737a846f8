import type { DictationItem } from "./dictationItems";

type DictationPhase =
  "firstReading" | "betweenReadings" | "secondReading" | "writing" | "paused" | "finished";

export type DictationState = {
  itemIndex: number;
  phase: DictationPhase;
  /** Counts down in the "betweenReadings" and "writing" phases. Otherwise 0. */
  remainingSeconds: number;
};

const SECONDS_BETWEEN_READINGS = 2;

/** An `itemIndex` beyond the last item finishes the dictation, which stays on the last item. */
export function startItem(itemIndex: number, itemCount: number): DictationState {
  return itemIndex < itemCount
    ? { itemIndex, phase: "firstReading", remainingSeconds: 0 }
    : { itemIndex: itemCount - 1, phase: "finished", remainingSeconds: 0 };
}

export function isRunning({ phase }: DictationState): boolean {
  return phase !== "paused" && phase !== "finished";
}

export function isReading({ phase }: DictationState): boolean {
  return phase === "firstReading" || phase === "secondReading";
}

export function pauseDictation(state: DictationState): DictationState {
  return isRunning(state) ? { ...state, phase: "paused", remainingSeconds: 0 } : state;
}

/** The state after a reading has ended, or after one second of a countdown. */
export function advanceDictation(
  state: DictationState,
  items: Pick<DictationItem, "writingSeconds">[],
): DictationState {
  const { itemIndex, phase, remainingSeconds } = state;
  if (remainingSeconds > 1) return { ...state, remainingSeconds: remainingSeconds - 1 };
  switch (phase) {
    case "firstReading":
      return { itemIndex, phase: "betweenReadings", remainingSeconds: SECONDS_BETWEEN_READINGS };
    case "betweenReadings":
      return { itemIndex, phase: "secondReading", remainingSeconds: 0 };
    case "secondReading":
      return { itemIndex, phase: "writing", remainingSeconds: items[itemIndex]!.writingSeconds };
    case "writing":
      return startItem(itemIndex + 1, items.length);
    case "paused":
    case "finished":
      return state;
  }
}
