import type { ReactNode } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { WindowSizeContext } from "./useLayout";
import { darkTheme, lightTheme, ThemeContext } from "./useTheme";

type Props = { children: ReactNode };

/** Subscribes to the system once. A screen has hundreds of texts, and each reads these values. */
export function ThemeProvider({ children }: Props) {
  const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
  return (
    <ThemeContext value={theme}>
      <WindowSizeContext value={useWindowDimensions()}>{children}</WindowSizeContext>
    </ThemeContext>
  );
}
