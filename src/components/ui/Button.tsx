import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { Colors } from "@/src/theme/colors";
import { MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type ButtonVariant = "primary" | "outline" | "plain" | "danger";
type ButtonColors = { background: string; foreground: string; border?: string };

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Replaces the variant's colours, for a button in a unit's colour. */
  colors?: ButtonColors;
  icon?: LucideIcon;
  isIconFilled?: boolean;
  disabled?: boolean;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = "primary",
  colors,
  icon,
  isIconFilled,
  disabled,
  isBusy,
  style,
}: Props) {
  const theme = useTheme();
  const { background, foreground, border } =
    colors ?? getVariantColors(theme.colors, disabled)[variant];

  return (
    <Touchable
      onPress={isBusy ? undefined : onPress}
      disabled={disabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: background, borderColor: border ?? background },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={foreground} />}
      {icon && !isBusy && (
        <Icon icon={icon} size={20} color={foreground} fill={isIconFilled ? foreground : "none"} />
      )}
      <Text
        variant="heading"
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function getVariantColors(colors: Colors, disabled = false): Record<ButtonVariant, ButtonColors> {
  return {
    // Dimmed over the dark canvas, the brand colour turns brown.
    primary: disabled
      ? { background: colors.outline, foreground: colors.text }
      : { background: colors.brand, foreground: colors.onBrand },
    outline: { background: colors.card, foreground: colors.text, border: colors.divider },
    plain: { background: "transparent", foreground: colors.secondaryText },
    danger: { background: colors.wrong, foreground: colors.onStatus },
  };
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 2,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
