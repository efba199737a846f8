import { sumBy } from "es-toolkit";

import { getDurationMs } from "../signal/samples";
import type { TimeRange } from "../types";
import { alignRegion } from "./alignRegion";
import { formatTime } from "./formatTime";
import { LevelProfile } from "./levelProfile";
import type { AlignedSentence, Alignment, AlignmentProblem, TranscriptSentence } from "./types";

/** Keeps the fades off the speech at a boundary that an editor gave. */
const CORRECTION_MARGIN_MS = 20;
const MIN_REGION_MS = 100;

/** Consecutive sentences with no correction between them, and the audio that must hold them. */
type Region = TimeRange & { firstIndex: number; sentences: TranscriptSentence[] };

/**
 * Finds each sentence in the recording. An editor's corrections divide it into regions that are
 * aligned separately, so a retake beside a corrected boundary is ignored, as a title is.
 */
export async function alignRecording(
  samples: Float32Array,
  sentences: TranscriptSentence[],
): Promise<Alignment> {
  const durationMs = getDurationMs(samples);
  const correctionProblems = validateCorrections(sentences, durationMs);
  if (correctionProblems.length > 0) {
    return {
      sentences: sentences.map(() => null),
      problems: correctionProblems,
      ignoredRanges: [],
    };
  }

  const profile = new LevelProfile(samples);
  const alignment: Alignment = { sentences: [], problems: [], ignoredRanges: [] };
  for (const region of divideIntoRegions(sentences, durationMs)) {
    const utterances = region.sentences.map(({ utterance }) => utterance);
    const result =
      region.endMs - region.startMs < MIN_REGION_MS
        ? reportMissing(region)
        : await alignRegion(samples, profile, region, utterances);
    region.sentences.forEach((sentence, index) => {
      alignment.sentences.push(
        applyCorrection(result.sentences[index] ?? null, sentence, durationMs),
      );
    });
    alignment.ignoredRanges.push(...result.ignoredRanges);
    alignment.problems.push(
      ...result.problems
        .filter(({ sentenceIndex }) => !getCorrectedRange(region.sentences[sentenceIndex]))
        .map((problem) => ({
          ...problem,
          sentenceIndex: problem.sentenceIndex + region.firstIndex,
        })),
    );
  }
  return alignment;
}

function validateCorrections(
  sentences: TranscriptSentence[],
  durationMs: number,
): AlignmentProblem[] {
  const problems: AlignmentProblem[] = [];
  let previousMs = 0;
  sentences.forEach((sentence, sentenceIndex) => {
    for (const column of ["speechStartMs", "speechEndMs"] as const) {
      const timeMs = sentence[column];
      if (timeMs === null) continue;
      const addProblem = (reason: string) => problems.push({ sentenceIndex, timeMs, reason });
      if (timeMs > durationMs) {
        addProblem(`${column} exceeds the recording's duration, ${formatTime(durationMs)}`);
      } else if (timeMs < previousMs) {
        addProblem(`${column} precedes the correction before it, ${formatTime(previousMs)}`);
      } else if (column === "speechEndMs" && timeMs - previousMs < MIN_REGION_MS) {
        addProblem(`${column} leaves less than ${MIN_REGION_MS} ms for the sentence`);
      } else {
        previousMs = timeMs;
      }
    }
  });
  return problems;
}

function divideIntoRegions(sentences: TranscriptSentence[], durationMs: number): Region[] {
  const regions: Region[] = [];
  sentences.forEach((sentence, index) => {
    const current = regions.at(-1);
    const previousEndMs = sentences[index - 1]?.speechEndMs ?? null;
    if (current && sentence.speechStartMs === null && previousEndMs === null) {
      current.sentences.push(sentence);
    } else {
      const startMs = sentence.speechStartMs ?? previousEndMs ?? 0;
      regions.push({ firstIndex: index, sentences: [sentence], startMs, endMs: durationMs });
    }
  });
  return regions.map((region, index) => ({
    ...region,
    endMs: region.sentences.at(-1)?.speechEndMs ?? regions[index + 1]?.startMs ?? durationMs,
  }));
}

function reportMissing({ sentences, startMs }: Region): Alignment {
  const reason = "the corrections leave no audio for the sentence";
  return {
    sentences: sentences.map(() => null),
    problems: sentences.map((_, sentenceIndex) => ({ sentenceIndex, timeMs: startMs, reason })),
    ignoredRanges: [],
  };
}

/** A sentence with both boundaries corrected is accepted, whatever the decoder's result. */
function getCorrectedRange(sentence: TranscriptSentence | undefined): TimeRange | null {
  if (!sentence || sentence.speechStartMs === null || sentence.speechEndMs === null) return null;
  return { startMs: sentence.speechStartMs, endMs: sentence.speechEndMs };
}

function applyCorrection(
  aligned: AlignedSentence | null,
  sentence: TranscriptSentence,
  durationMs: number,
): AlignedSentence | null {
  const correctedRange = getCorrectedRange(sentence);
  const base = aligned ?? (correctedRange && distributeWords(sentence, correctedRange));
  if (!base) return null;
  const { speechStartMs: startMs, speechEndMs: endMs } = sentence;
  return {
    words: base.words,
    speech: { startMs: startMs ?? base.speech.startMs, endMs: endMs ?? base.speech.endMs },
    cut: {
      startMs: startMs === null ? base.cut.startMs : Math.max(startMs - CORRECTION_MARGIN_MS, 0),
      endMs: endMs === null ? base.cut.endMs : Math.min(endMs + CORRECTION_MARGIN_MS, durationMs),
    },
  };
}

/** Gives each word time in proportion to its length, for speech that the decoder cannot follow, such as song. */
function distributeWords({ utterance }: TranscriptSentence, speech: TimeRange): AlignedSentence {
  const msPerCharacter =
    (speech.endMs - speech.startMs) / sumBy(utterance, ({ text }) => text.length);
  let timeMs = speech.startMs;
  const words = utterance.map(({ text }) => {
    const startMs = Math.round(timeMs);
    timeMs += text.length * msPerCharacter;
    return { startMs, endMs: Math.round(timeMs) };
  });
  return { cut: speech, speech, words };
}
