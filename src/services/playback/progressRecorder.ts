import type { Book } from "@/src/domain/book";
import type { Sentence } from "@/src/domain/content";
import { getResumeSentenceId } from "@/src/domain/playOrder";
import type { ProgressRepository } from "@/src/storage/progressRepository";
import type { PlayerStore } from "@/src/stores/playerStore";

type Dependencies = {
  book: Book;
  playerStore: PlayerStore;
  progressRepository: Pick<ProgressRepository, "recordPosition" | "recordPlayedSentence">;
  reportSaveError: (error: unknown) => void;
};

export type ProgressRecorder = ReturnType<typeof createProgressRecorder>;

/** Saves the resume point whenever the player moves, and each sentence that is played. */
export function createProgressRecorder(dependencies: Dependencies) {
  const { book, playerStore, progressRepository, reportSaveError } = dependencies;
  let recordedSentenceId: string | null = null;

  playerStore.subscribe(({ lessonId, sentenceId, status }, previousState) => {
    if (lessonId === null || sentenceId === null) return;
    const didStart = status === "playing" && previousState.status !== "playing";
    const didEnd = status === "ended" && previousState.status !== "ended";
    if (didStart) recordedSentenceId = null;
    if (sentenceId === previousState.sentenceId && !didStart && !didEnd) return;

    const resumeSentenceId = getResumeSentenceId(
      book.getLesson(lessonId),
      didEnd ? null : sentenceId,
    );
    progressRepository.recordPosition(lessonId, resumeSentenceId).catch(reportSaveError);
  });

  return {
    /** Called on every status after the speech has ended, and writes once. */
    recordPlayed(sentence: Sentence): void {
      if (sentence.id === recordedSentenceId) return;
      recordedSentenceId = sentence.id;
      progressRepository
        .recordPlayedSentence(sentence.lessonId, sentence.id)
        .catch(reportSaveError);
    },
  };
}
