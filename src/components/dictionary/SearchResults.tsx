import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useDictionary } from "@/src/hooks/useDictionary";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";

type Props = { query: string; onOpen: (lookup: WordLookup) => void };

export function SearchResults({ query, onOpen }: Props) {
  const { t } = useTranslation();
  const searchWords = useDictionary().getWordSearch();
  const results = searchWords(query);
  const listRef = useRef<FlashListRef<WordLookup>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={results}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        results.length > 0 ? (
          <View style={screenStyles.column}>
            <Text aria-live="polite" variant="caption" isSecondary style={styles.resultCount}>
              {t("dictionary.resultCount", { count: results.length })}
            </Text>
          </View>
        ) : null
      }
      ListEmptyComponent={
        <EmptyState
          pose="searching"
          title={t("dictionary.noMatchTitle")}
          message={t("dictionary.noMatchMessage")}
        />
      }
      renderItem={({ item, index }) => (
        <DictionaryRow
          lookup={item}
          isFirst={index === 0}
          isLast={index === results.length - 1}
          onOpen={onOpen}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  resultCount: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
