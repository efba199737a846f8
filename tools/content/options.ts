import path from "node:path";

/** The options of `build` and `check`. Directories are absolute paths. */
export type BookOptions = {
  contentDirectory: string;
  outputDirectory: string;
  wordAudioDirectory: string;
  encoding: string;
};

export function getLessonAudioDirectory(contentDirectory: string): string {
  return path.join(contentDirectory, "audio");
}
