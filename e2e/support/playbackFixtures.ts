import type { Locator, Page } from "@playwright/test";

import lessons from "../../src/data/generated/lessons.json";
import sentences from "../../src/data/generated/sentences.json";
import type { Lesson, Sentence } from "../../src/domain/content";
import { installAudioProbe } from "./audioProbe";
import { expect, test as baseTest } from "./fixtures";

export const FREE_LESSONS: Lesson[] = lessons.filter((lesson) => lesson.isFree);

export function listSentences(lesson: Lesson): Sentence[] {
  return sentences.filter((sentence) => sentence.lessonId === lesson.id);
}

type AudioProbe = Awaited<ReturnType<typeof installAudioProbe>>;

function createReader(page: Page, audio: AudioProbe) {
  const getButton = (name: string) => page.getByRole("button", { name, exact: true });
  const getRow = (sentence: Sentence) => getButton(`${sentence.en} ${sentence.zh}`);

  async function scrollTo(locator: Locator) {
    await page.mouse.move(195, 400);
    while (!(await locator.isVisible())) await page.mouse.wheel(0, 300);
  }

  const expectAudible = (sentence: Sentence) =>
    expect.poll(audio.listAudibleDurationsMs).toEqual([sentence.endMs - sentence.startMs]);

  return {
    expectAudible,
    getButton,
    getRow,
    scrollTo,

    /** From Home. */
    async openLesson(lesson: Lesson) {
      await expect(page.getByRole("tab", { selected: true })).toBeVisible();
      const row = page.getByRole("button", { name: `${lesson.title}, ${lesson.titleZh}` });
      await scrollTo(row);
      await row.tap();
    },

    async chooseSetting(name: "Play mode" | "Speed", option: string) {
      await page.getByRole("button", { name: `${name}:` }).tap();
      const radio = page.getByRole("radio", { name: option });
      await radio.tap();
      await expect(radio).toBeHidden();
    },

    /** The sentence is highlighted, and its clip is the only audio that is running. */
    async expectPlaying(sentence: Sentence) {
      await expect(getRow(sentence)).toHaveAttribute("aria-current", "true");
      await expectAudible(sentence);
    },

    expectSilence: () => expect.poll(audio.listAudibleDurationsMs).toEqual([]),
  };
}

export const test = baseTest.extend<{ audio: AudioProbe; reader: ReturnType<typeof createReader> }>(
  {
    audio: async ({ page }, provide) => provide(await installAudioProbe(page)),
    reader: async ({ page, audio }, provide) => provide(createReader(page, audio)),
  },
);

export { expect };
