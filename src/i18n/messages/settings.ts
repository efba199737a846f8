import type { Translation } from "../translation";

// Each language is named in itself, so that it can be found from the other one.
const LANGUAGE_NAMES = { zh: "简体中文", en: "English" };

export const en = {
  unlocked: "Whole book unlocked",
  purchaseSummary: "All {{count}} lessons, no ads",
  reading: "Reading",
  listening: "Listening",
  general: "General",
  forParents: "For parents",
  textSize: "Lesson text size",
  textSizes: { small: "S", medium: "M", large: "L", extraLarge: "XL" },
  language: "Language",
  languages: { system: "Same as device", ...LANGUAGE_NAMES },
  resetProgress: "Reset progress",
  resetTitle: "Reset all progress?",
  resetMessage:
    "This deletes lesson progress, study time and test results, and can't be undone.\n\nNew words and their mastery, favourites, settings, downloads and your purchase all stay.",
  confirmReset: "Reset",
  progressReset: "Progress has been reset.",
};

export const zh: Translation<typeof en> = {
  unlocked: "全书已解锁",
  purchaseSummary: "全部 {{count}} 篇课文，没有广告",
  reading: "阅读",
  listening: "播放",
  general: "通用",
  forParents: "家长专区",
  textSize: "课文字号",
  textSizes: { small: "小", medium: "标准", large: "大", extraLarge: "特大" },
  language: "界面语言",
  languages: { system: "跟随系统", ...LANGUAGE_NAMES },
  resetProgress: "重置学习进度",
  resetTitle: "要重置学习进度吗？",
  resetMessage:
    "课文进度、学习时间和测试记录会被删除，不能恢复。\n\n生词和掌握度、收藏、设置、下载和购买记录都会保留。",
  confirmReset: "重置",
  progressReset: "学习进度已重置。",
};
