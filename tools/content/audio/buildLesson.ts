import { stat } from "node:fs/promises";

import { hashFile, hashValue } from "./digests";
import type { LessonManifest, LessonRecord } from "./manifests";
import type { PlannedLesson } from "./planAudio";
import { assembleLesson } from "./signal/assembleLesson";
import { encodeLesson } from "./signal/ffmpeg";
import type { SpeechSegment } from "./signal/speechSegment";

export async function buildLesson(
  { id, audioKey, sourceHash, recording }: PlannedLesson,
  segments: SpeechSegment[],
  outputPath: string,
  previousManifest: LessonManifest,
): Promise<LessonRecord> {
  const { samples, sentences, durationMs } = assembleLesson(segments);
  await encodeLesson({ samples, outputPath });
  const digests = { sha256: await hashFile(outputPath), timingHash: hashValue(sentences) };
  return {
    id,
    audioKey,
    audioVersion: getAudioVersion(audioKey, digests, previousManifest),
    ...digests,
    sourceHash,
    byteLength: (await stat(outputPath)).size,
    durationMs,
    isRecorded: recording !== undefined,
    sentences,
  };
}

function getAudioVersion(
  audioKey: string,
  { sha256, timingHash }: Pick<LessonRecord, "sha256" | "timingHash">,
  { lessons, retiredVersions }: LessonManifest,
): number {
  const previous = lessons.find((lesson) => lesson.audioKey === audioKey);
  if (!previous) return (retiredVersions[audioKey] ?? 0) + 1;
  const isUnchanged = previous.sha256 === sha256 && previous.timingHash === timingHash;
  return isUnchanged ? previous.audioVersion : previous.audioVersion + 1;
}

export function getRetiredVersions(
  lessons: LessonRecord[],
  previousManifest: LessonManifest,
): Record<string, number> {
  const versions = new Map(Object.entries(previousManifest.retiredVersions));
  previousManifest.lessons.forEach(({ audioKey, audioVersion }) =>
    versions.set(audioKey, audioVersion),
  );
  lessons.forEach(({ audioKey }) => versions.delete(audioKey));
  return Object.fromEntries(versions);
}
