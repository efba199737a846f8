import {
  getDayStart,
  splitAtMidnight,
  type StudyIncrement,
  type StudyTarget,
  type TimeRange,
} from "@/src/domain/studyTime";
import type { StudyRepository } from "@/src/storage/studyRepository";

/** A longer pause, or a larger change of the clock in either direction, starts a new session. */
const MAX_SESSION_GAP_MS = 10_000;

type Dependencies = {
  studyRepository: StudyRepository;
  createId: () => string;
  reportSaveError: (error: unknown) => void;
};

type StudyKind = StudyTarget & { isListening: boolean };
type OpenSession = TimeRange & { id: string; lessonId: string | null };

export type SessionRecorder = ReturnType<typeof createSessionRecorder>;

/** Groups studied time into sessions of one lesson on one day, and buffers it until `saveIncrements`. */
export function createSessionRecorder(dependencies: Dependencies) {
  const { studyRepository, createId, reportSaveError } = dependencies;
  let session: OpenSession | null = null;
  let unsavedIncrements: StudyIncrement[] = [];
  /** Records hold whole seconds, so the fraction is carried over to the next range. */
  let remainderMs = 0;
  let hasSaveFailed = false;

  function extendSession(lessonId: string | null, range: TimeRange): OpenSession {
    session =
      session && continuesSession(session, lessonId, range)
        ? { ...session, endedAt: Math.max(session.endedAt, range.endedAt) }
        : { id: createId(), lessonId, ...range };
    return session;
  }

  function addWithinDay({ lessonId, wordId, isListening }: StudyKind, range: TimeRange): void {
    const { id: sessionId, startedAt, endedAt } = extendSession(lessonId, range);
    const durationMs = remainderMs + range.endedAt - range.startedAt;
    const seconds = Math.floor(durationMs / 1000);
    remainderMs = durationMs % 1000;
    if (seconds === 0) return;

    const listeningSeconds = isListening ? seconds : 0;
    const lastIncrement = unsavedIncrements.at(-1);
    if (lastIncrement?.sessionId === sessionId && lastIncrement.wordId === wordId) {
      lastIncrement.seconds += seconds;
      lastIncrement.listeningSeconds += listeningSeconds;
      lastIncrement.endedAt = endedAt;
    } else {
      unsavedIncrements.push({
        sessionId,
        lessonId,
        wordId,
        startedAt,
        endedAt,
        seconds,
        listeningSeconds,
      });
    }
  }

  /** Time that fails to save is kept for the next call. Consecutive failures are reported once. */
  async function saveIncrements(): Promise<void> {
    const increments = unsavedIncrements;
    if (increments.length === 0) return;
    unsavedIncrements = [];
    try {
      await studyRepository.addStudyTime(increments);
      hasSaveFailed = false;
    } catch (error) {
      unsavedIncrements = [...increments, ...unsavedIncrements];
      if (!hasSaveFailed) reportSaveError(error);
      hasSaveFailed = true;
    }
  }

  return {
    addRange(kind: StudyKind, range: TimeRange): void {
      for (const dayRange of splitAtMidnight(range)) addWithinDay(kind, dayRange);
    },
    saveIncrements,
    /** Also discards the unsaved time, which would otherwise reappear after the reset. */
    async resetProgress(): Promise<void> {
      await studyRepository.deleteProgress();
      session = null;
      unsavedIncrements = [];
    },
  };
}

function continuesSession(session: OpenSession, lessonId: string | null, range: TimeRange) {
  return (
    session.lessonId === lessonId &&
    Math.abs(range.startedAt - session.endedAt) <= MAX_SESSION_GAP_MS &&
    getDayStart(range.startedAt) === getDayStart(session.startedAt)
  );
}
