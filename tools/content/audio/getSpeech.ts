import { compact, partition, zip } from "es-toolkit";

import { getRequiredAt } from "../collections";
import { alignRecording } from "./alignment/alignRecording";
import { describeIgnoredRange, describeProblems } from "./alignment/describeProblems";
import { trimRecording } from "./alignment/trimRecording";
import type { PlannedClip, PlannedLesson } from "./planAudio";
import { decodeFile, decodeFiles } from "./signal/ffmpeg";
import type { SpeechSegment } from "./signal/speechSegment";
import { synthesizeSpeech } from "./synthesis/synthesizeSpeech";
import type { AudioProblem } from "./types";

type Speech<TSegment> = { segments: TSegment[]; problems: AudioProblem[] };

/** Takes the lesson's recording if it has one. From here on both kinds of voice share one path. */
export async function getLessonSpeech({
  sentences,
  recording,
}: PlannedLesson): Promise<Speech<SpeechSegment> & { warnings: AudioProblem[] }> {
  if (!recording)
    return { segments: await synthesizeSpeech(sentences), problems: [], warnings: [] };
  const samples = await decodeFile(recording.path);
  const alignment = await alignRecording(samples, sentences);
  const texts = sentences.map(({ text }) => text);
  return {
    segments: compact(alignment.sentences).map((sentence) => ({ ...sentence, samples })),
    problems: describeProblems(alignment.problems, texts).map(({ sentenceIndex, message }) => ({
      file: "sentences.csv",
      row: getRequiredAt(sentences, sentenceIndex).row,
      message: `cannot align ${recording.file}, ${message}`,
    })),
    warnings: alignment.ignoredRanges.map((range) => ({
      file: recording.file,
      row: null,
      message: describeIgnoredRange(range),
    })),
  };
}

export async function getClipSpeech(
  clips: PlannedClip[],
): Promise<Speech<[PlannedClip, SpeechSegment]>> {
  const [recordedClips, syntheticClips] = partition(clips, (clip) => clip.recording !== undefined);
  const segments = zip(syntheticClips, await synthesizeSpeech(syntheticClips));
  const problems: AudioProblem[] = [];
  const recordings = compact(recordedClips.map(({ recording }) => recording));
  const signals = await decodeFiles(recordings.map(({ path }) => path));
  for (const [clip, { file }, samples] of zip(recordedClips, recordings, signals)) {
    const segment = trimRecording(samples);
    if (segment) segments.push([clip, segment]);
    else problems.push({ file, row: null, message: "the recording holds no speech" });
  }
  return { segments, problems };
}
