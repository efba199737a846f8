import { once } from "es-toolkit/function/once";

import { buildAudioClip, getClipByteLength } from "@/src/domain/audioClip";
import type { Book } from "@/src/domain/book";
import { getClipLayout, type ClipLayout, type RepeatCount } from "@/src/domain/clipLayout";
import type { Sentence } from "@/src/domain/content";
import type { FileDirectory } from "@/src/services/downloads/audioFileStore";
import type { CachedAudio } from "@/src/services/downloads/lessonAudioCache";
import type { LessonDownloader } from "@/src/services/downloads/lessonDownloader";

/** One track of the playlist. */
export type Clip = { sentence: Sentence; layout: ClipLayout; uri: string };

type ClipFile = { name: string; layout: ClipLayout };

type PreparedLesson = { audio: CachedAudio; repeatCount: RepeatCount | null; clips: Clip[] };

type Dependencies = {
  book: Book;
  directory: FileDirectory;
  downloader: LessonDownloader;
  getRepeatCount: () => RepeatCount | null;
};

export type ClipCache = ReturnType<typeof createClipCache>;

/** Cuts a lesson's audio into one file for each sentence, for the current repeat count. */
export function createClipCache({ book, directory, downloader, getRepeatCount }: Dependencies) {
  const preparedByLessonId = new Map<string, PreparedLesson>();
  const loadsByKey = new Map<string, Promise<Clip[] | null>>();
  const usedNames = new Set<string>();

  /** Shadowing clips are several times larger, so they are kept only until the next launch. */
  const deleteObsoleteFiles = once(async () => {
    const prefixes = book.lessons.flatMap((lesson) => {
      const audio = downloader.findAudio(lesson.id);
      return audio ? [getNamePrefix(audio, null)] : [];
    });
    await deleteFiles(
      (name) => !usedNames.has(name) && !prefixes.some((prefix) => name.startsWith(prefix)),
    ).catch((error) => console.warn("Deleting obsolete clips failed", error));
  });

  async function deleteFiles(isMatch: (name: string) => boolean): Promise<void> {
    await Promise.all((await directory.listNames()).filter(isMatch).map(directory.deleteFile));
  }

  function findClips(lessonId: string, repeatCount = getRepeatCount()): Clip[] | undefined {
    const prepared = preparedByLessonId.get(lessonId);
    if (!prepared || prepared.audio !== downloader.findAudio(lessonId)) return undefined;
    return prepared.repeatCount === repeatCount ? prepared.clips : undefined;
  }

  async function listInvalidFiles(files: ClipFile[]): Promise<ClipFile[]> {
    const byteLengths = await Promise.all(files.map(({ name }) => directory.getByteLength(name)));
    return files.filter(({ layout }, index) => byteLengths[index] !== getClipByteLength(layout));
  }

  /** Null when the download fails, or the lesson's file turns out to be lost or damaged. */
  async function prepareClips(lessonId: string, repeatCount: RepeatCount | null) {
    const audio = await downloader.ensureAudio(lessonId);
    if (!audio) return null;
    const files = book.getSentences(lessonId).map((sentence) => ({
      name: `${getNamePrefix(audio, repeatCount)}${sentence.order}.mp3`,
      layout: getClipLayout(sentence, repeatCount),
    }));
    files.forEach(({ name }) => usedNames.add(name));

    const invalidFiles = await listInvalidFiles(files);
    const preparedClips = findClips(lessonId, repeatCount);
    if (invalidFiles.length === 0 && preparedClips) return preparedClips;
    if (invalidFiles.length > 0) {
      const bytes = await downloader.readAudio(lessonId, audio);
      if (!bytes) return null;
      await deleteObsoleteFiles();
      await Promise.all(
        invalidFiles.map(({ name, layout }) =>
          directory.writeFile(name, buildAudioClip(bytes, layout)),
        ),
      );
    }

    const clips = await Promise.all(files.map(resolveClip));
    if (repeatCount === getRepeatCount()) {
      preparedByLessonId.set(lessonId, { audio, repeatCount, clips });
    }
    return clips;
  }

  async function resolveClip({ name, layout }: ClipFile): Promise<Clip> {
    return { sentence: layout.sentence, layout, uri: await directory.getUri(name) };
  }

  async function prepareClipsOrDownloadAgain(lessonId: string, repeatCount: RepeatCount | null) {
    const wasCached = downloader.findAudio(lessonId) !== undefined;
    const clips = await prepareClips(lessonId, repeatCount);
    return clips === null && wasCached ? prepareClips(lessonId, repeatCount) : clips;
  }

  return {
    /** The clips of the last `loadClips`, if they are still current. */
    findClips: (lessonId: string) => findClips(lessonId),

    /** Downloads the lesson if needed. Null when that fails; rejects when a clip cannot be written. */
    loadClips(lessonId: string): Promise<Clip[] | null> {
      const repeatCount = getRepeatCount();
      const key = `${lessonId}:${repeatCount}`;
      const load =
        loadsByKey.get(key) ??
        prepareClipsOrDownloadAgain(lessonId, repeatCount).finally(() => loadsByKey.delete(key));
      loadsByKey.set(key, load);
      return load;
    },

    async deleteClips(lessonId: string): Promise<void> {
      preparedByLessonId.delete(lessonId);
      await deleteFiles((name) => name.startsWith(`${lessonId}.`));
    },
  };
}

function getNamePrefix(audio: CachedAudio, repeatCount: RepeatCount | null): string {
  return `${audio.fileName.replace(/mp3$/, "")}r${repeatCount ?? 0}.`;
}
