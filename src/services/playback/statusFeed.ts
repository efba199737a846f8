import type { PlayerStore } from "@/src/stores/playerStore";

type PlaybackStatusEvent = { isPlaying: boolean; lessonId: string | null };

type StatusListener = (event: PlaybackStatusEvent) => void;

export type StatusFeed = ReturnType<typeof createStatusFeed>;

/** Reports each playlist status and each start or stop. It keeps firing in the background. */
export function createStatusFeed(playerStore: PlayerStore) {
  const listeners = new Set<StatusListener>();

  function emitStatus(): void {
    const { status, lessonId } = playerStore.getState();
    listeners.forEach((listener) => listener({ isPlaying: status === "playing", lessonId }));
  }

  playerStore.subscribe(({ status, lessonId }, previousState) => {
    if (status !== previousState.status || lessonId !== previousState.lessonId) emitStatus();
  });

  return {
    emitStatus,
    subscribe(listener: StatusListener): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
