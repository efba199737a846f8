import { compact } from "es-toolkit/array/compact";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AnswerIcon } from "@/src/components/practice/AnswerIcon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { PronunciationButton } from "@/src/components/word/PronunciationButton";
import type { DictationItem } from "@/src/domain/dictation/dictationItems";
import { spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

type Props = { item: DictationItem; itemNumber: number; isWrong: boolean; onToggle: () => void };

export function AnswerSheetRow({ item, itemNumber, isWrong, onToggle }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { word, form, spoken, hint } = item;
  const note = form
    ? t("dictation.formOf", { label: t(`word.forms.${form.label}`), text: word.text })
    : word.spellingUs && t("dictation.americanSpelling", { text: word.spellingUs });

  return (
    <View style={[styles.row, isWrong && { backgroundColor: colors.wrongSoft }]}>
      <Touchable
        role="checkbox"
        aria-checked={isWrong}
        aria-label={t("dictation.markWrong", { number: itemNumber, text: spoken.text })}
        onPress={onToggle}
        style={styles.target}
      >
        <Text variant="label" isSecondary style={styles.number}>
          {itemNumber}
        </Text>
        <View style={styles.texts}>
          <Text variant="title" color={isWrong ? colors.wrong : undefined}>
            {spoken.text}
          </Text>
          <Text variant="caption" isSecondary>
            {compact([note, hint]).join("\n")}
          </Text>
        </View>
        <AnswerIcon isCorrect={!isWrong} size={28} />
      </Touchable>
      <PronunciationButton audioKey={spoken.audioKey} text={spoken.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: spacing.xs },
  target: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
  },
  number: { minWidth: 28, textAlign: "center" },
  texts: { flex: 1 },
});
