import type { Page } from "@playwright/test";
import { invert } from "es-toolkit";

import type { Language } from "../../src/i18n/createI18n";
import { messageTables } from "../../src/i18n/resources";

/** Answers the gate as a parent would. */
export async function passParentalGate(page: Page, language: Language = "en"): Promise<void> {
  const digitsByNumeral = invert(messageTables.parentalGate[language].numerals);
  const dialog = page.getByRole("dialog");
  const numerals = (await dialog.getByRole("note").innerText()).split(" · ");
  for (const numeral of numerals.reverse()) {
    await dialog.getByRole("button", { name: digitsByNumeral[numeral] }).tap();
  }
}
