import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { AccentPhonetics } from "@/src/components/word/AccentPhonetics";
import { Phonetic } from "@/src/components/word/Phonetic";
import { SpeakerIcon } from "@/src/components/word/SpeakerIcon";
import type { WordForm } from "@/src/domain/content";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

type Props = { form: WordForm };

/** An inflected form that plays when tapped. */
export function FormRow({ form }: Props) {
  const { t } = useTranslation();
  const { play } = useWordPlayer();
  return (
    <Touchable
      accessibilityHint={t("word.playWord")}
      onPress={() => void play(form.audioKey)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <View style={styles.name}>
          <Text variant="caption" isSecondary>
            {t(`word.forms.${form.label}`)}
          </Text>
          <Text variant="heading">{form.text}</Text>
          {form.expansion !== null && <Text>{`= ${form.expansion}`}</Text>}
          {form.phoneticUs === null && <Phonetic phonetic={form.phonetic} />}
        </View>
        {form.phoneticUs !== null && <AccentPhonetics pronunciation={form} />}
      </View>
      <SpeakerIcon audioKey={form.audioKey} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: { flex: 1 },
  name: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
