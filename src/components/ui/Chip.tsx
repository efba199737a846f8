import type { LucideIcon } from "lucide-react-native";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Makes the chip one choice of a `radiogroup`. */
  isSelected?: boolean;
  colors?: { background: string; foreground: string };
};

/** A small pill inside a full-size touch target. */
export function Chip({ label, onPress, icon, isSelected, colors }: Props) {
  const theme = useTheme();
  const defaultColors = isSelected
    ? { background: theme.colors.inverse, foreground: theme.colors.onInverse }
    : { background: theme.colors.card, foreground: theme.colors.text };
  const { background, foreground } = colors ?? defaultColors;

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon icon={icon} size={17} color={foreground} />}
        <Text
          variant="label"
          maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
          color={foreground}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
    flexShrink: 1,
  },
  pill: {
    minHeight: 40,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs + spacing.xxs,
  },
  label: { flexShrink: 1 },
});
