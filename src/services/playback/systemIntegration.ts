import type { Book } from "@/src/domain/book";
import type { PlayerStore } from "@/src/stores/playerStore";

import type { ClipPlaylist } from "./clipPlaylist";
import type { PlaybackApis } from "./playbackApis";

/** iOS resets each field that is omitted. */
export function configureAudioMode({ setAudioMode }: PlaybackApis): void {
  setAudioMode({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "doNotMixPersistent",
  }).catch((error) => console.warn("Setting the audio mode failed", error));
}

/**
 * The first lesson is always chosen in the foreground, where Android allows the registration.
 * Without it, Android ends background audio after about three minutes.
 */
export function bindLockScreen(book: Book, playerStore: PlayerStore, playlist: ClipPlaylist): void {
  playerStore.subscribe(({ lessonId }, previousState) => {
    if (lessonId === previousState.lessonId) return;
    if (lessonId === null) return playlist.setLockScreenMetadata(null);
    const { title, titleZh } = book.getLesson(lessonId);
    playlist.setLockScreenMetadata({ title, artist: titleZh, albumTitle: book.info.titleEn });
  });
}
