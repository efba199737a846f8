import { useWindowDimensions } from "react-native";

import { MAX_FONT_SCALE } from "./typography";

/** The factor that the system applies to a Text, for the lengths that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
