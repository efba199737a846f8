import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { uniq } from "es-toolkit/array/uniq";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { EmptyState } from "@/src/components/ui/EmptyState";
import { screenStyles } from "@/src/components/ui/Screen";
import type { BrowseSection, DictionarySection } from "@/src/domain/dictionarySections";
import type { WordLookup } from "@/src/domain/wordLookup";
import { useNewWordIds } from "@/src/hooks/useNewWords";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";
import { JumpBar } from "./JumpBar";
import { SectionHeader } from "./SectionHeader";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };
/** Every row that is drawn off screen is drawn again on each keystroke. */
const SEARCH_DRAW_DISTANCE = 70;

/** An item without a lookup is its section's header. */
type ListItem = { section: DictionarySection; lookup?: WordLookup };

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
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [visibleSection, setVisibleSection] = useState<BrowseSection>();
  useScrollToTop(listRef);

  const browseItems = browseSections.flatMap(listItems);
  const items = searchResults
    ? listItems({ kind: "results", lookups: searchResults })
    : browseItems;
  const getLabel = (section: BrowseSection) =>
    section.kind === "letter" ? section.letter : t("common.unit", { number: section.unitNumber });
  const currentSection =
    browseSections.find((section) => section === visibleSection) ?? browseSections[0];

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [browseSections, searchResults]);

  function jumpTo(label: string) {
    const targetSection = browseSections.find((section) => getLabel(section) === label);
    const index = browseItems.findIndex(({ section }) => section === targetSection);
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
        data={items}
        getItemType={({ lookup }) => (lookup ? "word" : "header")}
        drawDistance={searchResults ? SEARCH_DRAW_DISTANCE : undefined}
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

function listItems(section: DictionarySection): ListItem[] {
  if (section.lookups.length === 0) return [];
  return [{ section }, ...section.lookups.map((lookup) => ({ section, lookup }))];
}

const styles = StyleSheet.create({
  content: { ...screenStyles.column, paddingBottom: spacing.xl },
  hidden: { display: "none" },
});
