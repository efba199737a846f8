import { createContext, use } from "react";

export const WindowSizeContext = createContext({ width: 390, height: 844, fontScale: 1 });

export type Layout = {
  /** A small phone, where secondary decoration gives way to content. */
  isCompact: boolean;
  isTablet: boolean;
  /** Height is scarce and width is not. */
  isLandscapePhone: boolean;
  /** There is room for a side panel. */
  isWide: boolean;
};

export function useLayout(): Layout {
  const { width, height } = use(WindowSizeContext);
  const isTablet = Math.min(width, height) >= 600;
  return {
    isCompact: width < 360 || height < 640,
    isTablet,
    isLandscapePhone: !isTablet && width > height,
    isWide: isTablet && width >= 960,
  };
}
