import path from "node:path";

import { compact, isEqual } from "es-toolkit";

import { LESSON_MANIFEST_NAME } from "./manifests";
import { planAudio } from "./planAudio";
import type { AudioInput, AudioReadResult } from "./types";

const REMEDY = "run npm run content:build";

/** Returns the previous build's audio if it matches the sources. Needs neither ffmpeg nor a synthesiser. */
export async function readBuiltAudio(input: AudioInput): Promise<AudioReadResult> {
  const plan = await planAudio(input);
  const contentDirectory = path.dirname(input.recordingsDirectory);
  const lessons = compact(
    plan.lessons.map(({ id, currentRecord }) => currentRecord && { ...currentRecord, id }),
  );
  const clips = compact(plan.clips.map(({ currentRecord }) => currentRecord));
  const getFile = (filePath: string) => path.relative(contentDirectory, filePath);
  const staleItemProblems = [...plan.lessons, ...plan.clips]
    .filter(({ currentRecord }) => currentRecord === null)
    .map(({ location, targetPath }) => ({
      ...location,
      message: `${getFile(targetPath)} is missing or stale; ${REMEDY}`,
    }));
  const stalePaths = [...plan.obsoletePaths];
  if (!isEqual(lessons, plan.previousManifest.lessons)) {
    stalePaths.push(path.join(input.lessonAudioDirectory, LESSON_MANIFEST_NAME));
  }
  const problems = [
    ...plan.problems,
    ...staleItemProblems,
    ...stalePaths.map((stalePath) => ({
      file: getFile(stalePath),
      row: null,
      message: `built audio is stale; ${REMEDY}`,
    })),
  ];
  return problems.length > 0
    ? { isValid: false, problems }
    : { isValid: true, audio: { lessons, clips } };
}
