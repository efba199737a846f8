import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import {
  MAX_FONT_SCALE,
  REDUCED_MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

const LARGE_VARIANTS: TextVariant[] = ["hero", "display", "title"];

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
      maxFontSizeMultiplier={
        LARGE_VARIANTS.includes(variant) ? REDUCED_MAX_FONT_SCALE : MAX_FONT_SCALE
      }
      style={[styles[variant], { color: color ?? defaultColor }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
