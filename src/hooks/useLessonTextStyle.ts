import type { TextSize } from "@/src/domain/settings";
import { useLayout } from "@/src/theme/useLayout";

import { useSetting } from "./useSettings";

const TEXT_SIZE_SCALES: Record<TextSize, number> = {
  small: 0.86,
  medium: 1,
  large: 1.15,
  extraLarge: 1.33,
};

type FontStyle = { fontSize: number; lineHeight: number };

/** The sizes of a lesson's English and Chinese lines, for this device and the text size setting. */
export function useLessonTextStyle(): { en: FontStyle; zh: FontStyle } {
  const { isSmallWindow, isTablet } = useLayout();
  const phoneFontSize = isSmallWindow ? 19 : 21;
  const fontSize = (isTablet ? 25 : phoneFontSize) * TEXT_SIZE_SCALES[useSetting("textSize")];
  return { en: getFontStyle(fontSize), zh: getFontStyle(fontSize * 0.72) };
}

function getFontStyle(fontSize: number): FontStyle {
  return { fontSize: Math.round(fontSize), lineHeight: Math.round(fontSize * 1.46) };
}
