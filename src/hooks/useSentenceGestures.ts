import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useEffect, useState } from "react";
import {
  useCompetingGestures,
  useLongPressGesture,
  useTapGesture,
} from "react-native-gesture-handler";

import type { WordToken } from "@/src/domain/content";

export const LONG_PRESS_DURATION_MS = 1000;
/** Nearly every tap has ended by then. */
const HOLD_DURATION_MS = 300;
/** A finger that travels further than this is scrolling. */
const MAX_TRAVEL_DISTANCE = 12;

type Callbacks = {
  onTap: () => void;
  /** Called with a word whose press is likely to become a long-press, and with null when it ends. */
  onHoldWord: (token: WordToken | null) => void;
  onLongPressWord: (token: WordToken) => void;
};

/**
 * One tap and one long-press gesture serve a whole sentence, which is far cheaper to mount than a
 * pair for each word. The row reports the word under the finger through `setTouchedToken`.
 */
export function useSentenceGestures({ onTap, onHoldWord, onLongPressWord }: Callbacks) {
  const [isPressed, setIsPressed] = useState(false);
  const [touchedToken, setTouchedToken] = useState<WordToken | null>(null);
  const heldToken = isPressed ? touchedToken : null;

  useEffect(() => {
    if (!heldToken) return;
    const timeout = setTimeout(() => onHoldWord(heldToken), HOLD_DURATION_MS);
    return () => {
      clearTimeout(timeout);
      onHoldWord(null);
    };
  }, [heldToken, onHoldWord]);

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
    heldToken,
    setTouchedToken,
  };
}
