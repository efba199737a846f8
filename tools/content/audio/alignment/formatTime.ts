/** Gives both the position that an audio player shows and the value that sentences.csv takes. */
export function formatTime(timeMs: number): string {
  const seconds = (Math.floor((timeMs % 60_000) / 100) / 10).toFixed(1).padStart(4, "0");
  return `${Math.floor(timeMs / 60_000)}:${seconds} (${timeMs} ms)`;
}
