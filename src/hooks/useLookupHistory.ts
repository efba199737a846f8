import { useEffect, useState } from "react";

import { resolveLookup, type WordEntry, type WordLookup } from "@/src/domain/wordLookup";

import { useBook } from "./useBook";
import { usePausedPlayback, useWordPlayer } from "./usePlayer";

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

/**
 * The pages that the pupil has opened since `firstLookup`. The lesson is paused while the caller is
 * mounted, and each entry is pronounced as it opens.
 */
export function useLookupHistory(firstLookup: WordLookup): LookupHistory {
  const book = useBook();
  const wordPlayer = useWordPlayer();
  const firstEntry = resolveLookup(book, firstLookup);
  const firstAudioKey = getAudioKey(firstEntry);
  const { wordId, senseIndex, formIndex, phraseId } = firstLookup;
  const lookupKey = JSON.stringify([wordId, senseIndex, formIndex, phraseId]);

  const [history, setHistory] = useState({ lookupKey, laterPages: [] as LookupPage[] });
  if (history.lookupKey !== lookupKey) setHistory({ lookupKey, laterPages: [] });
  const { laterPages } = history;
  const firstPage: LookupPage = { kind: "entry", lookup: firstLookup };
  const page = laterPages.at(-1) ?? firstPage;
  const previousPage = [firstPage, ...laterPages].at(-2);
  const pushPage = (nextPage: LookupPage) =>
    setHistory({ lookupKey, laterPages: [...laterPages, nextPage] });

  // Playing a word pauses the lesson permanently, so the temporary pause must come first.
  usePausedPlayback(lookupKey);
  useEffect(() => {
    void wordPlayer.play(firstAudioKey);
    return wordPlayer.stop;
  }, [wordPlayer, firstAudioKey, lookupKey]);

  return {
    pageKind: page.kind,
    entry: resolveLookup(book, page.lookup),
    previousEntry: previousPage && resolveLookup(book, previousPage.lookup),
    pageKey: `${lookupKey}/${laterPages.length}`,
    openEntry(lookup) {
      pushPage({ kind: "entry", lookup });
      void wordPlayer.play(getAudioKey(resolveLookup(book, lookup)));
    },
    openSentences: () => pushPage({ kind: "sentences", lookup: page.lookup }),
    goBack: () => setHistory({ lookupKey, laterPages: laterPages.slice(0, -1) }),
  };
}

function getAudioKey({ form, word }: WordEntry): string {
  return (form ?? word).audioKey;
}
