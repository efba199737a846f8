import { compact, uniq } from "es-toolkit";

import type { Entry } from "../book/types";
import { getRequired, groupByKeys } from "../collections";
import type { Row } from "../tables/definitions";
import { getPhonemeKey, splitMeanings } from "./comparisonKeys";

export type ConflictIndex = {
  /** Returns the words that share a row of synonyms.csv, or a meaning in any sense. */
  getSynonymIds: (entry: Entry) => string[];
  /** True when both words could be right for one question. */
  hasConflict: (a: Entry, b: Entry) => boolean;
};

type Features = { meanings: string[]; synonymKeys: string[]; conflictKeys: Set<string> };

export function createConflictIndex(entries: Entry[], synonyms: Row<"synonyms">[]): ConflictIndex {
  const synonymRowsByWordId = groupByKeys(synonyms, ({ words }) => words);
  const features = new Map(
    entries.map((entry) => [entry.id, getFeatures(entry, synonymRowsByWordId.get(entry.id) ?? [])]),
  );
  const getEntryFeatures = ({ id }: Entry) => getRequired(features, id);
  const entriesBySynonymKey = groupByKeys(entries, (entry) => getEntryFeatures(entry).synonymKeys);

  return {
    getSynonymIds: (entry) => {
      const { synonymKeys } = getEntryFeatures(entry);
      const synonymEntries = uniq(synonymKeys.flatMap((key) => entriesBySynonymKey.get(key) ?? []));
      return synonymEntries.flatMap(({ id }) => (id === entry.id ? [] : [id])).sort();
    },
    hasConflict: (a, b) => {
      const [first, second] = [getEntryFeatures(a), getEntryFeatures(b)];
      return (
        [...first.conflictKeys].some((key) => second.conflictKeys.has(key)) ||
        // A meaning inside another (看 and 看见) is too close for a pupil to rule out.
        first.meanings.some((x) => second.meanings.some((y) => x.includes(y) || y.includes(x)))
      );
    },
  };
}

function getFeatures(entry: Entry, synonymRows: Row<"synonyms">[]): Features {
  const meanings = uniq(entry.senses.flatMap(({ zh }) => splitMeanings(zh)));
  const synonymKeys = [
    ...meanings.map((meaning) => `meaning:${meaning}`),
    ...synonymRows.map(({ row }) => `synonyms:${row}`),
  ];
  const formKeys = [entry, ...entry.forms].flatMap(({ text, phonetic, phoneticUs }) => [
    `spelling:${text.toLowerCase()}`,
    ...compact([phonetic, phoneticUs]).map((ipa) => `phonemes:${getPhonemeKey(ipa)}`),
  ]);
  return { meanings, synonymKeys, conflictKeys: new Set([...synonymKeys, ...formKeys]) };
}
