import { createAudioPlayer, createAudioPlaylist, setAudioModeAsync } from "expo-audio";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export type PlaybackApis = {
  createAudioPlaylist: typeof createAudioPlaylist;
  createAudioPlayer: typeof createAudioPlayer;
  setAudioMode: typeof setAudioModeAsync;
  activateKeepAwake: (tag: string) => Promise<void>;
  deactivateKeepAwake: (tag: string) => Promise<void>;
};

export function createPlaybackApis(): PlaybackApis {
  return {
    createAudioPlaylist,
    createAudioPlayer,
    setAudioMode: setAudioModeAsync,
    activateKeepAwake: activateKeepAwakeAsync,
    deactivateKeepAwake,
  };
}
