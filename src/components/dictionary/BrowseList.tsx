import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { uniq } from "es-toolkit/array/uniq";
import { useLayoutEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { screenStyles } from "@/src/components/ui/Screen";
import type { BrowseSection } from "@/src/domain/dictionarySections";
import type { WordLookup } from "@/src/domain/wordLookup";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";
import { JumpBar } from "./JumpBar";
import { SectionHeader } from "./SectionHeader";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

/** An item without a lookup is its section's header. */
type ListItem = { section: BrowseSection; lookup?: WordLookup };

type Props = {
  sections: BrowseSection[];
  newWordIds: ReadonlySet<string>;
  onOpen: (lookup: WordLookup) => void;
};

export function BrowseList({ sections, newWordIds, onOpen }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const [visibleSection, setVisibleSection] = useState<BrowseSection>();
  useScrollToTop(listRef);

  const items = sections.flatMap(listItems);
  const getLabel = (section: BrowseSection) =>
    section.kind === "letter" ? section.letter : t("common.unit", { number: section.unitNumber });
  const currentSection = sections.find((section) => section === visibleSection) ?? sections[0];

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [sections]);

  function jumpTo(label: string) {
    const targetSection = sections.find((section) => getLabel(section) === label);
    const index = items.findIndex(({ section }) => section === targetSection);
    setVisibleSection(targetSection);
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <JumpBar
        labels={uniq(sections.map(getLabel))}
        currentLabel={currentSection && getLabel(currentSection)}
        onJump={jumpTo}
      />
      <FlashList
        ref={listRef}
        data={items}
        getItemType={({ lookup }) => (lookup ? "word" : "header")}
        maintainVisibleContentPosition={{ disabled: true }}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          const section = viewableItems[0]?.item.section;
          if (section) setVisibleSection(section);
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={styles.content}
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

function listItems(section: BrowseSection): ListItem[] {
  return [{ section }, ...section.lookups.map((lookup) => ({ section, lookup }))];
}

const styles = StyleSheet.create({
  content: { ...screenStyles.column, paddingBottom: spacing.xl },
});
