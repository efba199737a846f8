import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import { AccentPhonetics } from "@/src/components/word/AccentPhonetics";
import { PronunciationButton } from "@/src/components/word/PronunciationButton";
import type { Word } from "@/src/domain/content";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";

/** A longer headword would not fit beside the button in the largest type. */
const MAX_HERO_LENGTH = 11;

type Props = { word: Word };

export function EntryHeader({ word }: Props) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const isHero = !isCompact && word.text.length <= MAX_HERO_LENGTH;
  return (
    <View>
      <View style={styles.headline}>
        <Text
          role="heading"
          variant={isHero ? "hero" : "display"}
          maxFontSizeMultiplier={1.1}
          style={styles.headword}
        >
          {word.text}
        </Text>
        <PronunciationButton
          isProminent
          audioKey={word.audioKey}
          text={word.text}
          size={isCompact ? 48 : 56}
        />
      </View>
      <AccentPhonetics pronunciation={word} />
      {word.spellingUs !== null && (
        <Text variant="caption" isSecondary>
          {t("wordPopup.americanSpelling", { text: word.spellingUs })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  headword: { flex: 1 },
});
