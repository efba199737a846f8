import { writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";

import { chunk, compact, Semaphore, zip } from "es-toolkit";

import { buildLesson, getRetiredVersions } from "./buildLesson";
import { hashFile } from "./digests";
import {
  CLIP_MANIFEST_NAME,
  type ClipRecord,
  formatClipManifest,
  formatLessonManifest,
  LESSON_MANIFEST_NAME,
  type LessonRecord,
} from "./manifests";
import { type AudioPlan, planAudio, type PlannedClip } from "./planAudio";
import { encodeClips } from "./signal/ffmpeg";
import { extractNormalized } from "./signal/samples";
import { synthesizeSpeech } from "./synthesis/synthesizeSpeech";
import type { AudioBuildOptions, AudioBuildResult, AudioInput, StagedFile } from "./types";

const MAX_PROCESS_COUNT = 3;
const CLIP_BATCH_SIZE = 50;

type BuildContext = {
  /** Returns the path to write in place of `targetPath`. */
  stageFile: (targetPath: string) => string;
  onProgress: AudioBuildOptions["onProgress"];
};

/** Builds the audio whose source has changed, and writes nothing outside `stagingDirectory`. */
export async function buildAudio(
  input: AudioInput,
  { stagingDirectory, onProgress }: AudioBuildOptions,
): Promise<AudioBuildResult> {
  const plan = await planAudio(input);
  if (plan.problems.length > 0) return { isValid: false, problems: plan.problems };

  const stagedFiles: StagedFile[] = [];
  const stageFile = (targetPath: string) => {
    const stagedPath = path.join(stagingDirectory, `audio-${stagedFiles.length}`);
    stagedFiles.push({ stagedPath, targetPath });
    return stagedPath;
  };
  const lessons = await buildLessons(plan, { stageFile, onProgress });
  const clips = await buildClips(plan.clips, { stageFile, onProgress });

  const retiredVersions = getRetiredVersions(lessons, plan.previousManifest);
  const stageManifest = (name: string, text: string) =>
    writeFile(stageFile(path.join(input.lessonAudioDirectory, name)), text);
  await stageManifest(LESSON_MANIFEST_NAME, formatLessonManifest({ lessons, retiredVersions }));
  await stageManifest(CLIP_MANIFEST_NAME, formatClipManifest({ clips }));
  const { obsoletePaths } = plan;
  return { isValid: true, audio: { lessons, clips }, stagedFiles, obsoletePaths };
}

function buildLessons(plan: AudioPlan, context: BuildContext): Promise<LessonRecord[]> {
  const totalCount = plan.lessons.filter(({ currentRecord }) => !currentRecord).length;
  let doneCount = 0;
  return mapConcurrently(plan.lessons, async (lesson) => {
    if (lesson.currentRecord) return { ...lesson.currentRecord, id: lesson.id };
    const segments = await synthesizeSpeech(lesson.sentences);
    const outputPath = context.stageFile(lesson.targetPath);
    const record = await buildLesson(lesson, segments, outputPath, plan.previousManifest);
    context.onProgress({ stage: "lessons", doneCount: ++doneCount, totalCount });
    return record;
  });
}

async function buildClips(clips: PlannedClip[], context: BuildContext): Promise<ClipRecord[]> {
  const staleClips = clips.filter(({ currentRecord }) => !currentRecord);
  const builtRecords = new Map<string, ClipRecord>();
  await mapConcurrently(chunk(staleClips, CLIP_BATCH_SIZE), async (batch) => {
    const segments = await synthesizeSpeech(batch);
    const jobs = zip(batch, segments).map(([clip, { samples, cut }]) => ({
      clip,
      samples: extractNormalized(samples, cut),
      outputPath: context.stageFile(clip.targetPath),
    }));
    await encodeClips(jobs);
    for (const { clip, outputPath } of jobs) {
      builtRecords.set(clip.audioKey, {
        audioKey: clip.audioKey,
        sourceHash: clip.sourceHash,
        sha256: await hashFile(outputPath),
        isRecorded: clip.recording !== undefined,
      });
    }
    context.onProgress({
      stage: "clips",
      doneCount: builtRecords.size,
      totalCount: staleClips.length,
    });
  });
  return compact(clips.map((clip) => clip.currentRecord ?? builtRecords.get(clip.audioKey)));
}

function mapConcurrently<TItem, TResult>(
  items: TItem[],
  callback: (item: TItem) => Promise<TResult>,
): Promise<TResult[]> {
  const semaphore = new Semaphore(Math.min(availableParallelism(), MAX_PROCESS_COUNT));
  return Promise.all(
    items.map(async (item) => {
      await semaphore.acquire();
      const result = await callback(item);
      semaphore.release();
      return result;
    }),
  );
}
