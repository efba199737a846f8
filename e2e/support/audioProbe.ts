import type { Page } from "@playwright/test";

/** One uninterrupted run of an audio element. Times are from `performance.now()`. */
type AudioRun = {
  durationMs: number;
  preservesPitch: boolean;
  startTime: number;
  /** Null unless the run reached the end of its audio. */
  endTime: number | null;
};

declare global {
  interface Window {
    audioProbe: {
      runs: AudioRun[];
      elements: Set<HTMLMediaElement>;
      handlers: Map<MediaSessionAction, MediaSessionActionHandler | null>;
    };
  }
}

/** Observes the page's real audio elements and media session. Call it before opening the app. */
export async function installAudioProbe(page: Page) {
  await page.addInitScript(() => {
    const probe: Window["audioProbe"] = { runs: [], elements: new Set(), handlers: new Map() };
    window.audioProbe = probe;

    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      if (!probe.elements.has(this)) {
        probe.elements.add(this);
        let run: AudioRun;
        this.addEventListener("playing", ({ timeStamp }) => {
          const durationMs = Math.round(this.duration * 1000);
          const { preservesPitch } = this;
          run = { durationMs, preservesPitch, startTime: timeStamp, endTime: null };
          probe.runs.push(run);
        });
        this.addEventListener("ended", ({ timeStamp }) => (run.endTime = timeStamp), true);
      }
      return play.call(this);
    };

    const { setActionHandler } = MediaSession.prototype;
    MediaSession.prototype.setActionHandler = function (action, handler) {
      probe.handlers.set(action, handler);
      setActionHandler.call(this, action, handler);
    };
  });

  return {
    listRuns: () => page.evaluate(() => window.audioProbe.runs),

    /** The duration of each element whose clock is running. It tells one sentence from another. */
    listAudibleDurationsMs: () =>
      page.evaluate(() =>
        [...window.audioProbe.elements]
          .filter((element) => !element.paused && element.currentTime > 0)
          .map((element) => Math.round(element.duration * 1000)),
      ),

    /** As a headphone button or the lock screen would. */
    pressMediaKey: (action: MediaSessionAction) =>
      page.evaluate((action) => window.audioProbe.handlers.get(action)?.({ action }), action),
  };
}
