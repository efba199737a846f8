import { useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import { useDictationResult } from "@/src/hooks/useDictationResult";
import { useLeaveConfirmation } from "@/src/hooks/useLeaveConfirmation";

import { AnswerSheet } from "./AnswerSheet";
import { DictationPlayer } from "./DictationPlayer";
import { DictationSummary } from "./DictationSummary";

type Props = {
  source: DictationSource;
  items: DictationItem[];
  isHintVisible: boolean;
  onToggleHint: () => void;
  onRetry: (missedItems: DictationItem[]) => void;
  onRestart: () => void;
};

/** The words are read, then marked, then summarised. */
export function DictationSession({ items, onRetry, onRestart, ...playerProps }: Props) {
  const { t } = useTranslation();
  const [isMarking, setIsMarking] = useState(false);
  const { savedAnswers, isSaving, saveAnswers } = useDictationResult();
  const leaveConfirmation = useLeaveConfirmation(savedAnswers === undefined);

  if (savedAnswers) {
    return (
      <DictationSummary
        items={items}
        answers={savedAnswers}
        onRetry={onRetry}
        onRestart={onRestart}
      />
    );
  }
  return (
    <>
      {isMarking ? (
        <AnswerSheet items={items} isSaving={isSaving} onSave={saveAnswers} />
      ) : (
        <DictationPlayer
          {...playerProps}
          items={items}
          isSuspended={leaveConfirmation.isAsking}
          onShowAnswers={() => setIsMarking(true)}
        />
      )}
      <ConfirmDialog
        isOpen={leaveConfirmation.isAsking}
        title={t("dictation.leaveTitle")}
        message={t("dictation.leaveMessage")}
        confirmLabel={t("dictation.leave")}
        cancelLabel={t("dictation.stay")}
        onConfirm={leaveConfirmation.confirmLeave}
        onCancel={leaveConfirmation.cancelLeave}
      />
    </>
  );
}
