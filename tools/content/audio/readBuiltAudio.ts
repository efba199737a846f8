import path from "node:path";

import { compact, isEqual } from "es-toolkit";

import { LESSON_MANIFEST_NAME } from "./manifests";
import { planAudio } from "./planAudio";
import type { AudioInput, AudioReadResult } from "./types";

/** Returns the previous build's audio if it matches the sources. Needs neither ffmpeg nor a synthesiser. */
export async function readBuiltAudio(input: AudioInput): Promise<AudioReadResult> {
  const plan = await planAudio(input);
  const contentDirectory = path.dirname(input.recordingsDirectory);
  const lessons = compact(
    plan.lessons.map(({ id, currentRecord }) => currentRecord && { ...currentRecord, id }),
  );
  const clips = compact(plan.clips.map(({ currentRecord }) => currentRecord));
  const stalePaths = [...plan.lessons, ...plan.clips]
    .filter(({ currentRecord }) => currentRecord === null)
    .map(({ targetPath }) => targetPath);
  if (!isEqual(lessons, plan.previousManifest.lessons)) {
    stalePaths.push(path.join(input.lessonAudioDirectory, LESSON_MANIFEST_NAME));
  }
  const problems = [
    ...plan.problems,
    ...[...stalePaths, ...plan.obsoletePaths].map((stalePath) => ({
      file: path.relative(contentDirectory, stalePath),
      row: null,
      message: "built audio is stale; run npm run content:build",
    })),
  ];
  return problems.length > 0
    ? { isValid: false, problems }
    : { isValid: true, audio: { lessons, clips } };
}
