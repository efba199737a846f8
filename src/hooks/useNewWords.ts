import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import type { NewWord } from "@/src/domain/records";
import type { AppServices } from "@/src/services/createAppServices";

import { useServices } from "./useServices";
import { useShowToast } from "./useShowToast";
import { useStoredQuery, type StoredQuery } from "./useStoredQuery";

/** Omits the records whose word the book no longer has. They stay in storage. */
export function useNewWords(): NewWord[] | undefined {
  return useNewWordSelection((records) => records);
}

/** Re-renders only when a word is added or removed. Empty until the first read ends. */
export function useNewWordIds(): ReadonlySet<string> {
  return new Set(useNewWordSelection(getWordIds));
}

/** Re-renders only when this word is added or removed. */
export function useIsNewWord(wordId: string): boolean {
  return (
    useNewWordSelection((records) => records.some((record) => record.wordId === wordId)) ?? false
  );
}

export function useAddNewWords(): (wordIds: string[]) => void {
  return useMutation({ mutationFn: useServices().newWordRepository.addNewWords }).mutate;
}

/** The returned function shows a toast with Undo, and resolves to false if the removal failed. */
export function useRemoveNewWord(): (wordId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { book, newWordRepository, reportSaveError } = useServices();
  const showToast = useShowToast();

  function offerUndo(record: NewWord) {
    showToast({
      message: t("word.removed", { text: book.getWord(record.wordId).text }),
      action: {
        label: t("common.undo"),
        onPress: () => void newWordRepository.restoreNewWord(record).catch(reportSaveError),
      },
    });
  }

  return async (wordId) => {
    try {
      const record = await newWordRepository.removeNewWord(wordId);
      if (record) offerUndo(record);
      return true;
    } catch (error) {
      reportSaveError(error);
      return false;
    }
  };
}

/** Adding back a word that this hook removed restores its whole record, as Undo does. */
export function useNewWordToggle(wordId: string) {
  const { addNewWords, removeNewWord, restoreNewWord } = useServices().newWordRepository;
  const isNewWord = useIsNewWord(wordId);
  const removedRecordRef = useRef<NewWord>(undefined);

  const { mutate, isError } = useMutation({
    async mutationFn() {
      const removedRecord = removedRecordRef.current;
      if (isNewWord) removedRecordRef.current = (await removeNewWord(wordId)) ?? removedRecord;
      else if (removedRecord?.wordId === wordId) await restoreNewWord(removedRecord);
      else await addNewWords([wordId]);
    },
  });
  return { isNewWord, toggleNewWord: () => mutate(), hasFailed: isError };
}

function useNewWordSelection<Selection>(select: (records: NewWord[]) => Selection) {
  return useStoredQuery({ ...getNewWordsQuery(useServices()), select });
}

export function getNewWordsQuery({ book, newWordRepository }: AppServices): StoredQuery<NewWord[]> {
  return {
    queryKey: ["newWords"],
    tableNames: ["newWords"],
    async queryFn() {
      const records = await newWordRepository.listNewWords();
      return records.filter(({ wordId }) => book.findWord(wordId));
    },
  };
}

function getWordIds(records: NewWord[]): string[] {
  return records.map(({ wordId }) => wordId);
}
