import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { UnitCover } from "@/src/components/art/UnitCover";
import { Chip } from "@/src/components/ui/Chip";
import { Text } from "@/src/components/ui/Text";
import { WordPanel } from "@/src/components/word-popup/WordPanel";
import type { Lesson } from "@/src/domain/content";
import { listLessonKeyWords } from "@/src/domain/keyWords";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useBook } from "@/src/hooks/useBook";
import { radii, spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = {
  lesson: Lesson;
  lookup: WordLookup | null;
  isLookupOpen: boolean;
  /** False during an exercise, which the key words would give away. */
  areKeyWordsVisible: boolean;
  onLookUp: (lookup: WordLookup) => void;
  onCloseLookup: () => void;
};

/** The right-hand column of the Reader on a wide tablet. */
export function SidePanel({
  lesson,
  lookup,
  isLookupOpen,
  areKeyWordsVisible,
  onLookUp,
  onCloseLookup,
}: Props) {
  const { t } = useTranslation();
  const unitColors = useUnitColors(lesson.unit);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { marginBottom: insets.bottom }]}>
      <View style={[styles.cover, { backgroundColor: unitColors.soft }]}>
        <UnitCover unitNumber={lesson.unit} colors={unitColors} width={isLookupOpen ? 112 : 200} />
      </View>
      {lookup && <WordPanel lookup={lookup} isOpen={isLookupOpen} onClose={onCloseLookup} />}
      {!isLookupOpen && areKeyWordsVisible && <KeyWords lesson={lesson} onLookUp={onLookUp} />}
      {!isLookupOpen && !areKeyWordsVisible && (
        <Text variant="caption" isSecondary style={styles.notice}>
          {t("reader.keyWordsHidden")}
        </Text>
      )}
    </View>
  );
}

function KeyWords({ lesson, onLookUp }: Pick<Props, "lesson" | "onLookUp">) {
  const { t } = useTranslation();
  const unitColors = useUnitColors(lesson.unit);
  const keyWords = listLessonKeyWords(useBook(), lesson);

  return (
    <ScrollView contentContainerStyle={styles.keyWords}>
      {keyWords.length > 0 && (
        <Text role="heading" variant="heading">
          {t("reader.keyWords")}
        </Text>
      )}
      <View style={styles.chips}>
        {keyWords.map((word) => (
          <Chip
            key={word.id}
            label={word.text}
            colors={{ background: unitColors.soft, foreground: unitColors.strong }}
            onPress={() => onLookUp({ wordId: word.id })}
          />
        ))}
      </View>
      <Text variant="caption" isSecondary>
        {t("reader.panelHint")}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { width: 400, padding: spacing.lg, gap: spacing.md },
  cover: { alignItems: "center", padding: spacing.sm, borderRadius: radii.card },
  keyWords: { padding: spacing.sm, gap: spacing.sm },
  notice: { textAlign: "center" },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
