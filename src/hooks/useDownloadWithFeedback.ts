import { useTranslation } from "react-i18next";

import { getLessonDownload } from "@/src/stores/downloadStore";

import { useServices } from "./useServices";
import { useShowToast } from "./useShowToast";

/** For a download started outside the Reader, where no banner would explain a failure. */
export function useDownloadWithFeedback(): (lessonId: string) => Promise<void> {
  const { t } = useTranslation();
  const { downloads, downloadStore } = useServices();
  const showToast = useShowToast();

  return async (lessonId) => {
    await downloads.downloadLesson(lessonId);
    const { status } = getLessonDownload(downloadStore.getState(), lessonId);
    if (status === "offline") showToast({ message: t("reader.offline") });
    if (status === "failed") showToast({ message: t("reader.downloadFailed") });
  };
}
