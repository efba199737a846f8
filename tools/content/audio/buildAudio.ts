import { writeFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";

import { chunk, compact, Semaphore } from "es-toolkit";

import { buildLesson, getRetiredVersions } from "./buildLesson";
import { hashFile } from "./digests";
import { getClipSpeech, getLessonSpeech } from "./getSpeech";
import {
  CLIP_MANIFEST_NAME,
  type ClipRecord,
  formatClipManifest,
  formatLessonManifest,
  LESSON_MANIFEST_NAME,
  type LessonRecord,
} from "./manifests";
import { type AudioPlan, planAudio, type PlannedClip } from "./planAudio";
import { encodeClips, MAX_BATCH_SIZE } from "./signal/ffmpeg";
import { extractNormalized } from "./signal/samples";
import type {
  AudioBuildOptions,
  AudioBuildResult,
  AudioInput,
  AudioProblem,
  StagedFile,
} from "./types";
import {
  MAX_CLIP_RECORDING_MS,
  MAX_LESSON_RECORDING_MS,
  validateRecording,
} from "./validateRecording";

const MAX_PROCESS_COUNT = 3;

type BuildContext = {
  /** Returns the path to write in place of `targetPath`. */
  stageFile: (targetPath: string) => string;
  onProgress: AudioBuildOptions["onProgress"];
  problems: AudioProblem[];
  warnings: AudioProblem[];
};

/** Builds the audio whose source has changed, and writes nothing outside `stagingDirectory`. */
export async function buildAudio(
  input: AudioInput,
  { stagingDirectory, onProgress }: AudioBuildOptions,
): Promise<AudioBuildResult> {
  const plan = await planAudio(input);
  const problems = [...plan.problems, ...(await validateRecordings(plan))];
  if (problems.length > 0) return { isValid: false, problems };

  const stagedFiles: StagedFile[] = [];
  const stageFile = (targetPath: string) => {
    const stagedPath = path.join(stagingDirectory, `audio-${stagedFiles.length}`);
    stagedFiles.push({ stagedPath, targetPath });
    return stagedPath;
  };
  const warnings: AudioProblem[] = [];
  const context = { stageFile, onProgress, problems, warnings };
  const lessons = await buildLessons(plan, context);
  // After a failure nothing is kept, so only the clips that can add a problem are worth building.
  const clips = await buildClips(
    plan.clips.filter(({ recording }) => problems.length === 0 || recording),
    context,
  );
  if (problems.length > 0) return { isValid: false, problems };

  const retiredVersions = getRetiredVersions(lessons, plan.previousManifest);
  const stageManifest = (name: string, text: string) =>
    writeFile(stageFile(path.join(input.lessonAudioDirectory, name)), text);
  await stageManifest(LESSON_MANIFEST_NAME, formatLessonManifest({ lessons, retiredVersions }));
  await stageManifest(CLIP_MANIFEST_NAME, formatClipManifest({ clips }));
  const { obsoletePaths } = plan;
  return { isValid: true, audio: { lessons, clips }, stagedFiles, obsoletePaths, warnings };
}

async function validateRecordings({ lessons, clips }: AudioPlan): Promise<AudioProblem[]> {
  const items = [
    ...lessons.map((lesson) => ({ ...lesson, maxDurationMs: MAX_LESSON_RECORDING_MS })),
    ...clips.map((clip) => ({ ...clip, maxDurationMs: MAX_CLIP_RECORDING_MS })),
  ];
  const problems = await mapConcurrently(
    items,
    async ({ recording, currentRecord, maxDurationMs }) => {
      if (!recording || currentRecord) return null;
      const message = await validateRecording(recording.path, maxDurationMs);
      return message ? { file: recording.file, row: null, message } : null;
    },
  );
  return compact(problems);
}

async function buildLessons(plan: AudioPlan, context: BuildContext): Promise<LessonRecord[]> {
  const totalCount = plan.lessons.filter(({ currentRecord }) => !currentRecord).length;
  let doneCount = 0;
  const records = await mapConcurrently(plan.lessons, async (lesson) => {
    if (lesson.currentRecord) return { ...lesson.currentRecord, id: lesson.id };
    const { segments, problems, warnings } = await getLessonSpeech(lesson);
    context.problems.push(...problems);
    context.warnings.push(...warnings);
    context.onProgress({ stage: "lessons", doneCount: ++doneCount, totalCount });
    if (problems.length > 0) return null;
    return buildLesson(
      lesson,
      segments,
      context.stageFile(lesson.targetPath),
      plan.previousManifest,
    );
  });
  return compact(records);
}

async function buildClips(clips: PlannedClip[], context: BuildContext): Promise<ClipRecord[]> {
  const staleClips = clips.filter(({ currentRecord }) => !currentRecord);
  const builtRecords = new Map<string, ClipRecord>();
  await mapConcurrently(chunk(staleClips, MAX_BATCH_SIZE), async (batch) => {
    const { segments, problems } = await getClipSpeech(batch);
    context.problems.push(...problems);
    const jobs = segments.map(([clip, { samples, cut }]) => ({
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

/** A rejected callback keeps its permit, so the queued items of a failed build do not start. */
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
