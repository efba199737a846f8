import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { getDayStart, getNextDayStart } from "@/src/domain/studyTime";

import { useServices } from "./useServices";

/** The start of the current local day. The component re-renders when the day changes. */
export function useTodayStart(): number {
  const { getTime } = useServices().device;
  return useSyncExternalStore(
    (onChange) => subscribeToDayChange(getTime, onChange),
    () => getDayStart(getTime()),
  );
}

function subscribeToDayChange(getTime: () => number, onChange: () => void): () => void {
  let midnightTimeout: ReturnType<typeof setTimeout> | undefined;

  function checkDay() {
    clearTimeout(midnightTimeout);
    midnightTimeout = setTimeout(checkDay, getNextDayStart(getTime()) - getTime());
    onChange();
  }

  checkDay();
  // The timeout does not run in the background, which is also where the user can set the clock.
  const subscription = AppState.addEventListener("change", checkDay);
  return () => {
    clearTimeout(midnightTimeout);
    subscription.remove();
  };
}
