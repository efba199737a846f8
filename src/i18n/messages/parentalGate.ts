import type { Translation } from "../translation";

export const en = {
  title: "Ask a parent",
  instruction: "Enter the numbers from last to first.",
  wrongAnswer: "That's not it. Here is a new set.",
  entry: "Entered: {{digits}}",
  emptyEntry: "Nothing entered yet",
  deleteDigit: "Delete",
  numerals: {
    "1": "I",
    "2": "II",
    "3": "III",
    "4": "IV",
    "5": "V",
    "6": "VI",
    "7": "VII",
    "8": "VIII",
    "9": "IX",
  },
};

export const zh: Translation<typeof en> = {
  title: "请家长来操作",
  instruction: "请从右往左输入这些数字。",
  wrongAnswer: "不对哦，已经换了一组数字。",
  entry: "已输入：{{digits}}",
  emptyEntry: "还没有输入",
  deleteDigit: "删除",
  numerals: {
    "1": "壹",
    "2": "贰",
    "3": "叁",
    "4": "肆",
    "5": "伍",
    "6": "陆",
    "7": "柒",
    "8": "捌",
    "9": "玖",
  },
};
