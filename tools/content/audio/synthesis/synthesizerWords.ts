import { deburr, sumBy } from "es-toolkit";

import { getRequiredAt } from "../../collections";
import type { Phonemes } from "../pronunciation/phonemes";
import type { Utterance, UtteranceWord } from "../pronunciation/utterance";
import type { TimeRange } from "../types";

export const PAUSE = "pau";
const MAX_ANTICIPATION_MS = 30;
const MAX_DECAY_MS = 120;

/** `token` holds only ASCII letters, digits and `'.,:!?-`, so it is inert in Scheme and in SSML. */
export type SynthesizerWord = { token: string; phonemes: Phonemes | null };

/** A phoneme or a pause, as the synthesiser reports it. */
export type PhoneSegment = { name: string; endMs: number };

export type SynthesizedFile = { wavPath: string; segments: PhoneSegment[] };

/** A word with phonemes keeps its spelling, by which the synthesisers leave function words unaccented. */
export function getSynthesizerWords(utterance: Utterance): SynthesizerWord[] {
  return utterance.flatMap<SynthesizerWord>(({ text, phonemes, punctuation }, wordIndex) => {
    const mark = punctuation || (wordIndex === utterance.length - 1 ? "." : "");
    if (phonemes === null) {
      const token = deburr(text).replace(/[^A-Za-z0-9'.,:-]/g, "");
      return token ? [{ token: token + mark, phonemes }] : [];
    }
    const spellings = text.toLowerCase().split(/[\s-]/);
    return phonemes.map((wordPhonemes, index) => ({
      token:
        (spellings[index]?.replace(/[^a-z]/g, "") || "word") +
        (index === phonemes.length - 1 ? mark : ""),
      phonemes: wordPhonemes,
    }));
  });
}

/** Parses "pau:0.177 ay:0.329 …", whose numbers are end times in seconds. */
export function parseSegments(line: string, offsetMs = 0): PhoneSegment[] {
  return [...line.matchAll(/(\w+):([\d.]+)/g)].map(([, name = "", endSeconds]) => ({
    name,
    endMs: offsetMs + Math.round(Number(endSeconds) * 1000),
  }));
}

/** Returns no ranges when a word's phonemes were left to the synthesiser, as only examples' are. */
export function getWordRanges(utterance: Utterance, segments: PhoneSegment[]): TimeRange[] {
  if (utterance.some(({ phonemes }) => phonemes === null)) return [];
  const remainingPhones = segments
    .map(({ name, endMs }, index) => ({ name, startMs: segments[index - 1]?.endMs ?? 0, endMs }))
    .filter(({ name }) => name !== PAUSE);
  const expectedCount = sumBy(utterance, countPhonemes);
  if (remainingPhones.length !== expectedCount) {
    const text = utterance.map((word) => word.text).join(" ");
    throw new Error(
      `the synthesiser spoke ${remainingPhones.length} of the ${expectedCount} phonemes of "${text}"`,
    );
  }
  return utterance.map((word) => {
    const phones = remainingPhones.splice(0, countPhonemes(word));
    return {
      startMs: getRequiredAt(phones, 0).startMs,
      endMs: getRequiredAt(phones, phones.length - 1).endMs,
    };
  });
}

function countPhonemes({ phonemes }: UtteranceWord): number {
  return phonemes?.flat().length ?? 0;
}

/** The voices hum faintly in some pauses, so a level alone does not tell where speech is. */
export function getSpokenRange(segments: PhoneSegment[]): TimeRange {
  const [first, last] = [segments[0], segments.findLast(({ name }) => name !== PAUSE)];
  if (!first || !last) throw new Error("the synthesiser reported no phonemes");
  return { startMs: first.endMs - MAX_ANTICIPATION_MS, endMs: last.endMs + MAX_DECAY_MS };
}
