import path from "node:path";

import { keyBy } from "es-toolkit";

import { hasDigest, hashValue } from "./digests";
import {
  type ClipRecord,
  type LessonManifest,
  type LessonRecord,
  readClipManifest,
  readLessonManifest,
} from "./manifests";
import { Pronouncer } from "./pronunciation/pronouncer";
import type { Utterance } from "./pronunciation/utterance";
import { findRecordings, type Recording } from "./recordings";
import type { SynthesisRequest } from "./synthesis/synthesizeSpeech";
import type { AudioInput, AudioProblem, ClipInput, LessonInput, SentenceInput } from "./types";

/** Raise this when a change to the tool should rebuild all audio. */
const PIPELINE_VERSION = 1;

type PlannedSentence = SentenceInput & { utterance: Utterance };

type PlanItem<TRecord> = {
  recording: Recording | undefined;
  sourceHash: string;
  targetPath: string;
  /** The previous build's record, when neither the source nor the file has changed since. */
  currentRecord: TRecord | null;
};

export type PlannedLesson = PlanItem<LessonRecord> &
  Omit<LessonInput, "sentences"> & { sentences: PlannedSentence[] };

export type PlannedClip = PlanItem<ClipRecord> & ClipInput & SynthesisRequest;

export type AudioPlan = {
  lessons: PlannedLesson[];
  clips: PlannedClip[];
  previousManifest: LessonManifest;
  obsoletePaths: string[];
  problems: AudioProblem[];
};

export function getAudioPath(directory: string, audioKey: string): string {
  return path.join(directory, `${audioKey}.mp3`);
}

/** Compares the sources with the previous build. Runs no external program. */
export async function planAudio(input: AudioInput): Promise<AudioPlan> {
  const { lessonAudioDirectory, clipAudioDirectory } = input;
  const pronouncer = new Pronouncer(input.pronunciations, input.clips);
  const recordings = await findRecordings(input);
  const previousManifest = await readLessonManifest(lessonAudioDirectory);
  const previousClips = (await readClipManifest(lessonAudioDirectory)).clips;

  const lessons: PlannedLesson[] = [];
  const previousLessonsByKey = keyBy(previousManifest.lessons, ({ audioKey }) => audioKey);
  for (const lesson of input.lessons) {
    const sentences = pronounceLesson(lesson, pronouncer);
    const recording = recordings.byLessonId.get(lesson.id);
    const item = await planItem(
      getLessonSource(sentences, recording),
      getAudioPath(lessonAudioDirectory, lesson.audioKey),
      previousLessonsByKey[lesson.audioKey],
    );
    lessons.push({ ...lesson, ...item, sentences, recording });
  }

  const clips: PlannedClip[] = [];
  const previousClipsByKey = keyBy(previousClips, ({ audioKey }) => audioKey);
  for (const clip of input.clips) {
    const utterance = pronouncer.pronounceClip(clip);
    // The male voice is the more intelligible of the two on a word in isolation.
    const voice = clip.isExample ? "female" : "male";
    const recording = recordings.byClipKey.get(clip.audioKey);
    const item = await planItem(
      recording?.sha256 ?? [utterance, voice],
      getAudioPath(clipAudioDirectory, clip.audioKey),
      previousClipsByKey[clip.audioKey],
    );
    clips.push({ ...clip, ...item, utterance, voice, recording });
  }

  const targetPaths = new Set([...lessons, ...clips].map(({ targetPath }) => targetPath));
  const obsoletePaths = [
    ...previousManifest.lessons.map(({ audioKey }) => getAudioPath(lessonAudioDirectory, audioKey)),
    ...previousClips.map(({ audioKey }) => getAudioPath(clipAudioDirectory, audioKey)),
  ].filter((previousPath) => !targetPaths.has(previousPath));
  const problems = [...pronouncer.getProblems(), ...recordings.problems];
  return { lessons, clips, previousManifest, obsoletePaths, problems };
}

function pronounceLesson(lesson: LessonInput, pronouncer: Pronouncer): PlannedSentence[] {
  return lesson.sentences.map((sentence) => ({
    ...sentence,
    utterance: pronouncer.pronounceSentence(sentence.text, sentence.words),
  }));
}

function getLessonSource(sentences: PlannedSentence[], recording: Recording | undefined): unknown {
  if (!recording) return sentences.map(({ utterance, voice }) => [utterance, voice]);
  return [
    recording.sha256,
    sentences.map(({ utterance, speechStartMs, speechEndMs }) => [
      utterance,
      speechStartMs,
      speechEndMs,
    ]),
  ];
}

async function planItem<TRecord extends { sourceHash: string; sha256: string }>(
  source: unknown,
  targetPath: string,
  previousRecord: TRecord | undefined,
): Promise<Omit<PlanItem<TRecord>, "recording">> {
  const sourceHash = hashValue([PIPELINE_VERSION, source]);
  const isCurrent =
    previousRecord?.sourceHash === sourceHash &&
    (await hasDigest(targetPath, previousRecord.sha256));
  return { sourceHash, targetPath, currentRecord: isCurrent ? previousRecord : null };
}
