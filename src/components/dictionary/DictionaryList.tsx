import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { uniq } from "es-toolkit/array/uniq";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { screenStyles } from "@/src/components/ui/Screen";
import type { BrowseSection } from "@/src/domain/dictionarySections";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useNewWordIds } from "@/src/hooks/useNewWords";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";
import { JumpBar } from "./JumpBar";
import { SectionHeader } from "./SectionHeader";
import { useDictionaryItems, type DictionaryItem } from "./useDictionaryItems";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

type Props = {
  browseSections: BrowseSection[];
  /** Null while the search box is empty. */
  searchResults: WordLookup[] | null;
  onOpen: (lookup: WordLookup) => void;
};

/** Browsing and searching share one list, so that a keystroke recycles rows and mounts none. */
export function DictionaryList({ browseSections, searchResults, onOpen }: Props) {
  const { t } = useTranslation();
  const newWordIds = useNewWordIds();
  const listRef = useRef<FlashListRef<DictionaryItem>>(null);
  const [visibleSection, setVisibleSection] = useState<BrowseSection>();
  useScrollToTop(listRef);

  const { items, isUpdating } = useDictionaryItems(browseSections, searchResults);
  const getLabel = (section: BrowseSection) =>
    section.kind === "letter" ? section.letter : t("common.unit", { number: section.unitNumber });
  const currentSection =
    browseSections.find((section) => section === visibleSection) ?? browseSections[0];

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [browseSections, searchResults]);

  function jumpTo(label: string) {
    const targetSection = browseSections.find((section) => getLabel(section) === label);
    const index = items.findIndex(({ section }) => section === targetSection);
    setVisibleSection(targetSection);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <View style={searchResults && styles.hidden}>
        <JumpBar
          labels={uniq(browseSections.map(getLabel))}
          currentLabel={currentSection && getLabel(currentSection)}
          onJump={jumpTo}
        />
      </View>
      <FlashList
        ref={listRef}
        aria-busy={isUpdating}
        data={items}
        getItemType={({ lookup }) => (lookup ? "word" : "header")}
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          const section = viewableItems[0]?.item.section;
          if (section && section.kind !== "results") setVisibleSection(section);
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyState
            pose="searching"
            title={t("dictionary.noMatchTitle")}
            message={t("dictionary.noMatchMessage")}
          />
        }
        renderItem={({ item: { section, lookup } }) =>
          lookup ? (
            <DictionaryRow
              lookup={lookup}
              isNewWord={newWordIds.has(lookup.wordId)}
              isFirst={lookup === section.lookups[0]}
              isLast={lookup === section.lookups.at(-1)}
              onOpen={onOpen}
            />
          ) : (
            <SectionHeader section={section} />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { ...screenStyles.column, paddingBottom: spacing.xl },
  hidden: { display: "none" },
});
