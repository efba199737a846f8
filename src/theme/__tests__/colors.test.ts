import { hex as getContrastRatio } from "wcag-contrast";

import { darkTheme, lightTheme } from "../useTheme";

const MIN_TEXT_CONTRAST = 4.5;

function listTextPairs({ colors, unitColors }) {
  const surfaces = [colors.canvas, colors.card, colors.inset];
  const textColors = [
    colors.text,
    colors.secondaryText,
    colors.newWord,
    colors.correct,
    colors.wrong,
  ];
  return [
    ...surfaces.flatMap((surface) => textColors.map((textColor) => [textColor, surface])),
    [colors.secondaryText, colors.divider],
    [colors.text, colors.raised],
    [colors.onBrand, colors.brand],
    [colors.brandStrong, colors.brandSoft],
    [colors.onInverse, colors.inverse],
    [colors.inverseAccent, colors.inverse],
    [colors.correct, colors.correctSoft],
    [colors.wrong, colors.wrongSoft],
    [colors.onStatus, colors.correct],
    [colors.onStatus, colors.wrong],
    ...unitColors.flatMap((unit) => [
      [unit.main, colors.card],
      [unit.onMain, unit.main],
      [unit.strong, unit.soft],
      [colors.text, unit.soft],
      [colors.newWord, unit.soft],
      [colors.onPlayer, unit.player],
    ]),
  ];
}

test.each([
  ["light", lightTheme],
  ["dark", darkTheme],
])("keeps text legible in the %s theme", (_name, theme) => {
  const illegiblePairs = listTextPairs(theme).filter(
    ([foreground, background]) => getContrastRatio(foreground, background) < MIN_TEXT_CONTRAST,
  );

  expect(illegiblePairs).toEqual([]);
});
