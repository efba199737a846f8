import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { subDays } from "date-fns/subDays";
import { range } from "es-toolkit/math/range";
import { sumBy } from "es-toolkit/math/sumBy";

import type { StudySession } from "./records";

const RECENT_DAY_COUNT = 7;

/** What a second of study is credited to. */
export type StudyTarget = { lessonId: string | null; wordId: string | null };

export type TimeRange = { startedAt: number; endedAt: number };

/** Seconds to add to one session, and to the lesson and the word that they were spent on. */
export type StudyIncrement = StudyTarget &
  TimeRange & { sessionId: string; seconds: number; listeningSeconds: number };

export type StudyDay = { dayStart: number; seconds: number };

export function getStudyMinutes(seconds: number): number {
  return Math.round(seconds / 60);
}

/** The start of the local calendar day that contains `time`. */
export function getDayStart(time: number): number {
  return startOfDay(time).getTime();
}

export function getNextDayStart(time: number): number {
  return getDayStart(addDays(time, 1).getTime());
}

export function splitAtMidnight({ startedAt, endedAt }: TimeRange): TimeRange[] {
  const midnight = getNextDayStart(startedAt);
  if (endedAt <= midnight) return [{ startedAt, endedAt }];
  return [{ startedAt, endedAt: midnight }, ...splitAtMidnight({ startedAt: midnight, endedAt })];
}

/** From the start of the sixth day before `time` to the end of its day. */
export function getRecentDaysRange(time: number): TimeRange {
  const startedAt = getDayStart(subDays(time, RECENT_DAY_COUNT - 1).getTime());
  return { startedAt, endedAt: getNextDayStart(time) };
}

/** The day of `time` and the six before it, oldest first. */
export function sumRecentDays(
  sessions: Pick<StudySession, "startedAt" | "seconds">[],
  time: number,
): StudyDay[] {
  return range(RECENT_DAY_COUNT).map((dayIndex) => {
    const dayStart = getDayStart(subDays(time, RECENT_DAY_COUNT - 1 - dayIndex).getTime());
    const daySessions = sessions.filter((session) => getDayStart(session.startedAt) === dayStart);
    return { dayStart, seconds: sumBy(daySessions, (session) => session.seconds) };
  });
}
