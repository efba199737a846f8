import { uniqBy } from "es-toolkit/array/uniqBy";

import type { Book } from "@/src/domain/book";
import type { Sentence } from "@/src/domain/content";
import { isLessonLocked } from "@/src/domain/lessonAccess";
import { findNextLesson, getLoopMode } from "@/src/domain/playOrder";
import type { PlayMode } from "@/src/domain/settings";
import { isPlayingOrLoading, type PlayerStatus, type PlayerStore } from "@/src/stores/playerStore";
import type { SettingsStore } from "@/src/stores/settingsStore";

import { createBookQueue } from "./bookQueue";
import type { Clip, ClipCache } from "./clipCache";
import type { ClipPlaylist } from "./clipPlaylist";
import type { PlaybackNotice } from "./playbackNotice";

/** On iOS each skip recreates every later track, so a tap does not reuse a longer playlist. */
const MAX_REUSED_LESSON_COUNT = 2;

type Dependencies = {
  book: Book;
  playlist: ClipPlaylist;
  clipCache: ClipCache;
  playerStore: PlayerStore;
  settingsStore: SettingsStore;
  isCached: (lessonId: string) => boolean;
  showNotice: (notice: PlaybackNotice) => void;
};

export type Transport = ReturnType<typeof createTransport>;

/**
 * Moves the playlist and the player state together. The playlist is either empty or holds the
 * state's lesson, so a headphone button can never play something other than what is shown.
 */
