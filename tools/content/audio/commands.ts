import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import { chunk, zip } from "es-toolkit";

import { BYTES_PER_MS } from "@/src/domain/audioFormat";

import { alignRecording } from "./alignment/alignRecording";
import { describeIgnoredRange, describeProblems } from "./alignment/describeProblems";
import { readTranscript } from "./alignment/readTranscript";
import type { Alignment } from "./alignment/types";
import { readLessonManifest } from "./manifests";
import { getAudioPath } from "./planAudio";
import { decodeFile, encodeClips, MAX_BATCH_SIZE } from "./signal/ffmpeg";
import { extractNormalized } from "./signal/samples";
import { MAX_LESSON_RECORDING_MS, validateRecording } from "./validateRecording";

/** Prints JSON to stdout only when every sentence was found with confidence. */
export async function runAlign(
  recordingPath: string,
  transcriptPath: string,
  { clipsDirectory }: { clipsDirectory?: string },
): Promise<void> {
  for (const filePath of [recordingPath, transcriptPath]) {
    if (!existsSync(filePath)) throw new Error(`file "${filePath}" does not exist`);
  }
  const recordingProblem = await validateRecording(recordingPath, MAX_LESSON_RECORDING_MS);
  if (recordingProblem) throw new Error(`recording "${recordingPath}": ${recordingProblem}`);
  const lines = await readTranscript(transcriptPath);
  const samples = await decodeFile(recordingPath);
  const alignment = await alignRecording(samples, lines);
  if (clipsDirectory) await writeAlignedClips(samples, alignment, clipsDirectory);

  const texts = lines.map(({ text }) => text);
  if (alignment.problems.length > 0) {
    for (const { message } of describeProblems(alignment.problems, texts)) {
      console.error(`error: low confidence in ${message}`);
    }
    process.exitCode = 1;
    return;
  }
  for (const range of alignment.ignoredRanges)
    console.error(`note: ${describeIgnoredRange(range)}`);
  const output = zip(texts, alignment.sentences).map(([en, aligned]) => ({
    en,
    ...aligned?.speech,
  }));
  console.log(JSON.stringify(output, null, 2));
}

/** Cuts the built lesson as the app does, so each file is exactly what a pupil hears. */
export async function runListen(
  lessonAudioDirectory: string,
  lessonId: string,
  outputDirectory: string,
): Promise<void> {
  const { lessons } = await readLessonManifest(lessonAudioDirectory);
  const lesson = lessons.find(({ id }) => id === lessonId.toLowerCase());
  if (!lesson)
    throw new Error(`lessonId "${lessonId}" has no built audio in ${lessonAudioDirectory}`);
  const bytes = await readFile(getAudioPath(lessonAudioDirectory, lesson.audioKey));
  await mkdir(outputDirectory, { recursive: true });
  for (const [index, { startMs, endMs }] of lesson.sentences.entries()) {
    const clip = bytes.subarray(startMs * BYTES_PER_MS, endMs * BYTES_PER_MS);
    await writeFile(getClipPath(outputDirectory, index), clip);
  }
  console.log(`Wrote ${lesson.sentences.length} clips to ${outputDirectory}`);
}

async function writeAlignedClips(samples: Float32Array, alignment: Alignment, directory: string) {
  await mkdir(directory, { recursive: true });
  const jobs = alignment.sentences.flatMap((sentence, index) =>
    sentence
      ? {
          samples: extractNormalized(samples, sentence.cut),
          outputPath: getClipPath(directory, index),
        }
      : [],
  );
  for (const batch of chunk(jobs, MAX_BATCH_SIZE)) await encodeClips(batch);
}

function getClipPath(directory: string, sentenceIndex: number): string {
  return path.join(directory, `${String(sentenceIndex + 1).padStart(3, "0")}.mp3`);
}
