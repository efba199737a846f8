import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  ScrollView,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewInstance,
} from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { screenStyles } from "@/src/components/ui/Screen";
import { Text } from "@/src/components/ui/Text";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useDelayedValue } from "@/src/hooks/useDelayedValue";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";

/** The rows that a phone shows above its keyboard. The others follow a frame later. */
const IMMEDIATE_ROW_COUNT = 5;
/** More than a tablet shows, so that there is always something to scroll. */
const PAGE_SIZE = 20;
const NO_LOOKUPS: WordLookup[] = [];

type Props = {
  lookups: WordLookup[];
  newWordIds: ReadonlySet<string>;
  onOpen: (lookup: WordLookup) => void;
};

/**
 * Covers its parent, and adds a page of rows as the user scrolls. A FlashList would measure and
 * render its whole pool of rows on each keystroke.
 */
export function SearchResults({ lookups, newWordIds, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const delayedLookups = useDelayedValue(lookups, NO_LOOKUPS);
  const [scrolledList, setScrolledList] = useState({ lookups, rowCount: PAGE_SIZE });
  const rowCount = scrolledList.lookups === delayedLookups ? scrolledList.rowCount : PAGE_SIZE;
  const rowProps = { newWordIds, onOpen };
  useScrollToTop(scrollRef);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [lookups]);

  function addPageNearEnd({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const isNearEnd = contentOffset.y + 1.5 * layoutMeasurement.height > contentSize.height;
    if (isNearEnd && rowCount < lookups.length) {
      setScrolledList({ lookups, rowCount: rowCount + PAGE_SIZE });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      aria-busy={lookups !== delayedLookups}
      onScroll={addPageNearEnd}
      scrollEventThrottle={100}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {lookups.length === 0 ? (
        <EmptyState
          pose="searching"
          title={t("dictionary.noMatchTitle")}
          message={t("dictionary.noMatchMessage")}
        />
      ) : (
        <Text aria-live="polite" variant="caption" isSecondary style={styles.count}>
          {t("dictionary.resultCount", { count: lookups.length })}
        </Text>
      )}
      <ResultRows lookups={lookups} startIndex={0} endIndex={IMMEDIATE_ROW_COUNT} {...rowProps} />
      <View style={lookups.length <= IMMEDIATE_ROW_COUNT && styles.hidden}>
        <ResultRows
          lookups={delayedLookups}
          startIndex={IMMEDIATE_ROW_COUNT}
          endIndex={rowCount}
          {...rowProps}
        />
      </View>
    </ScrollView>
  );
}

type ResultRowsProps = Props & { startIndex: number; endIndex: number };

/** Keyed by index, so that a keystroke updates rows instead of remounting them. */
function ResultRows({ lookups, startIndex, endIndex, newWordIds, onOpen }: ResultRowsProps) {
  return lookups
    .slice(startIndex, endIndex)
    .map((lookup, index) => (
      <DictionaryRow
        key={index}
        lookup={lookup}
        isNewWord={newWordIds.has(lookup.wordId)}
        isFirst={lookup === lookups[0]}
        isLast={lookup === lookups.at(-1)}
        onOpen={onOpen}
      />
    ));
}

const useStyles = createThemedStyles((colors) => ({
  list: { position: "absolute", inset: 0, backgroundColor: colors.canvas },
  content: { ...screenStyles.column, paddingBottom: spacing.xl },
  count: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  hidden: { display: "none" },
}));
