import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { MIN_TOUCH_TARGET } from "../src/theme/metrics";
import { createAppDriver } from "./support/appDriver";
import { expect, test } from "./support/fixtures";
import { STATE_SEQUENCES } from "./support/screenStates";

const CONTROL_SELECTOR = 'button, input, [tabindex="0"], [role="radio"], [role="tab"]';
const INLINE_CONTROL_LABEL = /^(Blank \d+|第 \d+ 空)/;
// Labels depend only on the language and contrast only on the theme, so two variants cover all four.
const VARIANTS = [
  { language: "en", colorScheme: "light" },
  { language: "zh", colorScheme: "dark" },
] as const;

/** Includes the rules that require a name on each control. */
async function listSeriousViolations(page: Page) {
  // By default each scan evaluates axe's source twice. A page keeps it until the next navigation.
  const isAxeLoaded = await page.evaluate(() => "axe" in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ";" : undefined })
    .options({ resultTypes: ["violations"] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listInvalidControls(page: Page) {
  const controls = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements
        // A modal's focus trap has empty focusable elements, which take no touches.
        .filter((element) => element.role !== "none")
        .map((element) => ({
          role: element.role ?? (element instanceof HTMLInputElement ? "textbox" : null),
          label: element.ariaLabel ?? element.innerText,
          size: Math.min(element.offsetWidth, element.offsetHeight),
        })),
    );
  return controls.filter(
    ({ role, label, size }) =>
      !role || !label || (size < MIN_TOUCH_TARGET && !INLINE_CONTROL_LABEL.test(label)),
  );
}

// The narrowest screen has the smallest targets. Reduced motion keeps fades out of contrast checks.
test.use({ viewport: { width: 320, height: 844 }, contextOptions: { reducedMotion: "reduce" } });

for (const { language, colorScheme } of VARIANTS) {
  test.describe(`language ${language}, ${colorScheme} theme`, () => {
    test.use({ locale: language, colorScheme });

    for (const [sequenceName, states] of Object.entries(STATE_SEQUENCES)) {
      test(`each state of the ${sequenceName} sequence is accessible`, async ({
        page,
        apiUrl,
        openApp,
      }) => {
        test.slow();
        const app = createAppDriver({ page, language, apiUrl, openApp });

        for (const [stateName, reachState] of Object.entries(states)) {
          await test.step(stateName, () => reachState(app));

          expect.soft(await listSeriousViolations(page), `violations in ${stateName}`).toEqual([]);
          expect.soft(await listInvalidControls(page), `controls in ${stateName}`).toEqual([]);
        }
      });
    }
  });
}
