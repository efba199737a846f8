import { ALL_PHONEMES } from "../pronunciation/phonemes";

/** Probabilities of the departures from the text that the grammar allows. */
const RESTART_PROBABILITY = 1e-7;
const SKIP_PROBABILITY = 1e-5;
const ABANDON_PROBABILITY = 1e-14;
const FILLER_PROBABILITY_BETWEEN_SENTENCES = 0.01;
export const FILLER_PROBABILITY_WITHIN_SENTENCE = 1e-3;
const MAX_SKIPPED_SENTENCE_COUNT = 3;

/** One filler word for each phone, so that fillers can match any speech. The last two are noises. */
export const FILLER_PHONES = [
  ...ALL_PHONEMES.filter((phoneme) => phoneme !== "ax").map((phoneme) => phoneme.toUpperCase()),
  "+NSN+",
  "+SPN+",
];

export function getFillerName(phone: string): string {
  return `[${phone}]`;
}

/** Each word of the text is a word of its own to the decoder, so that its output names the position. */
export function getWordName(wordIndex: number): string {
  return `w${wordIndex}`;
}

export function parseWordName(name: string): number | null {
  const match = /^w(\d+)/.exec(name);
  return match ? Number(match[1]) : null;
}

/** Returns the index of each sentence's first word, then the total word count. */
export function getSentenceOffsets(wordCounts: number[]): number[] {
  let offset = 0;
  return [0, ...wordCounts.map((wordCount) => (offset += wordCount))];
}

/**
 * Writes the text as a Sphinx finite-state grammar whose state n precedes word n. A reader may
 * restart, abandon or skip a sentence, say something else, or stop early. A grammar without these
 * paths forces the text onto the wrong audio, and its output shows no sign of that.
 */
export function formatGrammar(wordCounts: number[]): string {
  const offsets = getSentenceOffsets(wordCounts);
  const finalState = offsets.at(-1) ?? 0;
  const sentenceStarts = offsets.slice(0, -1);
  const lines: string[] = [];
  const addTransition = (fromState: number, toState: number, probability: number, word = "") =>
    lines.push(`TRANSITION ${fromState} ${toState} ${probability} ${word}`);
  const addWord = (fromState: number, wordIndex: number, probability: number) =>
    addTransition(fromState, wordIndex + 1, probability, getWordName(wordIndex));

  sentenceStarts.forEach((start, sentenceIndex) => {
    const end = offsets[sentenceIndex + 1] ?? finalState;
    for (let state = start; state < end; state++) {
      addWord(state, state, 1);
      addWord(state + 1, start, RESTART_PROBABILITY);
    }
    for (let state = start + 1; state < end; state++) {
      if (end < finalState) addWord(state, end, ABANDON_PROBABILITY);
      addTransition(state, finalState, ABANDON_PROBABILITY);
    }
    sentenceStarts
      .slice(sentenceIndex + 1, sentenceIndex + 1 + MAX_SKIPPED_SENTENCE_COUNT)
      .forEach((laterStart) => addWord(start, laterStart, SKIP_PROBABILITY));
    addTransition(start, finalState, SKIP_PROBABILITY);
  });
  for (const state of offsets) {
    for (const phone of FILLER_PHONES) {
      addTransition(state, state, FILLER_PROBABILITY_BETWEEN_SENTENCES, getFillerName(phone));
    }
  }

  const header = [`NUM_STATES ${finalState + 1}`, "START_STATE 0", `FINAL_STATE ${finalState}`];
  return ["FSG_BEGIN text", ...header, ...lines, "FSG_END\n"].join("\n");
}
