import { omit } from "es-toolkit/object/omit";

import type { AudioVersion } from "@/src/domain/audioVersion";
import type { Lesson } from "@/src/domain/content";
import type { SettingsStore } from "@/src/stores/settingsStore";

import type { FileDirectory } from "./audioFileStore";

const DIGEST_PREFIX_LENGTH = 16;

export type CachedAudio = {
  fileName: string;
  audioVersion: number;
  byteLength: number;
};

type Dependencies = {
  lessons: Lesson[];
  directory: FileDirectory;
  settingsStore: SettingsStore;
  computeSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<string>;
};

export type LessonAudioCache = Awaited<ReturnType<typeof openLessonAudioCache>>;

/**
 * A lesson is cached when Settings.audioCache names a version, and that version's file exists and
 * was downloaded for the bundled timings.
 */
export async function openLessonAudioCache(dependencies: Dependencies) {
  const { directory, settingsStore, computeSha256 } = dependencies;
  const cachedAudioByLessonId = await indexFiles(dependencies);

  async function deleteAudio(lessonId: string): Promise<void> {
    const audio = cachedAudioByLessonId.get(lessonId);
    if (!audio) return;
    await directory.deleteFile(audio.fileName);
    cachedAudioByLessonId.delete(lessonId);
    const { audioCache, updateSettings } = settingsStore.getState();
    await updateSettings({ audioCache: omit(audioCache, [lessonId]) });
  }

  return {
    find: (lessonId: string) => cachedAudioByLessonId.get(lessonId),

    deleteAudio,

    /** Null when the file has been deleted or no longer matches its digest. */
    async read({ fileName }: CachedAudio): Promise<Uint8Array | null> {
      const bytes = await directory.readFile(fileName);
      if (!bytes) return null;
      return fileName.endsWith(getFileNameSuffix(await computeSha256(bytes))) ? bytes : null;
    },

    /** The previous version is deleted last, so that an interruption leaves one complete version. */
    async save(
      lesson: Lesson,
      { audioVersion, sha256 }: AudioVersion,
      bytes: Uint8Array<ArrayBuffer>,
    ) {
      const previousAudio = cachedAudioByLessonId.get(lesson.id);
      const fileName = getFileNamePrefix(lesson, audioVersion) + getFileNameSuffix(sha256);
      await directory.writeFile(fileName, bytes);
      const { audioCache, updateSettings } = settingsStore.getState();
      await updateSettings({ audioCache: { ...audioCache, [lesson.id]: audioVersion } });
      cachedAudioByLessonId.set(lesson.id, { fileName, audioVersion, byteLength: bytes.length });
      if (previousAudio && previousAudio.fileName !== fileName) {
        await directory.deleteFile(previousAudio.fileName);
      }
    },
  };
}

/** Also deletes every other file: an interrupted download, or audio for earlier timings. */
async function indexFiles({ lessons, directory, settingsStore }: Dependencies) {
  const { audioCache } = settingsStore.getState();
  const unindexedNames = new Set(await directory.listNames());
  const cachedAudioByLessonId = new Map<string, CachedAudio>();

  const indexLesson = async (lesson: Lesson) => {
    const audioVersion = audioCache[lesson.id];
    if (audioVersion === undefined) return;
    const prefix = getFileNamePrefix(lesson, audioVersion);
    const fileName = [...unindexedNames].find(
      (name) => name.startsWith(prefix) && name.endsWith(".mp3"),
    );
    if (fileName === undefined) return;
    unindexedNames.delete(fileName);
    const byteLength = (await directory.getByteLength(fileName)) ?? 0;
    cachedAudioByLessonId.set(lesson.id, { fileName, audioVersion, byteLength });
  };

  await Promise.all(lessons.map(indexLesson));
  await Promise.all([...unindexedNames].map(directory.deleteFile));
  return cachedAudioByLessonId;
}

function getFileNamePrefix(lesson: Lesson, audioVersion: number): string {
  return `${lesson.id}.v${audioVersion}.${lesson.timingHash.slice(0, DIGEST_PREFIX_LENGTH)}.`;
}

function getFileNameSuffix(sha256: string): string {
  return `${sha256.slice(0, DIGEST_PREFIX_LENGTH)}.mp3`;
}
