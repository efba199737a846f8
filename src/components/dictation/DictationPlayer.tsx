import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { PracticeHeader } from "@/src/components/practice/PracticeHeader";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { screenStyles } from "@/src/components/ui/Screen";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import type { DictationSource } from "@/src/domain/dictation/dictationLists";
import { useDictationPlayback } from "@/src/hooks/useDictationPlayback";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";
import { spacing } from "@/src/theme/metrics";

import { DictationControls } from "./DictationControls";
import { DictationPrompt } from "./DictationPrompt";
import { useSourceColors } from "./useSourceAppearance";

type Props = {
  source: DictationSource;
  items: DictationItem[];
  isSuspended: boolean;
  isHintVisible: boolean;
  onToggleHint: () => void;
  onShowAnswers: () => void;
};

/** The answers wait for a tap, because the pupil may still be writing when the last word ends. */
export function DictationPlayer({
  source,
  items,
  isSuspended,
  isHintVisible,
  onToggleHint,
  onShowAnswers,
}: Props) {
  const { t } = useTranslation();
  const colors = useSourceColors(source);
  const playback = useDictationPlayback(items, isSuspended);
  const { state, item } = playback;
  const itemNumber = state.itemIndex + 1;
  const isFinished = state.phase === "finished";
  usePracticeActivity({ wordId: item.word.id });

  return (
    <>
      <PracticeHeader
        itemNumber={itemNumber}
        completedCount={isFinished ? items.length : state.itemIndex}
        totalCount={items.length}
        progressLabel={t("dictation.progress", { number: itemNumber, total: items.length })}
      />
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        {isFinished ? (
          <EmptyState
            pose="cheering"
            title={t("dictation.finishedTitle")}
            message={t("dictation.finishedMessage")}
          >
            {/* Not in a footer, where a second tap would land on the answer sheet's Save. */}
            <Button label={t("dictation.showAnswers")} onPress={onShowAnswers} />
            <Button
              variant="outline"
              label={t("dictation.listenAgain")}
              onPress={playback.repeatItem}
            />
          </EmptyState>
        ) : (
          <DictationPrompt
            item={item}
            state={state}
            colors={colors}
            isHintVisible={isHintVisible}
          />
        )}
      </ScrollView>
      {!isFinished && (
        <DictationControls
          playback={playback}
          colors={colors}
          isHintVisible={isHintVisible}
          onToggleHint={onToggleHint}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", paddingVertical: spacing.sm },
});
