import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { hashFile } from "./digests";
import type { AudioInput, AudioProblem, SentenceInput } from "./types";

const RECORDING_EXTENSIONS = [".mp3", ".m4a", ".wav", ".flac"];
const CLIP_SUBDIRECTORY = "words";

/** `file` is relative to the content directory, for messages. */
export type Recording = { path: string; file: string; sha256: string };

export type RecordingIndex = {
  byLessonId: Map<string, Recording>;
  byClipKey: Map<string, Recording>;
  problems: AudioProblem[];
};

export async function findRecordings(input: AudioInput): Promise<RecordingIndex> {
  const problems: AudioProblem[] = [];

  async function indexDirectory(subdirectory: string, names: string[], nameKind: string) {
    const expectedNames = new Set(names);
    const recordings = new Map<string, Recording>();
    const directory = path.join(input.recordingsDirectory, subdirectory);
    for (const fileName of await listVisibleFiles(directory)) {
      const { name, ext } = path.parse(fileName.toLowerCase());
      const filePath = path.join(directory, fileName);
      const file = path.relative(path.dirname(input.recordingsDirectory), filePath);
      const addProblem = (message: string) => problems.push({ file, row: null, message });
      if (!RECORDING_EXTENSIONS.includes(ext)) {
        if (expectedNames.has(name) && ext !== ".txt") {
          addProblem(`extension "${ext}" must be one of ${RECORDING_EXTENSIONS.join(", ")}`);
        }
      } else if (!expectedNames.has(name)) {
        addProblem(`base name "${name}" matches no ${nameKind}`);
      } else if (recordings.has(name)) {
        addProblem(`${recordings.get(name)?.file} is also a recording of "${name}"; keep one`);
      } else {
        recordings.set(name, { path: filePath, file, sha256: await hashFile(filePath) });
      }
    }
    return recordings;
  }

  const lessonIds = input.lessons.map(({ id }) => id);
  const clipKeys = input.clips.map(({ audioKey }) => audioKey);
  const byLessonId = await indexDirectory("", lessonIds, "id in lessons.csv");
  const byClipKey = await indexDirectory(CLIP_SUBDIRECTORY, clipKeys, "word or example audioKey");
  for (const { id, sentences } of input.lessons.filter((lesson) => !byLessonId.has(lesson.id))) {
    for (const { row } of sentences.filter(hasCorrection)) {
      const message = `speechStartMs and speechEndMs need a recording, and lesson "${id}" has none`;
      problems.push({ file: "sentences.csv", row, message });
    }
  }
  return { byLessonId, byClipKey, problems };
}

function hasCorrection({ speechStartMs, speechEndMs }: SentenceInput): boolean {
  return speechStartMs !== null || speechEndMs !== null;
}

async function listVisibleFiles(directory: string): Promise<string[]> {
  if (!existsSync(directory)) return [];
  const entries = await readdir(directory, { withFileTypes: true });
  return entries
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith("."))
    .map(({ name }) => name)
    .sort();
}
