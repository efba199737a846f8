import BookOpen from "lucide-react-native/icons/book-open";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { ExampleCard } from "@/src/components/word/ExampleCard";
import type { WordEntry, WordLookup } from "@/src/domain/wordLookup";
import { useDictionary } from "@/src/hooks/useDictionary";
import { MIN_TOUCH_TARGET, spacing } from "@/src/theme/metrics";
import { useTheme } from "@/src/theme/useTheme";

import { EntryHeader } from "./EntryHeader";
import { EntryLinks } from "./EntryLinks";
import { EntrySection } from "./EntrySection";
import { FormRow } from "./FormRow";
import { PhraseBanner } from "./PhraseBanner";
import { SenseLine } from "./SenseLine";

type Props = {
  entry: WordEntry;
  onOpenEntry: (lookup: WordLookup) => void;
  onOpenSentences: () => void;
};

export function EntryPage({ entry, onOpenEntry, onOpenSentences }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const concordance = useDictionary().getConcordance();
  const { word, sense, otherSenses, form, otherForms, phrase } = entry;
  const sentenceCount = concordance.getSentenceIds(word.id).length;
  const otherPhrases = concordance
    .getPhraseIds(word.id)
    .filter((phraseId) => phraseId !== phrase?.id)
    .map((phraseId) => ({ wordId: phraseId }));

  return (
    <View style={styles.page}>
      <EntryHeader word={word} />
      <SenseLine sense={sense} isPrimary />
      {form && <FormRow form={form} />}
      {phrase && (
        <PhraseBanner phrase={phrase} onPress={() => onOpenEntry({ wordId: phrase.id })} />
      )}
      <ExampleCard sense={sense} />
      {sentenceCount > 0 && (
        <Touchable onPress={onOpenSentences} style={styles.sentencesLink}>
          <Icon icon={BookOpen} size={20} color={colors.secondaryText} />
          <Text variant="label" style={styles.sentencesLabel}>
            {t("wordPopup.sentenceCount", { count: sentenceCount })}
          </Text>
          <Icon icon={ChevronRight} size={20} color={colors.secondaryText} />
        </Touchable>
      )}

      {otherSenses.length > 0 && (
        <EntrySection title={t("wordPopup.otherSenses")}>
          {otherSenses.map((otherSense) => (
            <View key={otherSense.exampleEn} style={styles.otherSense}>
              <SenseLine sense={otherSense} />
              <ExampleCard sense={otherSense} />
            </View>
          ))}
        </EntrySection>
      )}
      {otherForms.length > 0 && (
        <EntrySection title={t(form ? "wordPopup.otherForms" : "wordPopup.forms")}>
          {otherForms.map((otherForm) => (
            <FormRow key={`${otherForm.text}/${otherForm.label}`} form={otherForm} />
          ))}
        </EntrySection>
      )}
      <EntryLinks title={t("wordPopup.phrases")} lookups={otherPhrases} onOpen={onOpenEntry} />
      <EntryLinks
        title={t("wordPopup.phraseWords")}
        lookups={concordance.getPhraseWords(word.id)}
        onOpen={onOpenEntry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.sm },
  sentencesLink: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  sentencesLabel: { flex: 1 },
  otherSense: { gap: spacing.sm, paddingVertical: spacing.xs },
});
