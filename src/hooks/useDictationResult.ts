import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";

import type { Answer } from "@/src/domain/practice/answers";

import { useServices } from "./useServices";

/** Saves one dictation, once. After a failed save it can be saved again. */
export function useDictationResult() {
  const { recordAnswers } = useServices().attemptRepository;
  const { mutate, data, isPending } = useMutation({ mutationFn: recordAnswers });
  // The second tap of a double tap can arrive before `isPending` is rendered.
  const isSubmittedRef = useRef(false);

  function saveAnswers(answers: Answer[]): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    mutate(
      { kind: "spelling", lessonId: null, answers },
      { onError: () => (isSubmittedRef.current = false) },
    );
  }

  return { savedAnswers: data, isSaving: isPending, saveAnswers };
}
