import { getRequiredAt } from "../../collections";
import type { TimeRange } from "../types";
import { formatTime } from "./formatTime";
import type { AlignmentProblem } from "./types";

const MAX_PROBLEM_RATIO = 0.5;
const MAX_ITEMIZED_COUNT = 3;

/** When most sentences fail the cause is the file, so only the first of them is described. */
export function describeProblems(
  problems: AlignmentProblem[],
  texts: string[],
): { sentenceIndex: number; message: string }[] {
  const descriptions = problems.map(({ sentenceIndex, timeMs, reason }) => ({
    sentenceIndex,
    message: `sentence ${sentenceIndex + 1} "${getRequiredAt(texts, sentenceIndex)}" at ${formatTime(timeMs)}: ${reason}`,
  }));
  if (problems.length <= Math.max(MAX_ITEMIZED_COUNT, texts.length * MAX_PROBLEM_RATIO)) {
    return descriptions;
  }
  const { sentenceIndex, message } = getRequiredAt(descriptions, 0);
  const summary = `${problems.length} of ${texts.length} sentences fail, so check that this is the right recording`;
  return [{ sentenceIndex, message: `${message}; ${summary}` }];
}

export function describeIgnoredRange({ startMs, endMs }: TimeRange): string {
  return `sound from ${formatTime(startMs)} to ${formatTime(endMs)} is not in the text, and was ignored`;
}
