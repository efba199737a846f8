import { useEffect, useId, useState } from "react";
import { AppState } from "react-native";

import { useServices } from "./useServices";

/**
 * The tag is released in the background. Once Android has destroyed the activity, releasing fails,
 * and a tag that is still held stops every later request from reaching the new activity's window.
 */
export function useKeepAwake(isRequested: boolean): void {
  const { activateKeepAwake, deactivateKeepAwake } = useServices().device;
  const tag = useId();
  const isActive = useIsForeground() && isRequested;

  useEffect(() => {
    if (!isActive) return;
    const reportError = (error: unknown) => console.warn(`Keep-awake tag "${tag}" failed`, error);
    activateKeepAwake(tag).catch(reportError);
    return () => void deactivateKeepAwake(tag).catch(reportError);
  }, [isActive, tag, activateKeepAwake, deactivateKeepAwake]);
}

function useIsForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== "background";
}
