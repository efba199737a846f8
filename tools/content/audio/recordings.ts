import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import path from "node:path";

import { hashFile } from "./digests";
import type { AudioInput, AudioProblem, SentenceInput } from "./types";
import { MAX_LESSON_RECORDING_MS, validateRecording } from "./validateRecording";

const RECORDING_EXTENSIONS = [".mp3", ".m4a", ".wav", ".flac"];
const LESSON_FILES = { subdirectory: "", nameDescription: "id in lessons.csv" };
const CLIP_FILES = { subdirectory: "words", nameDescription: "word or example audioKey" };

/** `file` is relative to the content directory, for messages. */
export type Recording = { path: string; file: string; sha256: string };

export type RecordingIndex = {
  byLessonId: Map<string, Recording>;
  byClipKey: Map<string, Recording>;
  problems: AudioProblem[];
};

export async function findRecordings(input: AudioInput): Promise<RecordingIndex> {
  const { recordingsDirectory } = input;
  const problems: AudioProblem[] = [];
  const lessonIds = input.lessons.map(({ id }) => id);
  const clipKeys = input.clips.map(({ audioKey }) => audioKey);
  const byLessonId = await indexDirectory(recordingsDirectory, LESSON_FILES, lessonIds, problems);
  const byClipKey = await indexDirectory(recordingsDirectory, CLIP_FILES, clipKeys, problems);
  for (const { id, sentences } of input.lessons.filter((lesson) => !byLessonId.has(lesson.id))) {
    for (const { row } of sentences.filter(hasCorrection)) {
      const message = `speechStartMs and speechEndMs need a recording, and lesson "${id}" has none`;
      problems.push({ file: "sentences.csv", row, message });
    }
  }
  return { byLessonId, byClipKey, problems };
}

/** Checks names, formats and durations, which unlike alignment needs no valid dictionary. */
export async function validateLessonRecordings(
  recordingsDirectory: string,
  lessonIds: string[],
): Promise<AudioProblem[]> {
  const problems: AudioProblem[] = [];
  const recordings = await indexDirectory(recordingsDirectory, LESSON_FILES, lessonIds, problems);
  for (const recording of recordings.values()) {
    const message = await validateRecording(recording.path, MAX_LESSON_RECORDING_MS);
    if (message) problems.push({ file: recording.file, row: null, message });
  }
  return problems;
}

/** Returns the recording of each of `names`, and appends to `problems` for every other one. */
async function indexDirectory(
  recordingsDirectory: string,
  { subdirectory, nameDescription }: typeof LESSON_FILES,
  names: string[],
  problems: AudioProblem[],
): Promise<Map<string, Recording>> {
  const expectedNames = new Set(names);
  const recordings = new Map<string, Recording>();
  const directory = path.join(recordingsDirectory, subdirectory);
  for (const fileName of await listVisibleFiles(directory)) {
    const { name, ext } = path.parse(fileName.toLowerCase());
    const filePath = path.join(directory, fileName);
    const file = path.relative(path.dirname(recordingsDirectory), filePath);
    const addProblem = (message: string) => problems.push({ file, row: null, message });
    if (!RECORDING_EXTENSIONS.includes(ext)) {
      if (expectedNames.has(name) && ext !== ".txt") {
        addProblem(`extension "${ext}" must be one of ${RECORDING_EXTENSIONS.join(", ")}`);
      }
    } else if (!expectedNames.has(name)) {
      addProblem(`base name "${name}" matches no ${nameDescription}`);
    } else if (recordings.has(name)) {
      addProblem(`${recordings.get(name)?.file} is also a recording of "${name}"; keep one`);
    } else {
      recordings.set(name, { path: filePath, file, sha256: await hashFile(filePath) });
    }
  }
  return recordings;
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
