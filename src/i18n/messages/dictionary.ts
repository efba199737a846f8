import type { Translation } from "../translation";

export const en = {
  search: "Search the dictionary",
  searchPlaceholder: "English or Chinese",
  clearSearch: "Clear the search",
  resultCount_one: "{{count}} word found",
  resultCount: "{{count}} words found",
  noMatchTitle: "Not in this book's word list.",
  noMatchMessage: "Check the spelling, or type just the first letters.",
  browseBy: "Browse by",
  browseModes: { letter: "A–Z", unit: "Units" },
  jumpTo: "Jump to",
  keyWords: "Key words",
  otherWords: "More words",
  newWord: "In New Words",
};

export const zh: Translation<typeof en> = {
  search: "查单词",
  searchPlaceholder: "输入英文或中文",
  clearSearch: "清空搜索",
  resultCount: "找到 {{count}} 个词",
  noMatchTitle: "本书里没有这个词。",
  noMatchMessage: "检查拼写，或只输入前几个字母。",
  browseBy: "浏览方式",
  browseModes: { letter: "A–Z", unit: "按单元" },
  jumpTo: "跳转到",
  keyWords: "重点词汇",
  otherWords: "其他词汇",
  newWord: "已在生词本",
};
