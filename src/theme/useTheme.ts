import { createContext, use } from "react";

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

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** A book with more units than colour sets reuses them in order. */
export function useUnitColors(unitNumber: number): UnitColors {
  const { unitColors } = useTheme();
  return unitColors[(unitNumber - 1) % unitColors.length]!;
}
