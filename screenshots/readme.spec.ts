import path from "node:path";

import { createAppDriver, type AppDriver } from "../e2e/support/appDriver";
import { expect, test } from "../e2e/support/fixtures";
import { FREE_LESSONS, listSentences } from "../e2e/support/playbackFixtures";

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const SPOKEN_WORD_COLOR = "rgb(255, 201, 51)";
const STUDY_DAYS = [
  { lessonTitle: "The Marks on the Door", minutes: 12 },
  { lessonTitle: "In the Dinosaur Hall", minutes: 16 },
  { lessonTitle: "Dumpling Gets Heavier", minutes: 8 },
  { lessonTitle: "The Tallest Boy", minutes: 14 },
  { lessonTitle: "A Job for a Small Boy", minutes: 20 },
  { lessonTitle: "The Marks on the Door", minutes: 10 },
];

test.use({ locale: "zh", timezoneId: "Asia/Shanghai", deviceScaleFactor: 1.5 });

/** Study time stops after five idle minutes, so the title is touched every two. */
async function studyLesson(app: AppDriver, lessonTitle: string, minutes: number) {
  await app.tapButton(lessonTitle);
  for (let elapsedMinutes = 0; elapsedMinutes < minutes; elapsedMinutes += 2) {
    await app.page.getByRole("heading", { name: lessonTitle }).tap();
    await app.page.clock.fastForward(2 * MINUTE_MS);
  }
}

/** Fills each sentence's blank with an option that occurs in the sentence. */
async function completeLesson(app: AppDriver, lessonTitle: string) {
  const lesson = FREE_LESSONS.find(({ title }) => title === lessonTitle)!;
  const options = app.page.getByRole("radiogroup").last().getByRole("radio");
  await app.tapButton(app.t("cloze.title"));
  for (const sentence of listSentences(lesson)) {
    const texts = await options.allInnerTexts();
    const index = texts.findIndex((text) => sentence.en.includes(text));
    await options.nth(Math.max(index, 0)).tap();
  }
  await app.finishCloze();
}

async function waitForSpokenWord(app: AppDriver, text: string) {
  const word = app.page.locator('[aria-current="true"]').getByText(text, { exact: true });
  await app.page.waitForFunction(
    ([element, color]) => {
      const marker = element?.previousElementSibling;
      return marker && getComputedStyle(marker).backgroundColor === color;
    },
    [await word.elementHandle(), SPOKEN_WORD_COLOR] as const,
  );
}

test("README screenshots after a week of use", async ({ page, apiUrl, openApp }) => {
  const app = createAppDriver({ page, language: "zh", apiUrl, openApp });
  async function saveScreenshot(name: string, scale: "css" | "device" = "device") {
    await page.waitForTimeout(1000);
    await page.screenshot({ path: path.join(__dirname, `${name}.png`), scale });
  }
  const restartApp = () => app.open({ adBanner: "none" });

  await page.clock.install({ time: "2027-03-08T19:00+08:00" });
  await restartApp();
  for (const { lessonTitle, minutes } of STUDY_DAYS) {
    await studyLesson(app, lessonTitle, minutes);
    await completeLesson(app, lessonTitle);
    await app.goBack();
    await page.clock.fastForward(DAY_MS);
    await restartApp();
  }

  await app.addNewWords(["library", "dinosaur", "shadow"]);
  await app.openEntry("dinosaur");
  await app.tapButton(app.t("wordPopup.test"));
  await page.getByRole("button", { name: /^(恐龙|dinosaur)$/ }).tap();
  await saveScreenshot("phone-test");
  await app.getNextButton().tap();
  await app.finishTest();

  await restartApp();
  await studyLesson(app, "Saturday at the Library", 12);
  await app.tapButton(app.t("reader.dismissHint"));
  await app.tapButton("I called you last Saturday");
  await waitForSpokenWord(app, "Sorry");
  await saveScreenshot("phone-reader");

  await app.holdWord("library");
  await saveScreenshot("phone-word");

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole("region", { name: "library" })).toBeVisible();
  await saveScreenshot("tablet-reader", "css");

  await page.setViewportSize({ width: 390, height: 844 });
  await app.closeSheet();
  await app.goBack();
  await app.tapButton(app.t("player.stop"));
  await app.openTab("Home");
  await saveScreenshot("phone-home");

  await app.openTab("Progress");
  await saveScreenshot("phone-progress");
});
