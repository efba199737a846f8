import type { Page } from "@playwright/test";
import { groupBy } from "es-toolkit";

import { expect, test } from "./support/fixtures";
import { addFromDictionary, getButton, openEntry } from "./support/words";

const NEW_WORDS = [
  { text: "library", zh: "图书馆" },
  { text: "dinosaur", zh: "恐龙" },
  { text: "shadow", zh: "影子" },
];

const getOptions = (page: Page) => page.getByRole("group", { name: "Options" }).getByRole("button");
const getSpellingInput = (page: Page) => page.getByRole("textbox", { name: "Your spelling" });
const findNewWord = (option: string) =>
  NEW_WORDS.find(({ text, zh }) => [text, zh].includes(option));

/** Chooses a new word where one is offered, and returns what the question turned out to be about. */
async function answerQuestion(page: Page) {
  await expect(getOptions(page).first()).toBeEnabled();
  const options = await getOptions(page).allInnerTexts();
  const choice = options.find(findNewWord) ?? options[0]!;
  await getOptions(page).nth(options.indexOf(choice)).tap();
  const rightOption = await getButton(page, /, Right$/).innerText();
  return { newWord: findNewWord(rightOption), isCorrect: choice === rightOption };
}

async function openSpelling(page: Page, text: string) {
  await openEntry(page, text);
  await getButton(page, "Spell it").tap();
  await expect(getSpellingInput(page)).toBeFocused();
}

async function openCloze(page: Page) {
  await getButton(page, /^Saturday at the Library/).tap();
  await getButton(page, "Cloze").tap();
  await expect(getButton(page, /^Blank 1, empty/)).toBeVisible();
}

test.beforeEach(({ openApp }) => openApp());

test("acceptance 8: a test asks new words at least five times, and updates their mastery", async ({
  page,
}) => {
  for (const { text } of NEW_WORDS) await addFromDictionary(page, text);
  await page.getByRole("tab", { name: "New Words" }).tap();
  await getButton(page, /^Word Test/).tap();

  const results = [];
  for (let number = 1; number <= 10; number += 1) {
    results.push(await answerQuestion(page));
    await getButton(page, number < 10 ? "Next" : "See results").tap();
  }

  const newWordResults = results.filter(({ newWord }) => newWord);
  expect(newWordResults.length).toBeGreaterThanOrEqual(5);
  const answersByWord = groupBy(newWordResults, ({ newWord }) => newWord!.text);
  const expectedLabels = Object.values(answersByWord).map((answers) => {
    const correctCount = answers.filter(({ isCorrect }) => isCorrect).length;
    return `Mastery from 0% to ${Math.round((100 * correctCount) / (answers.length + 2))}%`;
  });
  const masteryChanges = page.getByRole("img", { name: /^Mastery from/ });
  await expect(masteryChanges).toHaveCount(expectedLabels.length);
  const labels = await masteryChanges.evaluateAll((nodes) => nodes.map((node) => node.ariaLabel));
  expect(labels.sort()).toEqual(expectedLabels.sort());
});

test("acceptance 9: ANSWER is a right spelling of answer", async ({ page }) => {
  await openSpelling(page, "answer");

  await page.keyboard.type("ANSWER");
  await getButton(page, "Check").tap();

  await expect(page.getByRole("heading", { name: "That's right!" })).toBeVisible();
});

test("acceptance 10: a submitted cloze saves its score and completes the lesson", async ({
  page,
}) => {
  await openCloze(page);
  // The later sentences render in the background, so the blanks cannot be counted yet.
  const progressLabel = await page.getByLabel(/blanks filled$/).getAttribute("aria-label");
  const blankCount = Number(progressLabel?.match(/of (\d+)/)?.[1]);

  for (let number = 1; number <= blankCount; number += 1) {
    await expect(getButton(page, new RegExp(`^Blank ${number},`))).toBeInViewport();
    await page
      .getByRole("radiogroup", { name: `Options for blank ${number}` })
      .getByRole("radio")
      .first()
      .tap();
  }
  await getButton(page, "Submit").tap();

  await expect(page.getByRole("heading", { name: /^Score/ })).toBeVisible();
  const correctCount = await getButton(page, /^Blank \d+, \S+, right\./).count();
  const score = Math.floor((100 * correctCount) / blankCount);
  await expect(page.getByRole("heading", { name: `Score ${score}%` })).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Saturday at the Library,.*100% done/)).toBeVisible();
  await page.getByRole("tab", { name: "Progress" }).tap();
  await expect(page.getByText(new RegExp(`Cloze ${score}%`, "i"))).toBeVisible();
});

test("a reload in the middle of a test keeps the answers", async ({ page }) => {
  await addFromDictionary(page, "library");
  await openEntry(page, "library");
  await getButton(page, "Test me").tap();
  await answerQuestion(page);
  await getButton(page, "Next").tap();

  await page.reload();

  await page.getByRole("tab", { name: "New Words" }).tap();
  await expect(getButton(page, /library/).first()).toContainText("33%");
});

test("the return key that ends a pinyin composition does not submit it", async ({ page }) => {
  await openSpelling(page, "answer");
  const session = await page.context().newCDPSession(page);

  await session.send("Input.imeSetComposition", {
    text: "an's'wer",
    selectionStart: 8,
    selectionEnd: 8,
  });
  await session.send("Input.dispatchKeyEvent", {
    type: "rawKeyDown",
    key: "Enter",
    windowsVirtualKeyCode: 229,
  });
  await session.send("Input.insertText", { text: "answer" });

  await expect(getSpellingInput(page)).toHaveValue("answer");
  await expect(getButton(page, "Check")).toBeEnabled();
});

test("the input and Check stay visible above a small phone's keyboard", async ({ page }) => {
  await openSpelling(page, "playground");
  // 568 points, less a 20-point status bar and a 260-point keyboard.
  await page.setViewportSize({ width: 320, height: 288 });

  await page.keyboard.type("playgrownd\n");

  await expect(page.getByText("2 more tries")).toBeInViewport({ ratio: 1 });
  await expect(getSpellingInput(page)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Check")).toBeInViewport({ ratio: 1 });
});

test("the cloze shows no ad", async ({ page }) => {
  await openCloze(page);

  await expect(page.getByText(/^Advertisement/).filter({ visible: true })).toHaveCount(0);
});
