import { memoize } from "es-toolkit/function/memoize";
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from "react-native";

import type { Colors } from "./colors";
import { useTheme } from "./useTheme";

/** Returns a hook that gives the style sheet of the current theme. Each sheet is created once. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyleSheet = memoize((colors: Colors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles() {
    return getStyleSheet(useTheme().colors);
  };
}
