import type { PlayerStore } from "@/src/stores/playerStore";

import type { Clip, ClipCache } from "./clipCache";
import type { PlaybackNotice } from "./playbackNotice";
import type { Transport } from "./transport";

type Dependencies = {
  transport: Transport;
  clipCache: ClipCache;
  playerStore: PlayerStore;
  showNotice: (notice: PlaybackNotice) => void;
};

export type ErrorRecovery = ReturnType<typeof createErrorRecovery>;

/** Cuts a lesson's clips again when one cannot be played, and stops if that clip fails twice. */
export function createErrorRecovery({
  transport,
  clipCache,
  playerStore,
  showNotice,
}: Dependencies) {
  let failedSentenceId: string | null = null;

  const deleteClips = (lessonId: string) =>
    clipCache
      .deleteClips(lessonId)
      .catch((error) => console.warn(`Deleting clips of lessonId "${lessonId}" failed`, error));

  return {
    async recover({ clip: { sentence }, wasPlaying }: { clip: Clip; wasPlaying: boolean }) {
      if (playerStore.getState().status === "idle") return deleteClips(sentence.lessonId);

      const isRepeatedFailure = failedSentenceId === sentence.id;
      failedSentenceId = sentence.id;
      const request = transport.awaitAudio(sentence, {
        shouldPlay: wasPlaying && !isRepeatedFailure,
      });
      if (isRepeatedFailure) showNotice({ type: "playbackFailed" });
      await deleteClips(sentence.lessonId);
      if (isRepeatedFailure || !request.isCurrent()) return;
      await transport.openSentence(sentence, {
        shouldPlay: playerStore.getState().status === "loading",
      });
    },

    confirmPlayable(clip: Clip): void {
      if (failedSentenceId === clip.sentence.id) failedSentenceId = null;
    },
  };
}
