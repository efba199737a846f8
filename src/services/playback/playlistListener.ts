import type { Book } from "@/src/domain/book";
import { isSentenceMode } from "@/src/domain/playOrder";
import type { PlayerStore } from "@/src/stores/playerStore";

import type { Clip } from "./clipCache";
import type { ClipPosition, PlaylistListener, PlaylistUpdate } from "./clipPlaylist";
import type { ErrorRecovery } from "./errorRecovery";
import type { ProgressRecorder } from "./progressRecorder";
import type { SleepTimerControl } from "./sleepTimerControl";
import type { Transport } from "./transport";

type Dependencies = {
  book: Book;
  transport: Transport;
  playerStore: PlayerStore;
  progressRecorder: ProgressRecorder;
  sleepTimer: SleepTimerControl;
  errorRecovery: ErrorRecovery;
  onStatus: () => void;
};

/** Applies the play modes and the sleep timer. It runs on events only, so it works when locked. */
export function createPlaylistListener(dependencies: Dependencies): PlaylistListener {
  const { book, transport, playerStore, progressRecorder, sleepTimer, errorRecovery } =
    dependencies;

  const isLastOfLesson = ({ sentence }: Clip) =>
    book.getLesson(sentence.lessonId).sentenceIds.at(-1) === sentence.id;

  function recordProgress(position: ClipPosition): void {
    progressRecorder.recordPosition(position);
    if (position.positionMs >= position.clip.layout.stopMs)
      errorRecovery.confirmPlayable(position.clip);
  }

  /** Stops after `clip` if the play mode or the sleep timer says so, and returns whether it did. */
  function stopAfterClip(clip: Clip): boolean {
    const playMode = transport.getPlayMode();
    // A mode that stays on one sentence never reaches the lesson's end.
    const isLastSentence = isSentenceMode(playMode) || isLastOfLesson(clip);
    if (!sleepTimer.consumeIfDue({ isLastSentence }) && playMode !== "single") return false;

    const nextClip = isLastSentence ? undefined : transport.findClipAfter(clip);
    if (isSentenceMode(playMode)) transport.cueClip(clip);
    else if (nextClip) transport.cueClip(nextClip);
    else transport.endLesson(clip);
    return true;
  }

  /** The clip that has been heard to its end, even if no status arrived in its trailing silence. */
  function findCompletedClip({ clip, positionMs, exit }: PlaylistUpdate): Clip | undefined {
    if (positionMs >= clip.layout.stopMs) return clip;
    if (!exit || exit.positionMs < exit.clip.layout.stopMs) return undefined;
    const isRequestedSkip = exit.clip !== clip && isSentenceMode(transport.getPlayMode());
    return isRequestedSkip ? undefined : exit.clip;
  }

  function followPlayback(update: PlaylistUpdate): void {
    const { clip, exit } = update;
    const completedClip = findCompletedClip(update);
    if (completedClip && stopAfterClip(completedClip)) return;

    const didStartLesson = exit && isLastOfLesson(exit.clip) && clip.sentence.order === 1;
    if (didStartLesson && transport.getPlayMode() === "bookLoop") {
      transport.reportSkippedLesson(exit.clip, clip);
    }
    transport.publishState(clip.sentence, "playing");
  }

  function followPause({ clip, exit, isSkipWhilePaused }: PlaylistUpdate): void {
    const { status } = playerStore.getState();
    if (status === "idle") return;
    if (isSkipWhilePaused) transport.resumePlayback();
    else if (status === "playing" || exit) transport.publishState(clip.sentence, "paused");
  }

  return {
    onUpdate(update) {
      if (update.exit) recordProgress(update.exit);
      recordProgress(update);
      if (update.isPlaying) followPlayback(update);
      else followPause(update);
      dependencies.onStatus();
    },

    onFinish({ clip, wasPlaying }) {
      recordProgress({ clip, positionMs: clip.layout.durationMs });
      if (stopAfterClip(clip)) return;
      if (wasPlaying && transport.getPlayMode() === "bookLoop") void transport.playNextLesson(clip);
      else transport.endLesson(clip);
    },

    onError: (event) => void errorRecovery.recover(event),
  };
}
