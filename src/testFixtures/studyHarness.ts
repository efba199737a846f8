import { createSessionRecorder } from "@/src/services/study/sessionRecorder";
import { createStudyTimer } from "@/src/services/study/studyTimer";
import { createStudyRepository } from "@/src/storage/studyRepository";

import { openMemoryDatabase } from "./memoryStorage";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const ALL_TIME = { startedAt: 0, endedAt: Number.MAX_SAFE_INTEGER };
const STATUS_INTERVAL_MS = 250;

/** A study timer on real SQLite. `localTime` is in Asia/Shanghai. */
export async function createStudyHarness(localTime = "2027-03-10T16:00") {
  const database = await openMemoryDatabase();
  const studyRepository = createStudyRepository(database);
  const reportSaveError = jest.fn();
  let idCount = 0;
  let monotonicTime = 0;
  let wallClockOffsetMs = Date.parse(`${localTime}+08:00`);

  const getTime = () => wallClockOffsetMs + monotonicTime;
  const createId = () => `session-${++idCount}`;
  const recorder = createSessionRecorder({ studyRepository, createId, reportSaveError });
  const timer = createStudyTimer({ recorder, getTime, getMonotonicTime: () => monotonicTime });

  return {
    database,
    studyRepository,
    recorder,
    timer,
    reportSaveError,
    getTime,
    getSavedSeconds: studyRepository.getTotalSeconds,
    listSessions: () => studyRepository.listSessions(ALL_TIME),
    shiftWallClock: (offsetMs) => void (wallClockOffsetMs += offsetMs),

    /** Time passes with JavaScript timers suspended, as on Android in the background. */
    advanceClock: (durationMs) => void (monotonicTime += durationMs),

    async advanceTimers(durationMs) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
        monotonicTime += 1000;
        await jest.advanceTimersByTimeAsync(1000);
      }
    },

    /** Sends status events with JavaScript timers suspended, and leaves the lesson playing. */
    playLesson(lessonId, durationMs) {
      timer.setPlayingLesson(lessonId);
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STATUS_INTERVAL_MS) {
        monotonicTime += STATUS_INTERVAL_MS;
        timer.setPlayingLesson(lessonId);
      }
    },
  };
}
