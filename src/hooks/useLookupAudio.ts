import { useEffect } from "react";

import {
  getEntryAudioKey,
  getLookupKey,
  resolveLookup,
  type WordLookup,
} from "@/src/domain/wordLookup";

import { useBook } from "./useBook";
import { usePausedPlayback, useWordPlayer } from "./usePlayer";

/** Pauses the lesson until the caller unmounts, and pronounces each new `lookup`. Null does neither. */
export function useLookupAudio(lookup: WordLookup | null): void {
  const book = useBook();
  const wordPlayer = useWordPlayer();
  const lookupKey = lookup && getLookupKey(lookup);
  const audioKey = lookup && getEntryAudioKey(resolveLookup(book, lookup));

  // Playing a word pauses the lesson permanently, so the temporary pause must come first.
  usePausedPlayback(lookupKey);
  useEffect(() => {
    if (audioKey === null) return;
    void wordPlayer.play(audioKey);
    return wordPlayer.stop;
  }, [wordPlayer, audioKey, lookupKey]);
}
