import type { Page } from "@playwright/test";

import book from "../src/data/generated/book.json";
import { expect, test } from "./support/fixtures";

const UNIT_WORD_COUNT = book.units[0]!.keyWords.length;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true });
const getHeading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

async function openUnitReview(page: Page) {
  await getButton(page, /^Revision and dictation, .*Unit 1/).tap();
}

async function startUnitDictation(page: Page) {
  await openUnitReview(page);
  await getButton(page, "Dictation").tap();
  await getButton(page, /^Start Unit 1/).tap();
}

async function markDictation(page: Page, wordCount: number, wrongTexts: string[]) {
  for (let index = 0; index < wordCount; index++) await getButton(page, "Next word").tap();
  await getButton(page, "Check answers").tap();
  for (const text of wrongTexts) await page.getByRole("checkbox", { name: text }).tap();
  await getButton(page, "Save").tap();
}

async function finishUnitDictation(page: Page, wrongTexts: string[]) {
  await startUnitDictation(page);
  await markDictation(page, UNIT_WORD_COUNT, wrongTexts);
  await getButton(page, "Done").tap();
  await getButton(page, "Back").tap();
}

test("a dictation reads a word twice, gives time to write, and moves on", async ({
  page,
  openApp,
}) => {
  await page.clock.install();
  await openApp();
  await startUnitDictation(page);

  await page.getByText("Once more").waitFor();
  const countdown = page.getByText(/^Write it down/);
  await countdown.waitFor();
  while (await countdown.isVisible()) await page.clock.runFor(1000);

  await expect(getHeading(page, "Word 2")).toBeVisible();
});

test("a marked dictation shows in today's summary", async ({ page, openApp }) => {
  await openApp();
  await finishUnitDictation(page, ["heavier"]);

  await page.getByRole("tab", { name: "Progress" }).tap();

  await expect(page.getByRole("group", { name: /^Spelling and dictation/ })).toHaveAccessibleName(
    new RegExp(`${UNIT_WORD_COUNT - 1}\\D+${UNIT_WORD_COUNT}`),
  );
});

test("leaving a dictation asks first", async ({ page, openApp }) => {
  await openApp();
  await startUnitDictation(page);

  await getButton(page, "Close").tap();
  await getButton(page, "Leave").tap();

  await expect(getHeading(page, "Unit revision")).toBeVisible();
});

test("unit revision looks up a key word, then tests the unit", async ({ page, openApp }) => {
  await openApp();
  await openUnitReview(page);

  await getButton(page, /^young, younger/).tap();
  await expect(page.getByRole("dialog", { name: "young" })).toBeVisible();
  await getButton(page, "Close").tap({ position: { x: 10, y: 10 } });
  await getButton(page, "Word Test").tap();
  for (let number = 1; number <= 10; number++) {
    await page.getByRole("group", { name: "Options" }).getByRole("button").first().tap();
    await getButton(page, number < 10 ? "Next" : "See results").tap();
  }
  await getButton(page, "Done").tap();

  await expect(getHeading(page, "Unit revision")).toBeVisible();
});

test("a missed word stays in Mistakes until it is written correctly", async ({ page, openApp }) => {
  await openApp();
  await finishUnitDictation(page, ["heavier"]);
  await page.reload();
  await page.getByRole("tab", { name: "New Words" }).tap();
  await getButton(page, "Mistakes, 1 word").tap();
  await expect(getButton(page, /^heavy, heavier/)).toBeVisible();

  await getButton(page, "Dictation").tap();
  await getButton(page, "Start Mistakes · 1 word").tap();
  await markDictation(page, 1, []);
  await getButton(page, "Done").tap();

  await expect(getHeading(page, "No mistakes to fix")).toBeVisible();
});
