import type { Translation } from "../translation";

export const en = {
  title: "Unit revision",
  link: "Revision and dictation",
  keyWordCount: "{{count}} key words",
  keyWordCount_one: "1 key word",
  words: "Words and phrases",
};

export const zh: Translation<typeof en> = {
  title: "单元复习",
  link: "单元复习 · 听写",
  keyWordCount: "{{count}} 个重点词",
  words: "单词和短语",
};
