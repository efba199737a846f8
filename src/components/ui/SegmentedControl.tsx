import { View } from "react-native";

import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useLayout } from "@/src/theme/useLayout";

import { Highlight } from "./Highlight";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const SEGMENT_MARGIN = spacing.xs + 3;

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  isFullWidth?: boolean;
};

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  isFullWidth,
}: Props<Value>) {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isFullWidth && styles.snug]}>
      <View style={styles.track} />
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(value)}
            style={[styles.target, isFullWidth && styles.growingTarget]}
          >
            <Highlight
              style={[
                styles.segment,
                isCompact && styles.compactSegment,
                isSelected && styles.selectedSegment,
              ]}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
                isSecondary={!isSelected}
                numberOfLines={1}
              >
                {getLabel(value)}
              </Text>
            </Highlight>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: "row", paddingHorizontal: 3, flexShrink: 1 },
  snug: { alignSelf: "flex-start", maxWidth: "100%" },
  track: {
    position: "absolute",
    top: spacing.xs,
    bottom: spacing.xs,
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  target: { flexShrink: 1, minWidth: MIN_TOUCH_TARGET, paddingVertical: SEGMENT_MARGIN },
  // Unlike a browser, Yoga stretches a content-sized parent to its limit when a child grows.
  growingTarget: { flexGrow: 1 },
  segment: {
    minHeight: MIN_TOUCH_TARGET - 2 * SEGMENT_MARGIN,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  compactSegment: { paddingHorizontal: spacing.sm },
  selectedSegment: { backgroundColor: colors.raised },
}));
