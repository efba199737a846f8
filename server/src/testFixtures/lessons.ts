import { hash } from "node:crypto";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import type { LessonAudio } from "../catalogue/audioDirectory.ts";

export function buildLesson(overrides: Partial<LessonAudio> = {}): LessonAudio {
  const { id = "height-chart", audioVersion = 1 } = overrides;
  const bytes = overrides.bytes ?? Buffer.from(`\0\xff audio of ${id}, version ${audioVersion}`);
  return {
    id,
    audioKey: id,
    audioVersion,
    sha256: hash("sha256", bytes),
    timingHash: "timing-1",
    bytes,
    ...overrides,
  };
}

export async function writeAudioDirectory(directory: string, lessons: LessonAudio[]) {
  const manifest = { lessons: lessons.map((lesson) => ({ ...lesson, bytes: undefined })) };
  await writeFile(path.join(directory, "manifest.json"), JSON.stringify(manifest));
  for (const { audioKey, bytes } of lessons) {
    await writeFile(path.join(directory, `${audioKey}.mp3`), bytes);
  }
}
