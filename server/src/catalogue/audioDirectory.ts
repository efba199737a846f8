import { hash } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { z } from "zod";
import { catalogueLessonSchema, type CatalogueLesson } from "./schemas.ts";

export type LessonAudio = CatalogueLesson & { bytes: Buffer<ArrayBuffer> };

const manifestSchema = z.object({
  lessons: z
    .array(catalogueLessonSchema)
    .min(1)
    .superRefine((lessons, context) => {
      lessons.forEach(({ id }, index) => {
        if (lessons.findIndex((lesson) => lesson.id === id) < index) {
          context.addIssue({ code: "custom", path: [index], message: `duplicate id "${id}"` });
        }
      });
    }),
});

/** Reads manifest.json and each `<audioKey>.mp3` that it lists, and verifies their digests. */
export async function readAudioDirectory(directory: string): Promise<LessonAudio[]> {
  const { lessons } = await readManifest(path.join(directory, "manifest.json"));
  return Promise.all(lessons.map((lesson) => readLessonAudio(directory, lesson)));
}

async function readManifest(manifestPath: string) {
  const json = await readFile(manifestPath, "utf8")
    .then((text): unknown => JSON.parse(text))
    .catch((cause: unknown) => {
      throw new Error(`Cannot read ${manifestPath}.`, { cause });
    });
  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new Error(`Invalid ${manifestPath}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

async function readLessonAudio(directory: string, lesson: CatalogueLesson): Promise<LessonAudio> {
  const audioPath = path.join(directory, `${lesson.audioKey}.mp3`);
  const bytes = await readFile(audioPath);
  if (bytes.byteLength === 0) throw new Error(`${audioPath} is empty.`);
  const sha256 = hash("sha256", bytes);
  if (sha256 !== lesson.sha256) {
    throw new Error(`${audioPath} has sha256 ${sha256}, but the manifest lists ${lesson.sha256}.`);
  }
  return { ...lesson, bytes };
}
