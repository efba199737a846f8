import type { Page } from "@playwright/test";

import { expect } from "./fixtures";

export const getButton = (page: Page, name: string | RegExp) => page.getByRole("button", { name });

export async function searchDictionary(page: Page, query: string) {
  await page.getByRole("tab", { name: "Dictionary" }).tap();
  await page.getByRole("searchbox").fill(query);
}

export async function openEntry(page: Page, text: string) {
  await searchDictionary(page, text);
  await getButton(page, new RegExp(`^${text} /`)).tap();
}

export async function closePopup(page: Page) {
  await getButton(page, "Close").tap({ position: { x: 10, y: 10 } });
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function addFromDictionary(page: Page, text: string) {
  await openEntry(page, text);
  await getButton(page, "Add to New Words").tap();
  await expect(getButton(page, "Remove from New Words")).toBeVisible();
  await closePopup(page);
}
