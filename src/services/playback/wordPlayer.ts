import type { AudioStatus } from "expo-audio";

import type { Book } from "@/src/domain/book";
import type { PlayerStore } from "@/src/stores/playerStore";

import type { PlaybackApis } from "./playbackApis";

/** A player that is refused audio focus, as during a call, sends no event. */
const START_TIMEOUT_MS = 5000;
const UPDATE_INTERVAL_MS = 100;
/** iOS reports a stop this close to the end before it reports `didJustFinish`. */
const END_TOLERANCE_SECONDS = 0.05;

export type WordPlaybackResult = "finished" | "interrupted" | "failed";

type Dependencies = {
  book: Book;
  playerStore: PlayerStore;
  createAudioPlayer: PlaybackApis["createAudioPlayer"];
  pauseLesson: () => void;
};

export type WordPlayer = ReturnType<typeof createWordPlayer>;

/**
 * Plays bundled word and example audio, one at a time. Each gets a player of its own, which is then
 * released: on Android a player owns a media session that can capture the headphone buttons.
 */
export function createWordPlayer({
  book,
  playerStore,
  createAudioPlayer,
  pauseLesson,
}: Dependencies) {
  let endPlayback: ((result: WordPlaybackResult) => void) | null = null;

  const stop = () => endPlayback?.("interrupted");

  playerStore.subscribe(({ status }, previousState) => {
    if (status === "playing" && previousState.status !== "playing") stop();
  });

  function startPlayer(audioKey: string, onEnd: (result: WordPlaybackResult) => void): void {
    const player = createAudioPlayer(book.getWordAudio(audioKey), {
      updateInterval: UPDATE_INTERVAL_MS,
      keepAudioSessionActive: true,
    });
    const startTimer = setTimeout(() => endPlayback?.("failed"), START_TIMEOUT_MS);
    const subscription = player.addListener("playbackStatusUpdate", (status) => {
      if (status.currentTime > 0) clearTimeout(startTimer);
      const result = findResult(status);
      if (result) endPlayback?.(result);
    });

    endPlayback = (result) => {
      endPlayback = null;
      clearTimeout(startTimer);
      subscription.remove();
      player.pause();
      player.release();
      playerStore.setState({ wordAudioKey: null });
      onEnd(result);
    };
    player.play();
    playerStore.setState({ wordAudioKey: audioKey });
  }

  return {
    /** Pauses the lesson and replaces the previous word. Resolves when the audio ends. */
    play(audioKey: string): Promise<WordPlaybackResult> {
      stop();
      pauseLesson();
      return new Promise<WordPlaybackResult>((resolve) => startPlayer(audioKey, resolve)).catch(
        (error) => {
          console.warn(`Playing audioKey "${audioKey}" failed`, error);
          endPlayback?.("failed");
          return "failed";
        },
      );
    },
    stop,
  };
}

function findResult(status: AudioStatus): WordPlaybackResult | null {
  if (status.error) return "failed";
  if (status.didJustFinish) return "finished";
  if (status.playing || status.isBuffering || status.currentTime === 0) return null;
  return status.duration - status.currentTime < END_TOLERANCE_SECONDS ? "finished" : "interrupted";
}
