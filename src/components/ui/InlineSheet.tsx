import type BottomSheet from "@gorhom/bottom-sheet";
import { usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { AccessibilityInfo, StyleSheet, View, type ViewInstance } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MOTION_DURATION_MS } from "@/src/theme/metrics";

import type { SheetProps } from "./Sheet";
import { SheetBody } from "./SheetBody";

/** The sheet appears at once, and rises by this distance to its position. */
const RISE_DISTANCE = 96;

type Props = SheetProps & { isOpen: boolean };

/**
 * A bottom sheet that covers its parent. It can be mounted and laid out invisibly before it opens,
 * which a Modal cannot: presenting one may cancel the touch that is about to open it. The parent
 * hides its other content from screen readers while `isOpen`.
 */
export function InlineSheet({ label, isOpen, ...bodyProps }: Props) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const closeButtonRef = useRef<ViewInstance>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const closeSheet = () => sheetRef.current?.close();
  usePreventRemove(isOpen, closeSheet);

  // As in a Modal, a screen reader starts at the first control, which is mounted after this effect.
  useEffect(() => {
    if (!isOpen) return;
    const timeout = setTimeout(() => {
      if (closeButtonRef.current)
        AccessibilityInfo.sendAccessibilityEvent(closeButtonRef.current, "focus");
    }, MOTION_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isOpen}
      accessibilityViewIsModal={isOpen}
      aria-hidden={!isOpen}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, styles.scrim, !isOpen && styles.invisible]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { transform: [{ translateY: isOpen ? 0 : RISE_DISTANCE }] },
          !isMotionReduced && riseTransition,
        ]}
      >
        <SheetBody sheetRef={sheetRef} closeButtonRef={closeButtonRef} {...bodyProps} />
      </Animated.View>
    </View>
  );
}

const riseTransition = {
  transitionProperty: "transform",
  transitionDuration: MOTION_DURATION_MS,
  transitionTimingFunction: "ease-out",
} as const;

const useStyles = createThemedStyles((colors) => ({
  scrim: { overflow: "hidden", backgroundColor: colors.scrim },
  invisible: { opacity: 0, pointerEvents: "none" },
}));
