import lessons from "../src/data/generated/lessons.json";
import { passParentalGate } from "./support/parentalGate";
import { expect, FREE_LESSONS, listSentences, test } from "./support/playbackFixtures";
import { setScreenLocked } from "./support/screenLock";
import { getButton } from "./support/words";

const [firstLesson] = FREE_LESSONS;
const [firstSentence, secondSentence] = listSentences(firstLesson);
const lockedLesson = lessons.find((lesson) => !lesson.isFree);

const tapButton = (page, name) => getButton(page, name).tap();
const openTab = (page, name) => page.getByRole("tab", { name }).tap();
const getHeading = (page, name) => page.getByRole("heading", { name });

async function openUnlock(page) {
  await openTab(page, "Settings");
  await tapButton(page, "Unlock the whole book");
}

async function buyBook(page) {
  await tapButton(page, "Buy for ¥30.00");
  await passParentalGate(page);
}

test.use({ timezoneId: "Asia/Shanghai" });

test.describe("purchase", () => {
  test("acceptance 11: offline, a locked lesson opens Unlock and Buy shows a connection error", async ({
    page,
    context,
    openApp,
    reader,
  }) => {
    await openApp();
    await expect(page.getByRole("tab", { selected: true })).toBeVisible();
    await context.setOffline(true);

    await reader.openLesson(lockedLesson);
    await expect(getHeading(page, "Unlock the whole book")).toBeVisible();
    await tapButton(page, "Buy");

    await expect(page.getByRole("alert")).toContainText("No connection");
    await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  });

  test("a purchase opens the locked lessons, also after a restart", async ({
    page,
    openApp,
    reader,
  }) => {
    await openApp();
    await reader.openLesson(lockedLesson);
    await buyBook(page);
    await tapButton(page, "Start learning");

    await page.reload();
    await reader.openLesson(lockedLesson);

    await expect(reader.getRow(listSentences(lockedLesson)[0])).toBeVisible();
  });

  test("a purchase removes the banner from Home", async ({ page, openApp, reader }) => {
    await openApp();
    await reader.openLesson(lockedLesson);
    await expect(page.getByText("Advertisement").first()).toBeAttached();

    await buyBook(page);
    await tapButton(page, "Start learning");

    await expect(page.getByText("Advertisement")).toHaveCount(0);
  });

  test("Restore recovers a purchase that a restart interrupted", async ({ page, openApp }) => {
    await openApp({ billingDelayMs: "60000" });
    await openUnlock(page);
    await tapButton(page, "Buy");
    await passParentalGate(page);
    await expect(page.getByText("Waiting for the store")).toBeVisible();

    await openApp();
    await openUnlock(page);
    await tapButton(page, "Restore purchase");

    await expect(getHeading(page, "The whole book is yours")).toBeVisible();
  });

  for (const [billingBuy, expectedText] of [
    ["cancelled", "You haven't been charged"],
    ["error", "The store couldn't finish that"],
  ]) {
    test(`Unlock explains the store result "${billingBuy}"`, async ({ page, openApp }) => {
      await openApp({ billingBuy });
      await openUnlock(page);

      await buyBook(page);

      await expect(page.getByText(expectedText)).toBeVisible();
    });
  }
});

test.describe("study time", () => {
  test.beforeEach(async ({ page, openApp, reader }) => {
    await page.clock.install({ time: "2027-03-10T16:00+08:00" });
    await openApp();
    await reader.openLesson(firstLesson);
    await expect(reader.getRow(firstSentence)).toBeVisible();
  });

  async function expectMinutesToday(page, minutes) {
    await expect(page.getByRole("button", { name: `${minutes} min today` })).toHaveText(
      `${minutes} min today`,
    );
  }

  test("acceptance 12: the headphone button pauses a locked device, and study time stops", async ({
    page,
    reader,
    audio,
  }) => {
    await reader.chooseSetting("Play mode", "Loop sentence");
    await page.clock.fastForward("02:00");
    await reader.getRow(secondSentence).tap();
    await reader.expectPlaying(secondSentence);

    await setScreenLocked(page, true);
    await audio.pressMediaKey("pause");
    await reader.expectSilence();
    await expect(reader.getButton("Play")).toBeVisible();
    await page.clock.fastForward("30:00");
    await setScreenLocked(page, false);
    await tapButton(page, "Back");

    await expectMinutesToday(page, 2);
  });

  test("an open Reader stops counting five minutes after a headphone pause", async ({
    page,
    reader,
    audio,
  }) => {
    await reader.getRow(secondSentence).tap();
    await reader.expectPlaying(secondSentence);

    await audio.pressMediaKey("pause");
    await expect(reader.getButton("Play")).toBeVisible();
    await page.clock.fastForward("30:00");
    await tapButton(page, "Back");

    await expectMinutesToday(page, 5);
  });

  test("a touch in the Reader restarts the five idle minutes", async ({ page }) => {
    await page.clock.fastForward("04:00");
    await getHeading(page, firstLesson.title).tap();
    await page.clock.fastForward("04:00");
    await tapButton(page, "Back");

    await expectMinutesToday(page, 8);
  });

  test.describe("after three minutes in a lesson", () => {
    test.beforeEach(async ({ page }) => {
      await page.clock.fastForward("03:00");
      await tapButton(page, "Back");
      await expectMinutesToday(page, 3);
    });

    test("Progress agrees with Home after a restart", async ({ page }) => {
      await page.reload();

      await openTab(page, "Progress");

      await expect(getHeading(page, "Today 3 min")).toBeVisible();
    });

    test("Home starts again from zero at midnight", async ({ page }) => {
      await page.clock.fastForward("08:00:00");

      await expectMinutesToday(page, 0);
    });

    test("Reset progress returns Progress to its first day", async ({ page }) => {
      await openTab(page, "Settings");
      await tapButton(page, "Reset progress");
      await page.getByRole("button", { name: "Reset", exact: true }).tap();
      await passParentalGate(page);

      await openTab(page, "Progress");

      await expect(getHeading(page, "Day one starts here")).toBeVisible();
    });
  });
});

test("Download all fetches the free lessons, and they stay after a restart", async ({
  page,
  openApp,
}) => {
  const summary = `${FREE_LESSONS.length} of ${FREE_LESSONS.length} unlocked lessons on this device`;
  await openApp();
  await openTab(page, "Settings");
  await tapButton(page, "Downloads");
  await tapButton(page, "Download all");
  await expect(page.getByText(summary)).toBeVisible({ timeout: 30_000 });

  await page.reload();
  await openTab(page, "Settings");
  await tapButton(page, "Downloads");

  await expect(page.getByText(summary)).toBeVisible();
});
