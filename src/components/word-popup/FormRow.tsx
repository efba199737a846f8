import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { AccentPhonetics } from "@/src/components/word/AccentPhonetics";
import { SpeakerIcon } from "@/src/components/word/SpeakerIcon";
import type { WordForm } from "@/src/domain/content";
import { useWordPlayer } from "@/src/hooks/usePlayer";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";

type Props = { form: WordForm };

/** An inflected form that plays when tapped. */
export function FormRow({ form }: Props) {
  const { t } = useTranslation();
  const { play } = useWordPlayer();
  const label = t(`word.forms.${form.label}`);
  const description = compact([form.text, label, form.expansion]).join(", ");
  return (
    <Touchable
      aria-label={t("word.pronounce", { text: description })}
      onPress={() => void play(form.audioKey)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <Text variant="caption" isSecondary>
          {label}
        </Text>
        <Text variant="heading">{form.text}</Text>
        {form.expansion !== null && <Text>{`= ${form.expansion}`}</Text>}
        <AccentPhonetics pronunciation={form} />
      </View>
      <SpeakerIcon audioKey={form.audioKey} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xxs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});
