import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import { typography, type TextVariant } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

/** Beyond this, system font scaling pushes the controls of a small phone off the screen. */
export const MAX_FONT_SCALE = 1.6;

type Props = TextProps & {
  variant?: TextVariant;
  isSecondary?: boolean;
  /** A value from the theme, for text that is neither primary nor secondary. */
  color?: string;
};

export function Text({ variant = "body", isSecondary, color, style, ...textProps }: Props) {
  const { colors } = useTheme();
  const defaultColor = isSecondary ? colors.secondaryText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
