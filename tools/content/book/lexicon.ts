import { groupByKeys } from "../collections";
import { getMatchSurfaces } from "../text/tokenize";
import { getFormDetails, listEntryForms } from "./buildEntries";
import type { Entry, EntryForm } from "./types";

export type Lexicon = {
  entriesById: Map<string, Entry>;
  /** The greatest number of tokens in a phrase. */
  maxTokenCount: number;
  /** Returns the headwords and forms that are spelled as `surfaces`, ignoring case. */
  findForms: (surfaces: string[]) => EntryForm[];
};

export function createLexicon(entries: Entry[]): Lexicon {
  let maxTokenCount = 1;
  const formsByText = groupByKeys(entries.flatMap(listEntryForms), (form) => {
    const surfaces = getMatchSurfaces(getFormDetails(form).text);
    maxTokenCount = Math.max(maxTokenCount, surfaces.length);
    return [surfaces.join(" ")];
  });
  return {
    entriesById: new Map(entries.map((entry) => [entry.id, entry])),
    maxTokenCount,
    findForms: (surfaces) => formsByText.get(surfaces.join(" ").toLowerCase()) ?? [],
  };
}
