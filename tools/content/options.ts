import path from "node:path";

/** The options of `build` and `check`. Directories are absolute paths. */
export type BookOptions = {
  contentDirectory: string;
  outputDirectory: string;
  wordAudioDirectory: string;
  encoding: string;
  /** Overrides `encoding`, by file name. */
  tableEncoding: Record<string, string>;
};

export function getLessonAudioDirectory(contentDirectory: string): string {
  return path.join(contentDirectory, "audio");
}

export function getRecordingsDirectory(contentDirectory: string): string {
  return path.join(contentDirectory, "recordings");
}
