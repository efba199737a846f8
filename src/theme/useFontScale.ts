import { use } from "react";

import { MAX_FONT_SCALE } from "./typography";
import { WindowSizeContext } from "./useLayout";

/** The factor that the system applies to a Text, for the lengths that must grow with it. */
export function useFontScale(): number {
  return Math.min(use(WindowSizeContext).fontScale, MAX_FONT_SCALE);
}
