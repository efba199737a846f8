import type { Page } from "@playwright/test";

import { expect, test } from "./support/fixtures";
import { holdTouch, swipeLeft } from "./support/touch";
import {
  addFromDictionary,
  closePopup,
  getButton,
  openEntry,
  searchDictionary,
} from "./support/words";

const EMPTY_MESSAGE = "Long-press any word in a lesson to add it.";
const NEW_WORD_COLOR = "rgb(185, 58, 6)";

const getLessonWords = (page: Page, text: string) =>
  page.locator("[aria-current]").getByText(text, { exact: true });

async function openLibraryLesson(page: Page) {
  await getButton(page, /^Saturday at the Library/).tap();
  await expect(getLessonWords(page, "library").first()).toBeVisible();
}

test.beforeEach(({ openApp }) => openApp());

test("acceptance 1: New Words is empty after a fresh install", async ({ page }) => {
  await page.getByRole("tab", { name: "New Words" }).tap();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expect(getButton(page, /^Pronounce/)).toHaveCount(0);
});

test("acceptance 2: a 1.2 s press opens the entry, and Add colours every occurrence", async ({
  page,
}) => {
  await openLibraryLesson(page);
  const occurrences = getLessonWords(page, "library");

  await holdTouch(occurrences.first(), 1200);

  const popup = page.getByRole("dialog", { name: "library" });
  await expect(popup.getByText("/ˈlaɪbrəri/")).toBeInViewport();
  await expect(popup.getByText("图书馆", { exact: true })).toBeInViewport();
  await expect(popup.getByRole("button", { name: /^Play example: .*library/ })).toBeInViewport();

  await getButton(page, "Add to New Words").tap();
  await closePopup(page);

  await expect(occurrences.nth(0)).toHaveCSS("color", NEW_WORD_COLOR);
  await expect(occurrences.nth(1)).toHaveCSS("color", NEW_WORD_COLOR);
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 3000);
  const lastSentence = getButton(page, /^Come on! What time does the library open/);
  await expect(lastSentence.getByText("library", { exact: true })).toHaveCSS(
    "color",
    NEW_WORD_COLOR,
  );
});

test("acceptance 3: a 0.5 s press plays the sentence and opens no popup", async ({ page }) => {
  await openLibraryLesson(page);

  await holdTouch(getLessonWords(page, "library").first(), 500);

  await expect(getButton(page, /^Sorry! I was at/)).toHaveAttribute("aria-current", "true");
  // A long-press timer that survived the release would have fired by then.
  await page.waitForTimeout(1000);
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a 0.7 s press pronounces no word", async ({ page }) => {
  const wordRequests = [];
  page.on("request", (request) => request.url().includes("/word_") && wordRequests.push(request));
  await openLibraryLesson(page);

  await holdTouch(getLessonWords(page, "library").first(), 700);

  await expect(getButton(page, "Pause")).toBeVisible();
  expect(wordRequests).toHaveLength(0);
});

test("a long-press on punctuation opens no popup", async ({ page }) => {
  await openLibraryLesson(page);

  await holdTouch(getLessonWords(page, "?").first(), 1200);

  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a word can be looked up and added offline on the first launch", async ({ page, context }) => {
  await expect(page.getByRole("tab", { name: "New Words" })).toBeVisible();
  await context.setOffline(true);
  await openLibraryLesson(page);

  await holdTouch(getLessonWords(page, "library").first(), 1200);
  await getButton(page, "Add to New Words").tap();

  await expect(page.getByRole("dialog").getByText("图书馆", { exact: true })).toBeVisible();
  await expect(getButton(page, "Remove from New Words")).toBeVisible();
});

test("a word is pronounced while the server is unreachable", async ({ page, apiUrl }) => {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await searchDictionary(page, "library");
  const audioResponse = page.waitForResponse(/word_library/);

  await getButton(page, "Pronounce library").tap();

  expect((await audioResponse).ok()).toBe(true);
});

test("a sentence in the popup opens in the Reader", async ({ page }) => {
  await openEntry(page, "library");
  await getButton(page, /sentences of the book/).tap();

  await getButton(page, /What time does the library open/).tap();

  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(getButton(page, /^Come on! What time/)).toBeInViewport();
});

test("the letter bar jumps to a letter's words", async ({ page }) => {
  await page.getByRole("tab", { name: "Dictionary" }).tap();

  await page.getByRole("radio", { name: "W", exact: true }).tap();

  await expect(getButton(page, "Pronounce wait")).toBeInViewport();
  await expect(page.getByRole("radio", { name: "W", exact: true })).toBeChecked();
});

test("a new search starts at its first result", async ({ page }) => {
  await page.getByRole("tab", { name: "Dictionary" }).tap();
  await page.getByRole("radio", { name: "W", exact: true }).tap();
  await expect(getButton(page, "Pronounce wait")).toBeInViewport();

  await page.getByRole("searchbox").fill("s");

  await expect(page.getByText(/words found$/)).toBeInViewport();
});

test("scrolling the results reaches the last one", async ({ page }) => {
  await searchDictionary(page, "s");
  const resultCount = parseInt(await page.getByText(/words found$/).innerText());
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getButton(page, /^Pronounce/).count()).toBe(resultCount);
  }).toPass({ intervals: [100] });
});

test("clearing the search returns to the letter that was open", async ({ page }) => {
  await page.getByRole("tab", { name: "Dictionary" }).tap();
  await page.getByRole("radio", { name: "W", exact: true }).tap();
  await page.getByRole("searchbox").fill("s");

  await getButton(page, "Clear the search").tap();

  await expect(getButton(page, "Pronounce wait")).toBeInViewport();
});

test.describe("with a new word", () => {
  const getRow = (page: Page) => getButton(page, /^Mastery 0% library/);

  test.beforeEach(async ({ page }) => {
    await addFromDictionary(page, "library");
    await page.getByRole("tab", { name: "New Words" }).tap();
  });

  test("a swipe deletes it, and Undo brings it back", async ({ page }) => {
    await swipeLeft(getRow(page), 150);
    await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

    await getButton(page, "Undo").tap();

    await expect(getRow(page)).toBeInViewport({ ratio: 1 });
  });

  test("a short drag with the mouse neither deletes nor opens it", async ({ page }) => {
    await getRow(page).hover({ position: { x: 200, y: 30 } });
    const box = (await getRow(page).boundingBox())!;

    await page.mouse.down();
    await page.mouse.move(box.x + 170, box.y + 30, { steps: 10 });
    // A release in motion would count as a fling.
    await page.waitForTimeout(500);
    await page.mouse.up();

    await expect(getRow(page)).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });

  test("it is still listed after a restart", async ({ page }) => {
    await page.reload();

    await page.getByRole("tab", { name: "New Words" }).tap();

    await expect(getRow(page)).toBeVisible();
  });
});

test.describe("on a wide tablet", () => {
  test.use({ viewport: { width: 1180, height: 820 } });

  test("a long-press shows the entry in the side panel", async ({ page }) => {
    await openLibraryLesson(page);

    await holdTouch(getLessonWords(page, "library").first(), 1200);

    await expect(page.getByRole("region", { name: "library" })).toBeVisible();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  });
});
