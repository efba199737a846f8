import type { Sentence } from "@/src/domain/content";
import type { ProgressRepository } from "@/src/storage/progressRepository";
import type { PlayerStore } from "@/src/stores/playerStore";

import type { ClipPosition } from "./clipPlaylist";

const STARTED_POSITION_MS = 80;

type Dependencies = {
  playerStore: PlayerStore;
  progressRepository: Pick<ProgressRepository, "recordPosition" | "recordPlayedSentence">;
  reportSaveError: (error: unknown) => void;
};

export type ProgressRecorder = ReturnType<typeof createProgressRecorder>;

/** Saves the resume point whenever the player moves, and each sentence that is played. */
export function createProgressRecorder(dependencies: Dependencies) {
  const { playerStore, progressRepository, reportSaveError } = dependencies;
  let isResumePointSaved = true;
  let playedSentenceId: string | null = null;

  function saveResumePoint(): void {
    const { lessonId, sentenceId, status } = playerStore.getState();
    if (isResumePointSaved || lessonId === null) return;
    isResumePointSaved = true;
    const lastSentenceId = status === "ended" ? null : sentenceId;
    progressRepository.recordPosition(lessonId, lastSentenceId).catch(reportSaveError);
  }

  function savePlayedSentence(sentence: Sentence): void {
    if (sentence.id === playedSentenceId) return;
    playedSentenceId = sentence.id;
    progressRepository.recordPlayedSentence(sentence.lessonId, sentence.id).catch(reportSaveError);
  }

  playerStore.subscribe(({ sentenceId, status }, previousState) => {
    const didStart = status === "playing" && previousState.status !== "playing";
    const didEnd = status === "ended" && previousState.status !== "ended";
    if (didStart) playedSentenceId = null;
    if (didStart || didEnd || sentenceId !== previousState.sentenceId) isResumePointSaved = false;
    // A write refetches queries, so during playback it waits until the clip has started.
    if (status !== "playing") saveResumePoint();
  });

  return {
    /** Called on every status, and writes each fact once. */
    recordPosition({ clip, positionMs }: ClipPosition): void {
      if (positionMs >= clip.layout.speechEndMs) savePlayedSentence(clip.sentence);
      if (positionMs >= STARTED_POSITION_MS) saveResumePoint();
    },
  };
}
