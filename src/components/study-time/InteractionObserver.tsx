import { useEffect, type ReactNode } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { useServices } from "@/src/hooks/useServices";

type Props = { children: ReactNode };

/** Tells the study timer about every touch, and whether the app is in the foreground. */
export function InteractionObserver({ children }: Props) {
  const { studyTimer } = useServices();

  useEffect(() => {
    const applyAppState = (state: typeof AppState.currentState) =>
      studyTimer.setForeground(state !== "background");
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener("change", applyAppState);
    return () => subscription.remove();
  }, [studyTimer]);

  // The capture phase follows the React tree, so it includes touches inside a Modal.
  function observeTouch(): boolean {
    studyTimer.recordInteraction();
    return false;
  }

  return (
    <View style={styles.container} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
