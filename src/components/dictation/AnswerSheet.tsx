import { xor } from "es-toolkit/array/xor";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { PracticeFooter } from "@/src/components/practice/PracticeFooter";
import { Button } from "@/src/components/ui/Button";
import { Card } from "@/src/components/ui/Card";
import { Divider } from "@/src/components/ui/Divider";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import { countCorrectAnswers, type Answer } from "@/src/domain/practice/answers";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";
import { spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";

import { AnswerSheetRow } from "./AnswerSheetRow";

type Props = {
  items: DictationItem[];
  isSaving: boolean;
  /** Receives one answer for each item, in order. */
  onSave: (answers: Answer[]) => void;
};

export function AnswerSheet({ items, isSaving, onSave }: Props) {
  const { t } = useTranslation();
  const [wrongIndexes, setWrongIndexes] = useState<number[]>([]);
  usePracticeActivity({});
  const answers = items.map(({ word }, index) => ({
    wordId: word.id,
    isCorrect: !wrongIndexes.includes(index),
  }));

  return (
    <>
      <NavigationHeader title={t("dictation.answerSheet")} />
      <ScrollView contentContainerStyle={[screenStyles.column, styles.content]}>
        <Text isSecondary style={styles.instruction}>
          {t("dictation.markInstruction")}
        </Text>
        <Card isFlush>
          {items.map((item, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <AnswerSheetRow
                item={item}
                itemNumber={index + 1}
                isWrong={wrongIndexes.includes(index)}
                onToggle={() => setWrongIndexes((indexes) => xor(indexes, [index]))}
              />
            </Fragment>
          ))}
        </Card>
      </ScrollView>
      <PracticeFooter>
        <View style={styles.footer}>
          <Text
            variant="heading"
            aria-live="polite"
            maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
            style={styles.tally}
          >
            {t("dictation.tally", {
              correctCount: countCorrectAnswers(answers),
              wrongCount: wrongIndexes.length,
            })}
          </Text>
          <Button label={t("dictation.save")} isBusy={isSaving} onPress={() => onSave(answers)} />
        </View>
      </PracticeFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.lg, gap: spacing.md },
  instruction: { paddingHorizontal: spacing.xs },
  footer: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  tally: { flex: 1, paddingLeft: spacing.xs },
});
