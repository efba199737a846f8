import { formatDuration } from "date-fns/formatDuration";

import { formatTime } from "./alignment/formatTime";
import { probeDurationMs } from "./signal/ffmpeg";

export const MAX_LESSON_RECORDING_MS = 30 * 60_000;
export const MAX_CLIP_RECORDING_MS = 30_000;
const MIN_RECORDING_MS = 100;

/** Returns why the file cannot be used, or null. Decodes nothing, so a long file is refused at once. */
export async function validateRecording(
  filePath: string,
  maxDurationMs: number,
): Promise<string | null> {
  const durationMs = await probeDurationMs(filePath);
  if (durationMs === null || durationMs < MIN_RECORDING_MS) {
    return "the file holds no readable audio; export it again as MP3, M4A, WAV or FLAC";
  }
  if (durationMs > maxDurationMs) {
    const limit = formatDuration({
      minutes: Math.floor(maxDurationMs / 60_000),
      seconds: (maxDurationMs / 1000) % 60,
    });
    return `duration ${formatTime(durationMs)} exceeds the limit of ${limit}`;
  }
  return null;
}
