import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { Oriole } from "@/src/components/art/Oriole";
import { Button } from "@/src/components/ui/Button";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { ExampleText } from "@/src/components/word/ExampleText";
import { SpeakerIcon } from "@/src/components/word/SpeakerIcon";
import type { Word } from "@/src/domain/content";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import { useIsWithinDoubleTap } from "@/src/hooks/useIsWithinDoubleTap";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { MOTION_DURATION_MS, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

import { PracticeFooter } from "./PracticeFooter";

type Props = {
  word: Word;
  /** The right option or spelling, which screen readers announce. */
  correctText: string;
  isCorrect: boolean;
  isLastItem: boolean;
  onNext: () => void;
};

/** Says whether the answer was right, and teaches the word with its example. */
export function AnswerFeedback({ word, correctText, isCorrect, isLastItem, onNext }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isCompact } = useLayout();
  const { play } = useWordPlayer();
  const announcement = isCorrect
    ? t("practice.rightTitle")
    : t("practice.rightAnswerIs", { answer: correctText });
  useAnnouncement(announcement);
  const nextLabel = t(isLastItem ? "practice.seeResults" : "practice.next");
  // On a small phone this panel appears under the finger. Disabling Next would make it blink.
  const pointerEvents = useIsWithinDoubleTap() ? "none" : "auto";

  return (
    <Animated.View entering={FadeInDown.duration(MOTION_DURATION_MS)} style={{ pointerEvents }}>
      <PracticeFooter actions={<Button label={nextLabel} onPress={onNext} />}>
        <View style={styles.row}>
          {!isCompact && <Oriole pose={isCorrect ? "singing" : "reading"} size={72} />}
          <View style={styles.texts}>
            <Text role="heading" variant="heading" color={isCorrect ? colors.correct : undefined}>
              {t(isCorrect ? "practice.rightTitle" : "practice.wrongTitle")}
            </Text>
            <Touchable
              aria-label={t("word.playExample", { text: `${word.exampleEn} ${word.exampleZh}` })}
              onPress={() => void play(word.exampleAudioKey)}
              style={styles.row}
            >
              <ExampleText sense={word} markColor={colors.correct} />
              <SpeakerIcon audioKey={word.exampleAudioKey} />
            </Touchable>
          </View>
        </View>
      </PracticeFooter>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1 },
});
