import type { Translation } from "../translation";

export const en = {
  options: "Options",
  instructions: {
    enToZh: "Choose the meaning",
    zhToEn: "Choose the English",
    audio: "Choose what you hear",
  },
  listenAgain: "Tap to hear it again",
};

export const zh: Translation<typeof en> = {
  options: "选项",
  instructions: {
    enToZh: "选出正确的意思",
    zhToEn: "选出对应的英文",
    audio: "选出你听到的单词",
  },
  listenAgain: "点一下，再听一遍",
};
