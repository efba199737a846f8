import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";

import { useSourceColors } from "@/src/components/dictation/useSourceAppearance";
import { PracticeActions } from "@/src/components/practice/PracticeActions";
import { Button } from "@/src/components/ui/Button";
import { CardCell } from "@/src/components/ui/CardCell";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { NavigationHeader } from "@/src/components/ui/NavigationHeader";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import { TaughtWordRow } from "@/src/components/unit-review/TaughtWordRow";
import { WordPopup } from "@/src/components/word-popup/WordPopup";
import { listTaughtWords } from "@/src/domain/taughtWords";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useBook } from "@/src/hooks/useBook";
import { useIncorrectWordIds } from "@/src/hooks/useIncorrectWords";
import { usePracticeActivity } from "@/src/hooks/usePracticeActivity";
import type { ScreenProps } from "@/src/navigation/routes";
import { spacing } from "@/src/theme/metrics";

const DICTATION_SOURCE = { kind: "mistakes" } as const;

export function MistakesScreen({ navigation }: ScreenProps<"Mistakes">) {
  const { t } = useTranslation();
  const wordIds = useIncorrectWordIds();
  const count = wordIds?.length ?? 0;

  return (
    <Screen>
      <NavigationHeader
        title={t("mistakes.title")}
        subtitle={count > 0 ? t("newWords.wordCount", { count }) : undefined}
      />
      {!wordIds && <ActivityIndicator aria-label={t("common.loading")} style={styles.centred} />}
      {wordIds && count > 0 && <MistakeList wordIds={wordIds} />}
      {wordIds && count === 0 && (
        <ScrollView contentContainerStyle={styles.centred}>
          <EmptyState
            pose="cheering"
            title={t("mistakes.emptyTitle")}
            message={t("mistakes.emptyMessage")}
          >
            <Button
              label={t("mistakes.takeTest")}
              onPress={() => navigation.navigate("WordTest", { source: { kind: "newWords" } })}
            />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

function MistakeList({ wordIds }: { wordIds: string[] }) {
  const { t } = useTranslation();
  const colors = useSourceColors(DICTATION_SOURCE);
  const taughtWords = listTaughtWords(useBook(), wordIds);
  const [lookup, setLookup] = useState<WordLookup | null>(null);
  usePracticeActivity({});

  return (
    <>
      <FlashList
        data={taughtWords}
        keyExtractor={({ word, form }) => `${word.id}:${form?.label}:${form?.text}`}
        getItemType={({ form }) => (form ? "form" : "headword")}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={screenStyles.column}>
            <Text isSecondary style={styles.explanation}>
              {t("mistakes.explanation")}
            </Text>
          </View>
        }
        renderItem={({ item, index }) => (
          <View style={screenStyles.column}>
            <CardCell isFirst={index === 0} isLast={index === taughtWords.length - 1}>
              <TaughtWordRow {...item} formColor={colors.main} onLookUp={setLookup} />
            </CardCell>
          </View>
        )}
      />
      <PracticeActions
        source={{ kind: "words", wordIds }}
        dictationSource={DICTATION_SOURCE}
        colors={colors}
      />
      {lookup && <WordPopup lookup={lookup} onClose={() => setLookup(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { flexGrow: 1, justifyContent: "center" },
  content: { paddingBottom: spacing.lg },
  explanation: { padding: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
