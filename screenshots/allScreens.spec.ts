import path from "node:path";
import type { Page } from "@playwright/test";

import { createAppDriver } from "../e2e/support/appDriver";
import { test } from "../e2e/support/fixtures";
import { STATE_SEQUENCES } from "../e2e/support/screenStates";

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../artifacts/screens");
const LAYOUT_DELAY_MS = 500;
// The steps of the next state run at the last size.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];
const { reader, speaking, cloze } = STATE_SEQUENCES;
const VARIANTS = [
  { language: "zh", textSize: "medium", sequences: STATE_SEQUENCES },
  { language: "en", textSize: "medium", sequences: STATE_SEQUENCES },
  { language: "zh", textSize: "extraLarge", sequences: { reader, speaking, cloze } },
] as const;

async function captureState(page: Page, variantName: string, stateName: string) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    for (const colorScheme of ["light", "dark"] as const) {
      await page.emulateMedia({ colorScheme });
      const directory = `${variantName}-${viewport.width}-${colorScheme}`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, directory, `${stateName}.png`) });
    }
    await page.emulateMedia({ colorScheme: "light" });
  }
}

for (const { language, textSize, sequences } of VARIANTS) {
  const variantName = `${language}-${textSize}`;

  test.describe(variantName, () => {
    test.use({ locale: language });

    for (const [sequenceName, states] of Object.entries(sequences)) {
      test(sequenceName, async ({ page, apiUrl, openApp }) => {
        const app = createAppDriver({ page, language, apiUrl, openApp });
        if (textSize !== "medium") {
          await app.open();
          await app.openTab("Settings");
          await app.tapRadio(app.t(`settings.textSizes.${textSize}`));
        }
        for (const [stateName, reachState] of Object.entries(states)) {
          await test.step(stateName, () => reachState(app));
          await captureState(page, variantName, stateName);
        }
      });
    }
  });
}
