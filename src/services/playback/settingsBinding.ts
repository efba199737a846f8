import type { PlayerStore } from "@/src/stores/playerStore";
import type { SettingsStore } from "@/src/stores/settingsStore";

import type { ClipPlaylist } from "./clipPlaylist";
import type { Transport } from "./transport";

type Dependencies = {
  transport: Transport;
  playlist: ClipPlaylist;
  playerStore: PlayerStore;
  settingsStore: SettingsStore;
};

/** Applies each change of speed, play mode and purchase to whatever is playing. */
export function bindSettings({ transport, playlist, playerStore, settingsStore }: Dependencies) {
  function applyPlayMode(): void {
    transport.setPlayModeOverride(null);
    if (transport.countQueuedLessons() > 1) transport.rebuildPlaylist();
  }

  // `unlocked` returns to false when saving a purchase fails.
  function applyAccess(): void {
    const { lessonId } = playerStore.getState();
    if (lessonId === null || transport.isLocked(lessonId)) transport.stopPlayback();
    else if (settingsStore.getState().playMode === "bookLoop") transport.rebuildPlaylist();
  }

  playlist.setRate(settingsStore.getState().speed);
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.speed !== previousSettings.speed) playlist.setRate(settings.speed);
    if (settings.playMode !== previousSettings.playMode) applyPlayMode();
    if (settings.unlocked !== previousSettings.unlocked) applyAccess();
  });
}
