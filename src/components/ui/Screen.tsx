import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MAX_COLUMN_WIDTH, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = {
  background?: "canvas" | "card";
  children: ReactNode;
};

/** Keeps clear of the top and the sides. The bottom inset belongs to whatever sits at the bottom. */
export function Screen({ background = "canvas", children }: Props) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.screen, insetStyle, { backgroundColor: colors[background] }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export const screenStyles = StyleSheet.create({
  /** A centred column of readable width, with the gutters. */
  column: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    paddingHorizontal: spacing.lg,
  },
});
