import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useWordPlayer } from "./usePlayer";
import { useShowToast } from "./useShowToast";

/** Plays a question's word when the question appears. */
export function usePromptAudio(audioKey: string): void {
  const { t } = useTranslation();
  const { play } = useWordPlayer();
  const showToast = useShowToast();
  const reportFailure = useEffectEvent(() => showToast({ message: t("practice.audioFailed") }));

  useEffect(() => {
    void play(audioKey).then((result) => {
      if (result === "failed") reportFailure();
    });
  }, [audioKey, play]);
}
