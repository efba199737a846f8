import { zip } from "es-toolkit";

import type { Utterance } from "../pronunciation/utterance";
import { withTemporaryDirectory } from "../runProgram";
import { decodeFiles } from "../signal/ffmpeg";
import { type SpeechSegment, trimSilence } from "../signal/speechSegment";
import type { Voice } from "../types";
import { runFestival } from "./festival";
import { runFlite } from "./flite";
import { getSpokenRange, getSynthesizerWords, getWordRanges } from "./synthesizerWords";

export type SynthesisRequest = { utterance: Utterance; voice: Voice };

const SYNTHESIZERS = [
  { voice: "male", runSynthesizer: runFlite },
  { voice: "female", runSynthesizer: runFestival },
];

/** Returns one segment for each request, in order. */
export function synthesizeSpeech(requests: SynthesisRequest[]): Promise<SpeechSegment[]> {
  return withTemporaryDirectory(async (directory) => {
    const segments: SpeechSegment[] = [];
    for (const { voice, runSynthesizer } of SYNTHESIZERS) {
      const batch = [...requests.entries()].filter(([, request]) => request.voice === voice);
      const words = batch.map(([, { utterance }]) => getSynthesizerWords(utterance));
      const files = await runSynthesizer(words, directory);
      const signals = await decodeFiles(files.map(({ wavPath }) => wavPath));
      for (const [[index, { utterance }], file, samples] of zip(batch, files, signals)) {
        const wordRanges = getWordRanges(utterance, file.segments);
        segments[index] = trimSilence(samples, getSpokenRange(file.segments), wordRanges);
      }
    }
    return segments;
  });
}
