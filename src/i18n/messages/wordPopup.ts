import type { Translation } from "../translation";

export const en = {
  add: "Add to New Words",
  remove: "Remove from New Words",
  test: "Test me",
  spell: "Spell it",
  americanSpelling: "US spelling: {{text}}",
  inPhrase: "Part of a phrase here",
  otherSenses: "Other meanings",
  forms: "Forms",
  otherForms: "Other forms",
  phrases: "Phrases",
  phraseWords: "Words in this phrase",
  sentenceCount_one: "In {{count}} sentence of the book",
  sentenceCount: "In {{count}} sentences of the book",
  showMore: "Show more",
  backTo: "Back to {{text}}",
};

export const zh: Translation<typeof en> = {
  add: "加入生词本",
  remove: "移出生词本",
  test: "测一测",
  spell: "拼一拼",
  americanSpelling: "美式拼写：{{text}}",
  inPhrase: "本句中的短语",
  otherSenses: "其他意思",
  forms: "词形变化",
  otherForms: "其他词形",
  phrases: "相关短语",
  phraseWords: "短语里的单词",
  sentenceCount: "课文中有 {{count}} 句用到",
  showMore: "显示更多",
  backTo: "返回 {{text}}",
};
