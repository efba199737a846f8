import { useColorScheme } from "react-native";

import {
  darkColors,
  darkUnitColors,
  lightColors,
  lightUnitColors,
  type Colors,
  type UnitColors,
} from "./colors";

export type Theme = { isDark: boolean; colors: Colors; unitColors: UnitColors[] };

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  unitColors: lightUnitColors,
};
export const darkTheme: Theme = { isDark: true, colors: darkColors, unitColors: darkUnitColors };

export function useTheme(): Theme {
  return useColorScheme() === "dark" ? darkTheme : lightTheme;
}

/** A book with more units than colour sets reuses them in order. */
export function useUnitColors(unitNumber: number): UnitColors {
  const { unitColors } = useTheme();
  return unitColors[(unitNumber - 1) % unitColors.length]!;
}
