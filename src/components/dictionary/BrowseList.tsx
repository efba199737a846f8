import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { uniq } from "es-toolkit";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { DictionarySection } from "@/src/domain/dictionarySections";
import type { WordLookup } from "@/src/domain/wordLookup";
import { spacing } from "@/src/theme/metrics";

import { DictionaryRow } from "./DictionaryRow";
import { JumpBar } from "./JumpBar";
import { SectionHeader } from "./SectionHeader";

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 50, minimumViewTime: 50 };

/** An item without a lookup is its section's header. */
type BrowseItem = { section: DictionarySection; lookup?: WordLookup };

type Props = { sections: DictionarySection[]; onOpen: (lookup: WordLookup) => void };

export function BrowseList({ sections, onOpen }: Props) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<BrowseItem>>(null);
  const [currentLabel, setCurrentLabel] = useState<string>();
  useScrollToTop(listRef);

  const items = sections.flatMap((section): BrowseItem[] => [
    { section },
    ...section.lookups.map((lookup) => ({ section, lookup })),
  ]);
  const getLabel = (section: DictionarySection) =>
    section.kind === "letter" ? section.letter : t("common.unit", { number: section.unitNumber });
  const labels = uniq(sections.map(getLabel));

  async function jumpTo(label: string) {
    setCurrentLabel(label);
    const targetSection = sections.find((section) => getLabel(section) === label);
    const index = items.findIndex(({ section }) => section === targetSection);
    await listRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <>
      <JumpBar labels={labels} currentLabel={currentLabel ?? labels[0]} onJump={jumpTo} />
      <FlashList
        ref={listRef}
        data={items}
        getItemType={({ lookup }) => (lookup ? "word" : "header")}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems: [firstVisible] }) => {
          if (firstVisible) setCurrentLabel(getLabel(firstVisible.item.section));
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        renderItem={({ item: { section, lookup } }) =>
          lookup ? (
            <DictionaryRow
              lookup={lookup}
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
  content: { paddingBottom: spacing.xl },
});
