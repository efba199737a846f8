import type { UnitColors } from "@/src/theme/colors";
import { useUnitColors } from "@/src/theme/useTheme";

const BLUE_UNIT_NUMBER = 2;

/** A word belongs to no single unit, so every entry has the same accent. */
export function useAccentColors(): UnitColors {
  return useUnitColors(BLUE_UNIT_NUMBER);
}
