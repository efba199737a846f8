import { View, type TextStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { Text } from "@/src/components/ui/Text";
import type { WordToken } from "@/src/domain/content";
import { LONG_PRESS_DURATION_MS } from "@/src/hooks/useSentenceGestures";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii } from "@/src/theme/metrics";

/** A tap ends before this, so it never shows the hold indicator. */
const HOLD_INDICATOR_DELAY_MS = 150;

type Props = {
  token: WordToken;
  fontStyle: TextStyle;
  isSpoken: boolean;
  isNewWord: boolean;
  isHeld: boolean;
  onTouch: (token: WordToken) => void;
};

/** The markers are drawn behind the text and take no space, so a line never reflows. */
export function LessonWord({ token, fontStyle, isSpoken, isNewWord, isHeld, onTouch }: Props) {
  const styles = useStyles();
  return (
    <View
      onStartShouldSetResponder={() => {
        onTouch(token);
        return false;
      }}
    >
      {isSpoken && <View style={[styles.marker, styles.spokenMarker]} />}
      {isHeld && <HoldIndicator />}
      <Text style={[fontStyle, isNewWord && styles.newWord, isSpoken && styles.spokenWord]}>
        {token.surface}
      </Text>
    </View>
  );
}

function HoldIndicator() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.marker}>
      <Animated.View style={[styles.holdFill, !isMotionReduced && fillAnimation]} />
    </View>
  );
}

const fillAnimation = {
  // The first native frame is drawn before the animation starts.
  transform: [{ scaleX: 0 }],
  transformOrigin: "left",
  animationName: { from: { transform: [{ scaleX: 0 }] }, to: { transform: [{ scaleX: 1 }] } },
  animationDelay: HOLD_INDICATOR_DELAY_MS,
  animationDuration: LONG_PRESS_DURATION_MS - HOLD_INDICATOR_DELAY_MS,
  animationTimingFunction: "linear",
  animationFillMode: "both",
} as const;

const useStyles = createThemedStyles((colors) => ({
  marker: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: -3,
    right: -1,
    borderRadius: radii.sm,
    overflow: "hidden",
  },
  spokenMarker: { backgroundColor: colors.brand },
  holdFill: { height: "100%", backgroundColor: colors.brand, opacity: 0.5 },
  spokenWord: { color: colors.onBrand },
  newWord: {
    color: colors.newWord,
    textDecorationLine: "underline",
    textDecorationStyle: "dotted",
  },
}));
