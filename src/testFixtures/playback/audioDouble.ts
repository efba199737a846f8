import { AndroidPlaylistDouble } from "./AndroidPlaylistDouble";
import { IosPlaylistDouble } from "./IosPlaylistDouble";
import { createWordPlayerDouble } from "./wordPlayerDouble";

export const PLATFORMS = ["ios", "android"];

/** Stands in for expo-audio and expo-keep-awake. Nothing plays until `advanceTime` is called. */
export function createAudioDouble({ platform = "ios", readUri }) {
  const Playlist = platform === "ios" ? IosPlaylistDouble : AndroidPlaylistDouble;
  const playlists = new Set();
  const players = new Set();
  const keepAwakeTags = new Set();

  const listPlaylists = () => [...playlists].filter((playlist) => !playlist.isReleased);

  /** On Android an allocated player's media session can capture the headphone buttons. */
  const findRemoteTarget = () =>
    platform === "android" && players.size > 0
      ? undefined
      : listPlaylists().find((playlist) => playlist.lockScreenMetadata);

  const audio = {
    audioMode: null,
    /** The word players that have not been released. */
    players,
    listPlaylists,
    getPlaylist: () => listPlaylists()[0],
    isKeptAwake: () => keepAwakeTags.size > 0,

    advanceTime: (elapsedMs) =>
      [...listPlaylists(), ...players].forEach((player) => player.advanceTime(elapsedMs)),

    /** A call or an unplugged headphone. With the patch, the end of a call does nothing. */
    interrupt: () => [...listPlaylists(), ...players].forEach((player) => player.pause()),

    pressPlayPause() {
      const playlist = findRemoteTarget();
      if (playlist?.isAudible) playlist.pause();
      else playlist?.play();
    },
    pressNext: () => findRemoteTarget()?.pressNext(),
    pressPrevious: () => findRemoteTarget()?.pressPrevious(),

    deviceApis: {
      createAudioPlayer(source, options) {
        const onRelease = () => players.delete(player);
        const player = createWordPlayerDouble({ platform, source, options, onRelease });
        players.add(player);
        return player;
      },
      createAudioPlaylist(options) {
        const playlist = new Playlist(options, readUri);
        playlists.add(playlist);
        return playlist;
      },
      setAudioMode: async (audioMode) => void (audio.audioMode = audioMode),
      activateKeepAwake: async (tag) => void keepAwakeTags.add(tag),
      deactivateKeepAwake: async (tag) => void keepAwakeTags.delete(tag),
    },
  };
  return audio;
}
