import { clamp } from "es-toolkit/math/clamp";

import type { StudyTarget } from "@/src/domain/studyTime";

import type { SessionRecorder } from "./sessionRecorder";

const IDLE_TIMEOUT_MS = 5 * 60_000;
/** Status events come several times a second, so after a longer gap the audio was not playing. */
const MAX_STATUS_GAP_MS = 5000;
/** A killed app loses at most the sum of these two. */
const SAVE_INTERVAL_MS = 10_000;
const TICK_INTERVAL_MS = 2000;

type Dependencies = {
  recorder: SessionRecorder;
  getTime: () => number;
  getMonotonicTime: () => number;
};

/**
 * Each event credits the time since the previous one, according to the state between the two.
 * Durations come from the monotonic clock; the wall clock only decides which day they belong to.
 */
export function createStudyTimer({ recorder, getTime, getMonotonicTime }: Dependencies) {
  /** A screen can gain focus before the previous one loses it. The last entry is the current one. */
  let activities: StudyTarget[] = [];
  let isForeground = true;
  let playingLessonId: string | null = null;
  let lastEventTime = Math.floor(getMonotonicTime());
  let lastSaveTime = lastEventTime;
  let idleDeadline = lastEventTime;

  function creditElapsedTime(): void {
    const eventTime = Math.floor(getMonotonicTime());
    const elapsedMs = eventTime - lastEventTime;
    const activity = isForeground ? activities.at(-1) : undefined;
    const screenMs = activity ? clamp(idleDeadline - lastEventTime, 0, elapsedMs) : 0;
    const audioMs = playingLessonId === null ? 0 : Math.min(elapsedMs, MAX_STATUS_GAP_MS);
    const studiedMs = Math.max(screenMs, audioMs);
    lastEventTime = eventTime;

    if (studiedMs > 0) {
      const lessonId = playingLessonId ?? activity?.lessonId ?? null;
      const startedAt = getTime() - elapsedMs;
      recorder.addRange(
        { lessonId, wordId: activity?.wordId ?? null, isListening: playingLessonId !== null },
        { startedAt, endedAt: startedAt + studiedMs },
      );
    }
    if (eventTime - lastSaveTime >= SAVE_INTERVAL_MS) saveTime();
  }

  function saveTime(): void {
    lastSaveTime = lastEventTime;
    void recorder.saveIncrements();
  }

  function recordInteraction(): void {
    creditElapsedTime();
    idleDeadline = lastEventTime + IDLE_TIMEOUT_MS;
  }

  return {
    recordInteraction,

    /** Counts the time on a study screen until the returned function is called. */
    startActivity(activity: StudyTarget): () => void {
      recordInteraction();
      activities = [...activities, activity];
      // Android suspends this interval in the background, where status events drive the count.
      const tickInterval = setInterval(creditElapsedTime, TICK_INTERVAL_MS);
      return () => {
        clearInterval(tickInterval);
        creditElapsedTime();
        activities = activities.filter((candidate) => candidate !== activity);
        saveTime();
      };
    },

    setForeground(isNowForeground: boolean): void {
      recordInteraction();
      isForeground = isNowForeground;
      saveTime();
    },

    /** Call on every status event, with null while nothing is playing. */
    setPlayingLesson(lessonId: string | null): void {
      if (lessonId === null && playingLessonId === null) return;
      recordInteraction();
      playingLessonId = lessonId;
      if (lessonId === null) saveTime();
    },
  };
}
