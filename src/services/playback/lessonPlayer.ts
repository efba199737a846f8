import type { Book } from "@/src/domain/book";
import {
  getClipLayout,
  getSentencePosition,
  type RepeatCount,
  type SentencePosition,
} from "@/src/domain/clipLayout";
import {
  findNextSentenceId,
  getPreviousSentenceId,
  getResumeSentenceId,
} from "@/src/domain/playOrder";
import type { PlayMode } from "@/src/domain/settings";
import type { LessonDownloader } from "@/src/services/downloads/lessonDownloader";
import { isPlayingOrLoading, type PlayerStore } from "@/src/stores/playerStore";
import type { SettingsStore } from "@/src/stores/settingsStore";

import type { ClipCache } from "./clipCache";
import type { ClipPlaylist } from "./clipPlaylist";
import type { SleepTimerControl } from "./sleepTimerControl";
import type { StatusFeed } from "./statusFeed";
import type { Transport } from "./transport";

type Dependencies = {
  book: Book;
  transport: Transport;
  playlist: ClipPlaylist;
  clipCache: ClipCache;
  downloader: LessonDownloader;
  playerStore: PlayerStore;
  settingsStore: SettingsStore;
  sleepTimer: SleepTimerControl;
  statusFeed: StatusFeed;
};

export type LessonPlayer = ReturnType<typeof createLessonPlayer>;

/** The commands that screens call. None of them plays a locked lesson. */
export function createLessonPlayer(dependencies: Dependencies) {
  const { book, transport, playlist, clipCache, playerStore, settingsStore } = dependencies;
  /** The lesson that a Reader opened last. */
  let preparedLessonId: string | null = null;
  let isPausedTemporarily = false;

  const isActive = () => isPlayingOrLoading(playerStore.getState().status);

  playerStore.subscribe(({ status }) => {
    if (status !== "paused") isPausedTemporarily = false;
  });

  function findCurrentSentence() {
    const { lessonId, sentenceId } = playerStore.getState();
    if (lessonId === null || sentenceId === null) return null;
    return { lesson: book.getLesson(lessonId), sentenceId };
  }

  function startSentence(sentenceId: string, playModeOverride: PlayMode | null = null): void {
    const sentence = book.getSentence(sentenceId);
    if (transport.isLocked(sentence.lessonId)) return;
    transport.setPlayModeOverride(playModeOverride);
    void transport.openSentence(sentence, { shouldPlay: true });
  }

  function resumeLesson(): void {
    transport.setPlayModeOverride(null);
    transport.resumePlayback();
  }

  function pauseLesson(): void {
    isPausedTemporarily = false;
    transport.pausePlayback();
  }

  function playNext(): void {
    const current = findCurrentSentence();
    if (!current) return;
    const { playMode, unlocked: isUnlocked } = settingsStore.getState();
    const clip = playlist.getClips().find(({ sentence }) => sentence.id === current.sentenceId);
    const isLastSentence = current.lesson.sentenceIds.at(-1) === current.sentenceId;
    if (clip && isLastSentence && playMode === "bookLoop") {
      transport.setPlayModeOverride(null);
      return void transport.playNextLesson(clip);
    }
    const sentenceId = findNextSentenceId(book.lessons, current, { playMode, isUnlocked });
    if (sentenceId !== undefined) startSentence(sentenceId);
  }

  async function loadLesson(lessonId: string): Promise<void> {
    await clipCache.loadClips(lessonId);
    const clips = clipCache.findClips(lessonId);
    const canLoad = playerStore.getState().status === "idle" && preparedLessonId === lessonId;
    if (clips && canLoad && !transport.isLocked(lessonId)) transport.loadPlaylist(clips);
  }

  async function prepareLesson(lessonId: string): Promise<void> {
    if (transport.isLocked(lessonId)) return;
    preparedLessonId = lessonId;
    try {
      await loadLesson(lessonId);
      if (await dependencies.downloader.updateAudio(lessonId)) await loadLesson(lessonId);
    } catch (error) {
      // A tap tries again, and shows a notice if it fails too.
      console.warn(`Preparing lessonId "${lessonId}" failed`, error);
    }
  }

  return {
    playSentence: (sentenceId: string) => startSentence(sentenceId),

    /** Stops after the sentence. The next play command returns to the stored play mode. */
    playSentenceOnce: (sentenceId: string) => startSentence(sentenceId, "single"),

    /** Resumes the lesson if the player is on it, and otherwise starts from `lastSentenceId`. */
    playLesson(lessonId: string, lastSentenceId: string | null): void {
      if (playerStore.getState().lessonId !== lessonId) {
        startSentence(getResumeSentenceId(book.getLesson(lessonId), lastSentenceId));
      } else if (!isActive()) {
        resumeLesson();
      }
    },

    toggle: () => (isActive() ? pauseLesson() : resumeLesson()),
    pause: pauseLesson,
    stop: transport.stopPlayback,
    playNext,

    playPrevious(): void {
      const current = findCurrentSentence();
      if (current) startSentence(getPreviousSentenceId(current.lesson, current.sentenceId));
    },

    /** Pauses, and leaves the headphone buttons nothing to play. Play restarts the sentence. */
    unloadLesson(): void {
      pauseLesson();
      transport.clearPlaylist();
    },

    pauseTemporarily(): void {
      if (!isActive()) return;
      transport.pausePlayback();
      isPausedTemporarily = true;
    },

    /** Resumes only if `pauseTemporarily` paused, and no other command has followed. */
    endTemporaryPause(): void {
      if (isPausedTemporarily) transport.resumePlayback();
    },

    /** Downloads and cuts the lesson, so that a tap plays at once. Never disturbs playback. */
    prepareLesson,

    /** Null turns shadowing off. The current sentence restarts. */
    setShadowing(repeatCount: RepeatCount | null): void {
      if (repeatCount === playerStore.getState().repeatCount) return;
      playerStore.setState({ repeatCount });
      transport.rebuildPlaylist();
      if (preparedLessonId !== null && dependencies.downloader.findAudio(preparedLessonId)) {
        void prepareLesson(preparedLessonId);
      }
    },

    setSleepTimer: dependencies.sleepTimer.setSleepTimer,
    subscribeToStatus: dependencies.statusFeed.subscribe,

    /** The position in the highlighted sentence. Null when the player is idle. */
    getPosition(): SentencePosition | null {
      const { sentenceId, repeatCount } = playerStore.getState();
      if (sentenceId === null) return null;
      const sentence = book.getSentence(sentenceId);
      const position = playlist.getPosition();
      if (!position) return getSentencePosition(getClipLayout(sentence, repeatCount), 0);
      if (position.clip.sentence.id === sentenceId) {
        return getSentencePosition(position.clip.layout, position.positionMs);
      }
      // The lesson has ended, and the playlist has been rewound.
      return getSentencePosition(getClipLayout(sentence, null), Infinity);
    },
  };
}