export function createTransport(dependencies: Dependencies) {
  const { book, playlist, clipCache, playerStore, settingsStore, showNotice } = dependencies;
  const bookQueue = createBookQueue({ ...dependencies, onBookQueued: applyPlayMode });
  let playModeOverride: PlayMode | null = null;
  /** Incremented by each request, so that one that has been superseded does nothing when it ends. */
  let requestId = 0;

  const getStatus = () => playerStore.getState().status;
  const getAccess = () => ({ isUnlocked: settingsStore.getState().unlocked });
  const getPlayMode = () => playModeOverride ?? settingsStore.getState().playMode;
  const isLocked = (lessonId: string) => isLessonLocked(book.getLesson(lessonId), getAccess());
  const countQueuedLessons = () =>
    uniqBy(playlist.getClips(), (clip) => clip.sentence.lessonId).length;

  function applyPlayMode(): void {
    playlist.setLoopMode(getLoopMode(getPlayMode(), { isBookQueued: bookQueue.isBookQueued() }));
  }

  function publishState(sentence: Sentence, status: PlayerStatus): void {
    const state = playerStore.getState();
    if (state.sentenceId !== sentence.id || state.status !== status) {
      playerStore.setState({ lessonId: sentence.lessonId, sentenceId: sentence.id, status });
    }
    if (status === "playing" && getPlayMode() === "bookLoop") {
      void bookQueue.queueLessonAfter(sentence.lessonId);
    }
  }

  function playClip(clip: Clip): void {
    playlist.playClip(clip);
    publishState(clip.sentence, "playing");
  }

  function cueClip(clip: Clip): void {
    playlist.cueClip(clip);
    publishState(clip.sentence, "paused");
  }

  function loadPlaylist(clips: Clip[]): void {
    const maxLessonCount = getPlayMode() === "bookLoop" ? MAX_REUSED_LESSON_COUNT : 1;
    const isReusable =
      playlist.getClips()[0] === clips[0] && countQueuedLessons() <= maxLessonCount;
    bookQueue.reset();
    if (!isReusable) playlist.replaceClips(clips);
    applyPlayMode();
  }

  function startSentence(sentence: Sentence, clips: Clip[], shouldPlay: boolean): void {
    const clip = clips.find((candidate) => candidate.sentence.id === sentence.id);
    if (!clip) throw new RangeError(`sentenceId "${sentence.id}" has no clip`);
    loadPlaylist(clips);
    if (shouldPlay) playClip(clip);
    else cueClip(clip);
  }

  /** Empties the playlist and shows `sentence`. `isCurrent` turns false with the next request. */
  function awaitAudio(sentence: Sentence, { shouldPlay }: { shouldPlay: boolean }) {
    const ownRequestId = ++requestId;
    playlist.replaceClips([]);
    publishState(sentence, shouldPlay ? "loading" : "paused");
    return { isCurrent: () => ownRequestId === requestId };
  }

  /** Has no await before playback starts when the lesson is prepared. */
  async function openSentence(sentence: Sentence, options: { shouldPlay: boolean }): Promise<void> {
    if (isLocked(sentence.lessonId)) return;
    const preparedClips = clipCache.findClips(sentence.lessonId);
    if (preparedClips) {
      requestId += 1;
      return startSentence(sentence, preparedClips, options.shouldPlay);
    }

    const request = awaitAudio(sentence, options);
    const clips = await clipCache.loadClips(sentence.lessonId).catch((error) => {
      console.warn(`Preparing clips of lessonId "${sentence.lessonId}" failed`, error);
      if (request.isCurrent()) showNotice({ type: "playbackFailed" });
      return null;
    });
    if (!request.isCurrent()) return;
    if (clips) startSentence(sentence, clips, getStatus() === "loading");
    else publishState(sentence, "paused");
  }

  /** Rewinds the playlist, because on iOS headphone Play would otherwise find an empty queue. */
  function endLesson(lastClip: Clip, status: "ended" | "loading" = "ended"): void {
    const { lessonId } = lastClip.sentence;
    playlist.cueClip(
      playlist.getClips().find((clip) => clip.sentence.lessonId === lessonId) ?? lastClip,
    );
    publishState(lastClip.sentence, status);
  }

  function findClipAfter(clip: Clip): Clip | undefined {
    const clips = playlist.getClips();
    return clips[clips.indexOf(clip) + 1] ?? (bookQueue.isBookQueued() ? clips[0] : undefined);
  }

  function reportSkippedLesson(lastClip: Clip, nextClip: Clip): void {
    const lesson = findNextLesson(book.lessons, lastClip.sentence.lessonId, getAccess());
    if (lesson && lesson.id !== nextClip.sentence.lessonId) {
      showNotice({ type: "skippedLesson", lesson });
    }
  }

  /** Continues bookLoop after a lesson's last clip, and waits for the next lesson if necessary. */
  async function playNextLesson(lastClip: Clip): Promise<void> {
    const ownRequestId = ++requestId;
    if (!findClipAfter(lastClip)) {
      endLesson(lastClip, "loading");
      await bookQueue.queueLessonAfter(lastClip.sentence.lessonId);
      if (ownRequestId !== requestId || getStatus() !== "loading") return;
    }
    const nextClip = findClipAfter(lastClip);
    if (!nextClip) return endLesson(lastClip);
    reportSkippedLesson(lastClip, nextClip);
    playClip(nextClip);
  }

  /** The sentence that Play starts from. */
  function findResumeSentence(): Sentence | undefined {
    const { sentenceId, status } = playerStore.getState();
    if (sentenceId === null) return undefined;
    const sentence = playlist.getPosition()?.clip.sentence ?? book.getSentence(sentenceId);
    return status === "ended" ? book.getSentences(sentence.lessonId)[0] : sentence;
  }

  function resumePlayback(): void {
    const sentence = findResumeSentence();
    if (!sentence) return;
    const position = playlist.getPosition();
    if (!position) return void openSentence(sentence, { shouldPlay: true });
    const { clip, positionMs } = position;
    if (getPlayMode() === "single" && positionMs >= clip.layout.stopMs) return playClip(clip);
    playlist.startPlayback();
    publishState(sentence, "playing");
  }

  function pausePlayback(): void {
    if (!isPlayingOrLoading(getStatus())) return;
    playlist.pausePlayback();
    const sentence = findResumeSentence();
    if (sentence) publishState(sentence, "paused");
  }

  /** Restarts the current sentence in a playlist that is built for the current settings. */
  function rebuildPlaylist(): void {
    const sentence = findResumeSentence();
    const shouldPlay = isPlayingOrLoading(getStatus());
    playlist.replaceClips([]);
    if (sentence) void openSentence(sentence, { shouldPlay });
  }

  /** Also cancels a pending request, which would otherwise fill the playlist again. */
  function clearPlaylist(): void {
    requestId += 1;
    playlist.replaceClips([]);
  }

  function stopPlayback(): void {
    clearPlaylist();
    playerStore.setState({ status: "idle", lessonId: null, sentenceId: null, sleepTimer: null });
  }

  /** Null returns to the stored play mode. */
  function setPlayModeOverride(playMode: PlayMode | null): void {
    playModeOverride = playMode;
    if (getPlayMode() !== "bookLoop") bookQueue.reset();
    applyPlayMode();
  }

  return {
    getPlayMode,
    setPlayModeOverride,
    isLocked,
    countQueuedLessons,
    publishState,
    loadPlaylist,
    rebuildPlaylist,
    clearPlaylist,
    awaitAudio,
    openSentence,
    cueClip,
    findClipAfter,
    endLesson,
    playNextLesson,
    reportSkippedLesson,
    resumePlayback,
    pausePlayback,
    stopPlayback,
  };
}
