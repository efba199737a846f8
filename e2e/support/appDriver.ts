import type { Page } from "@playwright/test";
import { escapeRegExp } from "es-toolkit";

import { createI18n, type Language } from "../../src/i18n/createI18n";
import { expect } from "./fixtures";
import { passParentalGate } from "./parentalGate";
import { holdTouch } from "./touch";

const LONG_PRESS_DURATION_MS = 1200;

type Options = {
  page: Page;
  language: Language;
  apiUrl: string;
  openApp: (parameters?: Record<string, string>) => Promise<void>;
};

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app in either language. Each `name` matches the start of an accessible name. */
export function createAppDriver({ page, language, apiUrl, openApp }: Options) {
  const { t } = createI18n(language);
  const matchPrefix = (name: string) => new RegExp(`^${escapeRegExp(name)}`);
  const getControl = (role: "button" | "radio" | "tab", name: string) =>
    page.getByRole(role, { name: matchPrefix(name) }).last();
  const getButton = (name: string) => getControl("button", name);
  const tapButton = (name: string) => getButton(name).tap();
  const openTab = (name: "Home" | "NewWords" | "Dictionary" | "Progress" | "Settings") =>
    getControl("tab", t(`common.tabs.${name}`)).tap();

  async function searchDictionary(query: string) {
    await openTab("Dictionary");
    await page.getByRole("searchbox").fill(query);
  }

  async function openEntry(text: string) {
    await searchDictionary(text);
    await tapButton(`${text} /`);
  }

  /** A sheet ignores a tap outside until it has been measured. */
  async function closeSheet() {
    await expect(async () => {
      await getButton(t("common.close")).tap({ position: { x: 10, y: 10 }, timeout: 2000 });
      await expect(page.getByRole("dialog")).toBeHidden({ timeout: 2000 });
    }).toPass();
  }

  const getNextButton = () => getButton(t("practice.next")).or(getButton(t("practice.seeResults")));

  /** Chooses the first option of a test question, and returns whether it was correct. */
  async function answerQuestion() {
    const options = page.getByRole("group", { name: t("wordTest.options") }).getByRole("button");
    await options.first().tap();
    await getNextButton().waitFor();
    return (await options.first().getAttribute("aria-label"))!.endsWith(t("practice.right"));
  }

  const fillBlank = () => page.getByRole("radiogroup").last().getByRole("radio").first().tap();

  return {
    page,
    apiUrl,
    t,
    getButton,
    tapButton,
    openTab,
    searchDictionary,
    openEntry,
    closeSheet,
    answerQuestion,
    fillBlank,
    getNextButton,
    tapRadio: (name: string) => getControl("radio", name).tap(),
    goBack: () =>
      page
        .getByRole("button", { name: t("common.back"), exact: true })
        .last()
        .tap(),
    waitForText: (text: string) => page.getByText(text).filter({ visible: true }).first().waitFor(),
    passParentalGate: () => passParentalGate(page, language),

    async open(parameters?: Record<string, string>) {
      await openApp({ billingDelayMs: "0", ...parameters });
      await page.getByRole("heading").first().waitFor({ timeout: 30_000 });
    },

    holdWord: (text: string) =>
      holdTouch(
        page.locator("[aria-current]").getByText(text, { exact: true }).first(),
        LONG_PRESS_DURATION_MS,
      ),

    async scrollToEnd() {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 10_000);
    },

    async addNewWords(texts: string[]) {
      for (const text of texts) {
        await openEntry(text);
        await tapButton(t("wordPopup.add"));
        await getButton(t("wordPopup.remove")).waitFor();
        await closeSheet();
      }
    },

    async finishCloze() {
      const submitButton = getButton(t("cloze.submit"));
      while (await submitButton.isDisabled()) await fillBlank();
      await submitButton.tap();
      await getButton(t("cloze.tryAgain")).waitFor();
    },

    /** Answers from the current question on, up to the summary. */
    async finishTest() {
      let isLastQuestion = false;
      while (!isLastQuestion) {
        await answerQuestion();
        isLastQuestion = await getButton(t("practice.seeResults")).isVisible();
        await getNextButton().tap();
      }
    },
  };
}
