import { useTranslation } from "react-i18next";

import { PracticeHeader } from "@/src/components/practice/PracticeHeader";
import { DownloadBanner } from "@/src/components/reader/DownloadBanner";
import { ConfirmDialog } from "@/src/components/ui/ConfirmDialog";
import { Divider } from "@/src/components/ui/Divider";
import type { Lesson } from "@/src/domain/content";
import { useClozeExercise } from "@/src/hooks/useClozeExercise";
import { useLeaveConfirmation } from "@/src/hooks/useLeaveConfirmation";
import { useLessonPlayer } from "@/src/hooks/usePlayer";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";

import { ClozeOptions } from "./ClozeOptions";
import { ClozeResult } from "./ClozeResult";
import { ClozeText } from "./ClozeText";

type Props = { lesson: Lesson; onExit: () => void };

/** Takes the Reader's space below its header. */
export function ClozeExercise({ lesson, onExit }: Props) {
  const { t } = useTranslation();
  const { playSentenceOnce } = useLessonPlayer();
  const exercise = useClozeExercise(lesson.id);
  const { blanks, choices, activeIndex, answers } = exercise.state;
  const activeBlank = blanks[activeIndex];
  const filledCount = choices.filter((choice) => choice !== null).length;
  const leaveConfirmation = useLeaveConfirmation(filledCount > 0 && answers === null);
  usePracticeActivity({ lessonId: lesson.id, wordId: activeBlank?.token.wordId });

  function pressBlank(blankIndex: number, sentenceId: string) {
    exercise.activateBlank(blankIndex);
    if (answers) playSentenceOnce(sentenceId);
  }

  return (
    <>
      <PracticeHeader
        itemNumber={filledCount}
        completedCount={filledCount}
        totalCount={blanks.length}
        progressLabel={t("cloze.progress", { filledCount, total: blanks.length })}
        closeLabel={t("cloze.exit")}
        onClose={() => leaveConfirmation.requestLeave(onExit)}
      />
      <Divider />
      <ClozeText lesson={lesson} state={exercise.state} onPressBlank={pressBlank} />
      <DownloadBanner lesson={lesson} />
      {answers && (
        <ClozeResult
          lesson={lesson}
          answers={answers}
          onRestart={exercise.restartExercise}
          onExit={onExit}
        />
      )}
      {!answers && activeBlank && (
        <ClozeOptions
          lesson={lesson}
          blank={activeBlank}
          blankNumber={activeIndex + 1}
          choice={choices[activeIndex] ?? null}
          canSubmit={filledCount === blanks.length}
          onChoose={exercise.chooseOption}
          onSubmit={exercise.submitAnswers}
        />
      )}
      <ConfirmDialog
        isOpen={leaveConfirmation.isAsking}
        title={t("cloze.leaveTitle")}
        message={t("cloze.leaveMessage")}
        confirmLabel={t("cloze.leave")}
        cancelLabel={t("cloze.stay")}
        onConfirm={leaveConfirmation.confirmLeave}
        onCancel={leaveConfirmation.cancelLeave}
      />
    </>
  );
}
