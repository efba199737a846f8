import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import { formatRecords } from "../formatRecords";

export const LESSON_MANIFEST_NAME = "manifest.json";
export const CLIP_MANIFEST_NAME = "clips.json";

const timeRangeSchema = z.object({ startMs: z.int(), endMs: z.int() });

const lessonRecordSchema = z.object({
  id: z.string(),
  audioKey: z.string(),
  audioVersion: z.int(),
  sha256: z.string(),
  timingHash: z.string(),
  sourceHash: z.string(),
  byteLength: z.int(),
  durationMs: z.int(),
  isRecorded: z.boolean(),
  sentences: z.array(
    timeRangeSchema.extend({
      speechStartMs: z.int(),
      speechEndMs: z.int(),
      words: z.array(timeRangeSchema),
    }),
  ),
});

const lessonManifestSchema = z.object({
  lessons: z.array(lessonRecordSchema),
  /** The last `audioVersion` of each removed `audioKey`, since a published version is never reused. */
  retiredVersions: z.record(z.string(), z.int()),
});

const clipRecordSchema = z.object({
  audioKey: z.string(),
  sourceHash: z.string(),
  sha256: z.string(),
  isRecorded: z.boolean(),
});

const clipManifestSchema = z.object({ clips: z.array(clipRecordSchema) });

export type LessonRecord = z.infer<typeof lessonRecordSchema>;
export type LessonManifest = z.infer<typeof lessonManifestSchema>;
export type ClipRecord = z.infer<typeof clipRecordSchema>;
export type ClipManifest = z.infer<typeof clipManifestSchema>;

export function readLessonManifest(directory: string): Promise<LessonManifest> {
  const emptyManifest = { lessons: [], retiredVersions: {} };
  return readManifest(
    path.join(directory, LESSON_MANIFEST_NAME),
    lessonManifestSchema,
    emptyManifest,
  );
}

export function readClipManifest(directory: string): Promise<ClipManifest> {
  return readManifest(path.join(directory, CLIP_MANIFEST_NAME), clipManifestSchema, { clips: [] });
}

async function readManifest<T>(
  filePath: string,
  schema: z.ZodType<T>,
  emptyManifest: T,
): Promise<T> {
  if (!existsSync(filePath)) return emptyManifest;
  try {
    return schema.parse(JSON.parse(await readFile(filePath, "utf8")));
  } catch (cause) {
    throw new Error(`manifest "${filePath}" is invalid; restore it from version control`, {
      cause,
    });
  }
}

export function formatLessonManifest({ lessons, retiredVersions }: LessonManifest): string {
  const records = formatRecords(lessons.map((lesson) => lessonRecordSchema.parse(lesson)));
  return `{"lessons":${records},\n"retiredVersions":${JSON.stringify(retiredVersions)}}\n`;
}

export function formatClipManifest({ clips }: ClipManifest): string {
  return `{"clips":${formatRecords(clips.map((clip) => clipRecordSchema.parse(clip)))}}\n`;
}
