import type { Page } from "@playwright/test";

const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX"];

/** Answers the English gate as a parent would. */
export async function passParentalGate(page: Page): Promise<void> {
  const dialog = page.getByRole("dialog");
  const numerals = (await dialog.getByRole("note").innerText()).split(" · ");
  for (const numeral of numerals.reverse()) {
    await dialog.getByRole("button", { name: `${ROMAN_NUMERALS.indexOf(numeral) + 1}` }).tap();
  }
}
