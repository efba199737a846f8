import { millisecondsInMinute } from "date-fns/constants";

export const SLEEP_TIMER_OPTIONS = [10, 20, 30, "endOfLesson"] as const;
export type SleepTimerOption = (typeof SLEEP_TIMER_OPTIONS)[number];

/** `deadline` is in milliseconds since the Unix epoch, and null for "endOfLesson". */
export type SleepTimer = { option: SleepTimerOption; deadline: number | null };

export function createSleepTimer(option: SleepTimerOption, time: number): SleepTimer {
  const deadline = option === "endOfLesson" ? null : time + option * millisecondsInMinute;
  return { option, deadline };
}

/** Whether playback stops when the current sentence ends. */
export function isSleepTimerDue(
  { deadline }: SleepTimer,
  { time, isLastSentence }: { time: number; isLastSentence: boolean },
): boolean {
  return deadline === null ? isLastSentence : time >= deadline;
}

export function getRemainingMinutes({ deadline }: SleepTimer, time: number): number | null {
  if (deadline === null) return null;
  return Math.max(0, Math.ceil((deadline - time) / millisecondsInMinute));
}
