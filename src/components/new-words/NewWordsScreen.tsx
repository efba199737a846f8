import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { CardCell } from "@/src/components/ui/CardCell";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { WordPopup } from "@/src/components/word-popup/WordPopup";
import { sortNewWords, type NewWordOrder } from "@/src/domain/newWords";
import type { NewWord } from "@/src/domain/records";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useNewWords } from "@/src/hooks/useNewWords";
import { spacing } from "@/src/theme/metrics";

import { ListControls } from "./ListControls";
import { NewWordRow } from "./NewWordRow";
import { NewWordsTitle } from "./NewWordsTitle";
import { PracticeCards } from "./PracticeCards";

export function NewWordsScreen() {
  const { t } = useTranslation();
  const records = useNewWords();
  const [order, setOrder] = useState<NewWordOrder>("date");
  const [isEditing, setIsEditing] = useState(false);
  const [lookup, setLookup] = useState<WordLookup | null>(null);
  const listRef = useRef<FlashListRef<NewWord>>(null);
  useScrollToTop(listRef);

  const sortedRecords = sortNewWords(records ?? [], order);
  if (isEditing && sortedRecords.length === 0) setIsEditing(false);

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={sortedRecords}
        keyExtractor={(record) => record.wordId}
        // The default follows the first visible row to its new index when the order changes.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={[screenStyles.column, styles.header]}>
            <NewWordsTitle records={sortedRecords} />
            <PracticeCards />
            {sortedRecords.length > 0 && (
              <ListControls
                order={order}
                onChangeOrder={setOrder}
                isEditing={isEditing}
                onToggleEditing={() => setIsEditing(!isEditing)}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          records ? (
            <EmptyState
              pose="reading"
              title={t("newWords.emptyTitle")}
              message={t("newWords.emptyMessage")}
            />
          ) : (
            <ActivityIndicator aria-label={t("common.loading")} style={styles.loading} />
          )
        }
        renderItem={({ item, index }) => (
          <View style={screenStyles.column}>
            <CardCell isFirst={index === 0} isLast={index === sortedRecords.length - 1}>
              <NewWordRow
                record={item}
                isEditing={isEditing}
                onPress={() => setLookup({ wordId: item.wordId })}
              />
            </CardCell>
          </View>
        )}
      />
      {lookup && <WordPopup lookup={lookup} onClose={() => setLookup(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.xs },
  loading: { margin: spacing.xxl },
});
