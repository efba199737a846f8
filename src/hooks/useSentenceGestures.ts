import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useState } from "react";
import {
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import type { WordToken } from "@/src/domain/content";

export const LONG_PRESS_DURATION_MS = 1000;
/** A finger that travels further than this is scrolling. */
const MAX_TRAVEL_DISTANCE = 12;

type Callbacks = {
  onTap: () => void;
  onLongPressWord: (token: WordToken) => void;
};

/**
 * One tap and one long-press gesture serve a whole sentence, which is far cheaper to mount than a
 * pair for each word. The row reports the word under the finger through `setTouchedToken`.
 */
export function useSentenceGestures({ onTap, onLongPressWord }: Callbacks) {
  const [isPressed, setIsPressed] = useState(false);
  const [touchedToken, setTouchedToken] = useState<WordToken | null>(null);

  const tap = useTapGesture({
    disableReanimated: true,
    maxDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MAX_TRAVEL_DISTANCE,
    onActivate: onTap,
  });
  const longPress = useLongPressGesture({
    disableReanimated: true,
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: MAX_TRAVEL_DISTANCE,
    onBegin: () => setIsPressed(true),
    onFinalize: () => setIsPressed(false),
    onActivate() {
      setIsPressed(false);
      if (!touchedToken) return;
      void impactAsync(ImpactFeedbackStyle.Medium);
      onLongPressWord(touchedToken);
    },
  });

  return {
    gesture: useCompetingGestures(tap, longPress),
    isPressed,
    heldToken: isPressed ? touchedToken : null,
    setTouchedToken,
  };
}
