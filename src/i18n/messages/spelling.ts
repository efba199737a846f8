import type { Translation } from "../translation";

export const en = {
  instruction: "Listen, then spell it",
  input: "Your spelling",
  letterCount: "{{count}} letters",
  letterCount_one: "1 letter",
  hint: "Hint: {{letters}}",
  tryAgain: "Not “{{input}}”. {{count}} more tries.",
  tryAgain_one: "Not “{{input}}”. One more try.",
  switchKeyboard: "Switch to the English keyboard.",
  check: "Check",
  showAnswer: "Show answer",
  youWrote: "You wrote",
  americanSpelling: "{{spellingUs}} is the American spelling.",
};

export const zh: Translation<typeof en> = {
  instruction: "听发音，拼单词",
  input: "你的拼写",
  letterCount: "{{count}} 个字母",
  hint: "提示：{{letters}}",
  tryAgain: "不是 {{input}}，还可以试 {{count}} 次",
  switchKeyboard: "请切换到英文键盘",
  check: "检查",
  showAnswer: "看答案",
  youWrote: "你写的是",
  americanSpelling: "{{spellingUs}} 是美式拼法",
};
