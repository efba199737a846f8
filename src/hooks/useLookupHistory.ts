import { useState } from "react";

import {
  getEntryAudioKey,
  getLookupKey,
  resolveLookup,
  type WordEntry,
  type WordLookup,
} from "@/src/domain/wordLookup";

import { useBook } from "./useBook";
import { useWordPlayer } from "./usePlayer";

type LookupPage = { kind: "entry" | "sentences"; lookup: WordLookup };

export type LookupHistory = {
  pageKind: LookupPage["kind"];
  entry: WordEntry;
  /** The entry that `goBack` returns to. Undefined on the first page. */
  previousEntry: WordEntry | undefined;
  /** Differs between consecutive pages. */
  pageKey: string;
  openEntry: (lookup: WordLookup) => void;
  openSentences: () => void;
  goBack: () => void;
};

/** The pages that the pupil has opened since `firstLookup`. `openEntry` pronounces its entry. */
export function useLookupHistory(firstLookup: WordLookup): LookupHistory {
  const book = useBook();
  const wordPlayer = useWordPlayer();
  const lookupKey = getLookupKey(firstLookup);

  const [history, setHistory] = useState({ lookupKey, laterPages: [] as LookupPage[] });
  if (history.lookupKey !== lookupKey) setHistory({ lookupKey, laterPages: [] });
  const { laterPages } = history;
  const firstPage: LookupPage = { kind: "entry", lookup: firstLookup };
  const page = laterPages.at(-1) ?? firstPage;
  const previousPage = [firstPage, ...laterPages].at(-2);
  const pushPage = (nextPage: LookupPage) =>
    setHistory({ lookupKey, laterPages: [...laterPages, nextPage] });

  return {
    pageKind: page.kind,
    entry: resolveLookup(book, page.lookup),
    previousEntry: previousPage && resolveLookup(book, previousPage.lookup),
    pageKey: `${lookupKey}/${laterPages.length}`,
    openEntry(lookup) {
      pushPage({ kind: "entry", lookup });
      void wordPlayer.play(getEntryAudioKey(resolveLookup(book, lookup)));
    },
    openSentences: () => pushPage({ kind: "sentences", lookup: page.lookup }),
    goBack: () => setHistory({ lookupKey, laterPages: laterPages.slice(0, -1) }),
  };
}
