import { renderHook } from "@testing-library/react-native";

import { useLayout, WindowSizeContext } from "../useLayout";

async function renderLayout(windowSize) {
  const { result } = await renderHook(useLayout, {
    wrapper: ({ children }) => <WindowSizeContext value={windowSize}>{children}</WindowSizeContext>,
  });
  return result.current;
}

test.each([
  { width: 320, height: 568, fontScale: 1, isCompact: true },
  { width: 390, height: 844, fontScale: 1, isCompact: false },
  { width: 390, height: 844, fontScale: 1.6, isCompact: true },
  { width: 820, height: 1180, fontScale: 3, isCompact: false },
])(
  "isCompact is $isCompact at $width×$height with fontScale $fontScale",
  async ({ isCompact, ...windowSize }) => {
    expect(await renderLayout(windowSize)).toMatchObject({ isCompact });
  },
);

test.each([
  { width: 844, height: 390, isLandscapePhone: true },
  { width: 390, height: 380, isLandscapePhone: false },
  { width: 1180, height: 820, isLandscapePhone: false },
])(
  "isLandscapePhone is $isLandscapePhone at $width×$height",
  async ({ width, height, isLandscapePhone }) => {
    expect(await renderLayout({ width, height, fontScale: 1 })).toMatchObject({ isLandscapePhone });
  },
);
