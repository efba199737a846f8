import type { Translation } from "../translation";

export const en = {
  title: "Mistakes",
  explanation: "You missed these last time. Get one right and it leaves the list.",
  emptyTitle: "No mistakes to fix",
  emptyMessage: "Words you miss in a test, spelling, cloze or dictation wait here for another try.",
  takeTest: "Take a word test",
};

export const zh: Translation<typeof en> = {
  title: "错词本",
  explanation: "上次答错的单词，答对就会移出。",
  emptyTitle: "现在没有错词",
  emptyMessage: "练习时答错的单词会收在这里。",
  takeTest: "做一组单词测试",
};
