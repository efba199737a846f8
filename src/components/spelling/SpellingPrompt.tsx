import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { Phonetic } from "@/src/components/word/Phonetic";
import { PronunciationButton } from "@/src/components/word/PronunciationButton";
import type { Word } from "@/src/domain/content";
import { usePromptAudio } from "@/src/hooks/usePromptAudio";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

type Props = { word: Word; isPhoneticVisible: boolean };

export function SpellingPrompt({ word, isPhoneticVisible }: Props) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  usePromptAudio(word.audioKey);

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      <PronunciationButton
        audioKey={word.audioKey}
        isProminent
        size={isCompact ? MIN_TOUCH_TARGET : 64}
      />
      <View style={styles.texts}>
        <Text role="heading" variant={isCompact ? "heading" : "title"}>
          {word.zh}
        </Text>
        <View style={styles.details}>
          <Text isSecondary>{t(`word.partOfSpeechAbbreviations.${word.pos}`)}</Text>
          {isPhoneticVisible && <Phonetic phonetic={word.phonetic} />}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  compactCard: { padding: spacing.sm, gap: spacing.md },
  texts: { flex: 1 },
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
