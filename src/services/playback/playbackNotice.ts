import type { i18n as I18n } from "i18next";

import type { Lesson } from "@/src/domain/content";

export type PlaybackNotice = { type: "skippedLesson"; lesson: Lesson } | { type: "playbackFailed" };

export function formatNotice(notice: PlaybackNotice, i18n: I18n): string {
  if (notice.type === "playbackFailed") return i18n.t("playback.playbackFailed");
  const title = i18n.language === "zh" ? notice.lesson.titleZh : notice.lesson.title;
  return i18n.t("playback.skippedLesson", { title });
}
