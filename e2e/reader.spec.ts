import { expect, test } from "./support/fixtures";
import { setScreenLocked } from "./support/screenLock";
import { swipeByOffset } from "./support/touch";
import { getButton } from "./support/words";

const CHINESE_CHARACTER = /\p{Script=Han}/u;

const getRows = (page) => page.locator("[aria-current]");
const getCurrentRow = (page) => page.locator('[aria-current="true"]');
const getPosition = (page) => page.getByRole("progressbar", { name: /^Sentence/ });

async function openFirstLesson(page) {
  await getButton(page, /^The Marks on the Door/).tap();
  await expect(getRows(page).first()).toBeVisible();
}

async function choosePractice(page, name) {
  await getButton(page, "Practise").tap();
  await getButton(page, name).tap();
}

async function scrollToEnd(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
}

test.beforeEach(({ openApp }) => openApp());

test("acceptance 6: English only shows no Chinese line in any lesson", async ({ page }) => {
  await openFirstLesson(page);
  await page.getByRole("radio", { name: "English" }).tap();
  await getButton(page, /^Back$/).tap();

  await getButton(page, /^In the Dinosaur Hall/).tap();

  await expect(getRows(page).first()).toBeVisible();
  await expect(page.getByText(CHINESE_CHARACTER).filter({ visible: true })).toHaveCount(0);
});

test("keeps a favourite from the Reader across a restart", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, "Add The Marks on the Door to favourites").tap();
  await expect(getButton(page, "Remove The Marks on the Door from favourites")).toBeVisible();

  await page.reload();

  await expect(page.getByRole("radio", { name: "Favourites 1" })).toBeVisible();
});

test("continues at the last sentence after a restart", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /1\.65 metres/).tap();
  await getButton(page, "Pause").tap();
  await getButton(page, /^Back$/).tap();
  await expect(page.getByText("Sentence 4 of")).toBeVisible();
  await page.reload();

  await getButton(page, "Continue").tap();

  await expect(getCurrentRow(page)).toHaveAccessibleName(/1\.65 metres/);
});

test("scrolls the playing sentence into view", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /^Play$/).tap();

  for (let skipCount = 0; skipCount < 10; skipCount++) await getButton(page, "Next sentence").tap();

  await expect(getCurrentRow(page)).toBeInViewport({ ratio: 1 });
});

test("does not snap back after the user scrolls away", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /^Play$/).tap();
  await scrollToEnd(page);

  await expect(getPosition(page)).toHaveAttribute("aria-valuenow", "2");
  await expect(getPosition(page)).toHaveAttribute("aria-valuenow", "3");

  await expect(page.getByText("That's the end of the lesson")).toBeInViewport();
});

test("returns to the playing sentence on request", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /^Play$/).tap();
  await scrollToEnd(page);

  await getButton(page, "Back to the playing sentence").tap();

  await expect(getCurrentRow(page)).toBeInViewport({ ratio: 1 });
});

test("shows the playing sentence on return from the background", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /^Play$/).tap();
  await setScreenLocked(page, true);
  for (let skipCount = 0; skipCount < 12; skipCount++) await getButton(page, "Next sentence").tap();

  await setScreenLocked(page, false);

  await expect(getCurrentRow(page)).toBeInViewport({ ratio: 1 });
});

test("keeps playing in the mini-player after leaving the Reader", async ({ page }) => {
  await openFirstLesson(page);
  await getButton(page, /^Play$/).tap();

  await getButton(page, /^Back$/).tap();

  await expect(getButton(page, /^Open the playing lesson/)).toContainText("Every class puts");
});

test("shows three whole sentences on the smallest phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openFirstLesson(page);

  await expect(getRows(page).nth(2)).toBeInViewport({ ratio: 1 });
});

test("repeat after me gives a turn after each repetition, then moves on", async ({ page }) => {
  await openFirstLesson(page);
  await choosePractice(page, /^Repeat after me/);
  await getButton(page, "Once").tap();
  await page.getByRole("radio", { name: "2 times" }).tap();

  await expect(page.getByText("Your turn!")).toBeVisible();
  await expect(page.getByText("2/2")).toBeVisible();
  await expect(page.getByText("Your turn!")).toBeVisible();

  await expect(getCurrentRow(page)).toHaveAccessibleName(/^Every class/);
  await expect(page.getByText("Listen", { exact: true })).toBeVisible();
});

test("recitation reveals and plays only the tapped sentence", async ({ page }) => {
  await openFirstLesson(page);
  await choosePractice(page, /^Recite/);
  await expect(page.getByText("metres")).toBeHidden();

  await getButton(page, /身高1\.65米/).tap();

  await expect(getButton(page, "Pause")).toBeVisible();
  await expect(getButton(page, /^Play$/)).toBeVisible();
  await expect(getCurrentRow(page)).toContainText("metres");
});

test("the sleep timer stops a looping lesson at the end of a sentence", async ({ page }) => {
  await page.clock.install();
  await page.reload();
  await openFirstLesson(page);
  await getButton(page, /^Play mode/).tap();
  await page.getByRole("radio", { name: /^Loop lesson/ }).tap();
  await getButton(page, /^Play mode/).tap();
  await page.getByRole("radio", { name: "10 min" }).tap();
  await getButton(page, /^Play$/).tap();
  await expect(page.getByRole("timer", { name: "Sleep timer: 10 min" })).toBeVisible();

  await page.clock.fastForward("10:00");

  await expect(getButton(page, /^Play$/)).toBeVisible();
  await expect(page.getByRole("timer")).toBeHidden();
});

test("a drag over the sentences scrolls the lesson", async ({ page }) => {
  await openFirstLesson(page);

  await swipeByOffset(getRows(page).nth(3), { x: 0, y: -300 });

  await expect(getRows(page).filter({ hasText: "旧门" })).not.toBeInViewport();
});
