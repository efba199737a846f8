import type { Translation } from "../translation";

export const en = {
  skippedLesson: "Skipped “{{title}}”: its audio couldn't be downloaded.",
  playbackFailed: "This sentence couldn't be played. Tap it to try again.",
};

export const zh: Translation<typeof en> = {
  skippedLesson: "《{{title}}》的音频没能下载，已跳过。",
  playbackFailed: "这句话没能播放，点一下再试试。",
};
