import { createDictationLists, type DictationList } from "@/src/domain/dictation/dictationLists";

import { useBook } from "./useBook";
import { useIncorrectWordIds } from "./useIncorrectWords";
import { useNewWords } from "./useNewWords";
import { useSetting } from "./useSettings";

export function useDictationLists(): DictationList[] | undefined {
  const book = useBook();
  const newWords = useNewWords();
  const incorrectWordIds = useIncorrectWordIds();
  const isUnlocked = useSetting("unlocked");
  if (!newWords || !incorrectWordIds) return undefined;
  return createDictationLists({ book, newWords, incorrectWordIds, isUnlocked });
}
