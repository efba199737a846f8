import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { Chip } from "@/src/components/ui/Chip";
import { MAX_COLUMN_WIDTH, MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

/** Keeps the labels before the current one in view. */
const LEADING_SPACE = 2.5 * MIN_TOUCH_TARGET;

type Props = {
  labels: string[];
  currentLabel: string | undefined;
  onJump: (label: string) => void;
};

/** A row of letters or units that follows the list, and scrolls it when one is tapped. */
export function JumpBar({ labels, currentLabel, onJump }: Props) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentWidthRef = useRef(0);
  const currentFraction = labels.findIndex((label) => label === currentLabel) / labels.length;

  useEffect(() => {
    const offset = currentFraction * contentWidthRef.current - LEADING_SPACE;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset), animated: !isMotionReduced });
  }, [currentFraction, isMotionReduced]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={(width) => {
          contentWidthRef.current = width;
        }}
      >
        <View role="radiogroup" aria-label={t("dictionary.jumpTo")} style={styles.chips}>
          {labels.map((label) => (
            <Chip
              key={label}
              label={label}
              isSelected={label === currentLabel}
              onPress={() => onJump(label)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    paddingVertical: spacing.xs,
  },
  chips: { flexDirection: "row", gap: spacing.xs, paddingHorizontal: spacing.lg },
});
