import { createContext, use } from "react";

export const WindowSizeContext = createContext({ width: 390, height: 844, fontScale: 1 });

export type Layout = {
  /** The window is narrow or short, whatever the font scale. */
  isSmallWindow: boolean;
  /** A small window, or a phone with a large system font. Decoration gives way to content. */
  isCompact: boolean;
  isTablet: boolean;
  /** Height is scarce and width is not. */
  isLandscapePhone: boolean;
  /** There is room for a side panel. */
  isWide: boolean;
  /** A tablet in portrait, where a phone's layout would fill only the top half. */
  isTall: boolean;
};

export function useLayout(): Layout {
  const { width, height, fontScale } = use(WindowSizeContext);
  const isTablet = Math.min(width, height) >= 600;
  const isSmallWindow = width < 360 || height < 640;
  return {
    isSmallWindow,
    isCompact: isSmallWindow || (!isTablet && width / fontScale < 330),
    isTablet,
    isLandscapePhone: !isTablet && width >= 560 && width > height,
    isWide: isTablet && width >= 960,
    isTall: isTablet && height >= 960,
  };
}
