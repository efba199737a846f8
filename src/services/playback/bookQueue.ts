import type { Book } from "@/src/domain/book";
import { listFollowingLessons } from "@/src/domain/playOrder";
import type { SettingsStore } from "@/src/stores/settingsStore";

import type { Clip, ClipCache } from "./clipCache";
import type { ClipPlaylist } from "./clipPlaylist";

type Dependencies = {
  book: Book;
  playlist: ClipPlaylist;
  clipCache: ClipCache;
  settingsStore: SettingsStore;
  isCached: (lessonId: string) => boolean;
  onBookQueued: () => void;
};

/** One attempt to extend the playlist as it was when it held `clips`. */
type Extension = { clips: Clip[]; promise: Promise<void>; isBookQueued: boolean };

/**
 * Extends the playlist one lesson at a time for bookLoop. Each lesson is queued once, and the
 * playlist then loops natively, so it never grows beyond the book.
 */
export function createBookQueue(dependencies: Dependencies) {
  const { book, playlist, clipCache, settingsStore, isCached } = dependencies;
  let extension: Extension | null = null;

  /** Only the next lesson is downloaded. Null when no lesson outside `clips` can be played. */
  async function loadNextClips(clips: Clip[]): Promise<Clip[] | null> {
    const firstClip = clips[0];
    const lastClip = clips.at(-1);
    if (!firstClip || !lastClip) return null;
    const access = { isUnlocked: settingsStore.getState().unlocked };
    const lessons = listFollowingLessons(book.lessons, lastClip.sentence.lessonId, access);

    for (const [index, { id }] of lessons.entries()) {
      if (id === firstClip.sentence.lessonId) break;
      if (index > 0 && !isCached(id)) continue;
      const nextClips = await clipCache.loadClips(id).catch((error) => {
        console.warn(`Preparing clips of lessonId "${id}" failed`, error);
        return null;
      });
      if (nextClips) return nextClips;
    }
    return null;
  }

  function startExtension(clips: Clip[]): Extension {
    const promise = loadNextClips(clips).then((nextClips) => {
      if (extension?.promise !== promise || playlist.getClips() !== clips) return;
      if (nextClips) return playlist.appendClips(nextClips);
      extension.isBookQueued = true;
      dependencies.onBookQueued();
    });
    return { clips, promise, isBookQueued: false };
  }

  return {
    /** Resolves once a lesson follows `lessonId` in the playlist, or none can. */
    async queueLessonAfter(lessonId: string): Promise<void> {
      const clips = playlist.getClips();
      if (clips.at(-1)?.sentence.lessonId !== lessonId) return;
      if (extension?.clips !== clips) extension = startExtension(clips);
      await extension.promise;
    },

    isBookQueued: () => extension?.clips === playlist.getClips() && extension.isBookQueued,

    /** Abandons the running extension, and lets a skipped lesson be tried again. */
    reset: () => void (extension = null),
  };
}
