import type { UnitColors } from "@/src/theme/colors";

/** A cover draws in a 160 × 120 view box with its baseline at y = 110, and inherits its stroke. */
export type CoverProps = {
  colors: UnitColors;
  /** Stroke colour for lines inside a yellow fill. */
  onAccentColor: string;
};
