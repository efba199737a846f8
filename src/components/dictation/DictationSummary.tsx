import { PracticeSummary } from "@/src/components/practice/PracticeSummary";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import type { SavedAnswer } from "@/src/domain/practice/answers";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";

type Props = {
  items: DictationItem[];
  /** One for each item, in order. */
  answers: SavedAnswer[];
  onRetry: (missedItems: DictationItem[]) => void;
  onRestart: () => void;
};

export function DictationSummary({ items, answers, onRetry, onRestart }: Props) {
  const missedItems = items.filter((_item, index) => !answers[index]?.isCorrect);
  usePracticeActivity({});

  // A word that was dictated in two forms has one row, which names the missed form.
  const getForm = (wordId: string) =>
    [...missedItems, ...items].find(({ word }) => word.id === wordId)?.form;

  return (
    <PracticeSummary
      answers={answers}
      getForm={getForm}
      onRetry={() => onRetry(missedItems)}
      onRestart={onRestart}
    />
  );
}
