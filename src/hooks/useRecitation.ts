import { useState } from "react";

export const CONCEALMENTS = ["initials", "hidden"] as const;
export type Concealment = (typeof CONCEALMENTS)[number];

export type Recitation = ReturnType<typeof useRecitation>;

/** `concealment` is null while the pupil is not reciting. Setting it conceals every sentence again. */
export function useRecitation() {
  const [concealment, setConcealment] = useState<Concealment | null>(null);
  const [revealedSentenceIds, setRevealedSentenceIds] = useState<string[]>([]);

  return {
    concealment,
    revealedSentenceIds,
    setConcealment(newConcealment: Concealment | null) {
      setConcealment(newConcealment);
      setRevealedSentenceIds([]);
    },
    revealSentence(sentenceId: string) {
      setRevealedSentenceIds((sentenceIds) => [...sentenceIds, sentenceId]);
    },
  };
}
