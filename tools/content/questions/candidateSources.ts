import { createHash } from "node:crypto";

import { sortBy, uniq } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import type { PartOfSpeech } from "@/src/domain/content";

import { isContentWord } from "../book/isContentWord";
import type { Entry } from "../book/types";
import { getRequired, groupByKeys } from "../collections";
import { getPhonemeKey } from "./comparisonKeys";

/** Lists possible distractors for a word, the most plausible first, and finally every other word. */
export type CandidateSource = (entry: Entry) => Iterable<Entry>;

/** Neighbours compared on each side in each sort order. It is constant, so a word's cost is too. */
const SIMILARITY_WINDOW = 12;
const OTHER_PART_OF_SPEECH_PENALTY = 0.15;
const OTHER_SPELLING_SHAPE_PENALTY = 0.3;

/** Where a small class of words takes distractors from when it has too few of its own. */
const RELATED_PARTS_OF_SPEECH: Partial<Record<PartOfSpeech, PartOfSpeech>> = {
  modal: "verb",
  auxiliary: "verb",
  article: "pronoun",
  determiner: "pronoun",
  conjunction: "preposition",
  name: "noun",
};

/**
 * Candidates follow the word in an order given by a hash of each id. The order looks random, and a
 * new word changes only the questions of its neighbours.
 */
export function createSameClassSource(entries: Entry[], seed: string): CandidateSource {
  const shuffledEntries = sortByKey(entries, ({ id }) =>
    createHash("sha256").update(`${seed} ${id}`).digest("hex"),
  );
  const levels = createGroupKeyFunctions(entries).map((getGroupKey) => {
    const groups = groupByKeys(shuffledEntries, (entry) => [getGroupKey(entry)]);
    return indexGroups([...groups.values()]);
  });
  return function* listCandidates(entry) {
    for (const positions of levels) {
      const { group, index } = getRequired(positions, entry);
      for (let step = 1; step < group.length; step += 1) {
        const candidate = group[(index + step) % group.length];
        if (candidate) yield candidate;
      }
    }
  };
}

/** Candidates are the words that start or end alike, in sound or spelling, by edit distance. */
export function createSimilarSoundSource(entries: Entry[]): CandidateSource {
  const phonemeKeys = new Map(entries.map((entry) => [entry, getPhonemeKey(entry.phonetic)]));
  const getPhonemes = (entry: Entry) => getRequired(phonemeKeys, entry);
  const getSpelling = (entry: Entry) => entry.text.toLowerCase();
  const orders = [getPhonemes, getSpelling]
    .flatMap((getKey) => [getKey, (entry: Entry) => [...getKey(entry)].reverse().join("")])
    .map((getKey) => indexGroups([sortByKey(entries, getKey)]));
  const listFallbacks = createSameClassSource(entries, "audio");

  const getDissimilarity = (a: Entry, b: Entry) =>
    getRelativeDistance(getPhonemes(a), getPhonemes(b)) +
    getRelativeDistance(getSpelling(a), getSpelling(b)) +
    (a.pos === b.pos ? 0 : OTHER_PART_OF_SPEECH_PENALTY) +
    (getSpellingShape(a.text) === getSpellingShape(b.text) ? 0 : OTHER_SPELLING_SHAPE_PENALTY);

  return function* listCandidates(entry) {
    const neighbors = orders.flatMap((positions) => {
      const { group, index } = getRequired(positions, entry);
      return group.slice(Math.max(0, index - SIMILARITY_WINDOW), index + SIMILARITY_WINDOW + 1);
    });
    yield* sortByKey(uniq(neighbors), (neighbor) => getDissimilarity(entry, neighbor));
    yield* listFallbacks(entry);
  };
}

/** From the narrowest group of words that can stand beside each other, to the whole book. */
function createGroupKeyFunctions(entries: Entry[]): ((entry: Entry) => string)[] {
  const verbs = new Set(entries.filter(({ pos }) => pos === "verb").map(({ text }) => text));
  const isVerbPhrase = ({ pos, text }: Entry) =>
    pos === "phrase" && verbs.has(text.replace(/ .*/, ""));
  return [
    (entry) =>
      [entry.pos, isContentWord(entry), isVerbPhrase(entry), getSpellingShape(entry.text)].join(),
    (entry) => entry.pos,
    (entry) => RELATED_PARTS_OF_SPEECH[entry.pos] ?? entry.pos,
    (entry) => String(isContentWord(entry)),
    () => "",
  ];
}

/** An option that looks unlike the other three stands out. */
function getSpellingShape(text: string): string {
  if (/^\d/.test(text)) return "numeral";
  if (text.includes(" ")) return "multiword";
  return /^\p{Lu}/u.test(text) ? "capitalized" : "lowercase";
}

function getRelativeDistance(a: string, b: string): number {
  return distance(a, b) / Math.max(a.length, b.length, 1);
}

/** Computes each key once; es-toolkit's sortBy computes it in every comparison. */
function sortByKey(entries: Entry[], getKey: (entry: Entry) => string | number): Entry[] {
  const keyedEntries = entries.map((entry) => ({ entry, key: getKey(entry) }));
  return sortBy(keyedEntries, ["key"]).map(({ entry }) => entry);
}

function indexGroups(groups: Entry[][]): Map<Entry, { group: Entry[]; index: number }> {
  return new Map(groups.flatMap((group) => group.map((entry, index) => [entry, { group, index }])));
}
