import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { sortBy } from "es-toolkit/array/sortBy";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CardCell } from "@/src/components/ui/CardCell";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen, screenStyles } from "@/src/components/ui/Screen";
import { ScreenTitle } from "@/src/components/ui/ScreenTitle";
import { SegmentedControl } from "@/src/components/ui/SegmentedControl";
import type { Lesson } from "@/src/domain/content";
import type { NewWord } from "@/src/domain/records";
import { useBook } from "@/src/hooks/useBook";
import { useDelayedValue } from "@/src/hooks/useDelayedValue";
import { useNewWords } from "@/src/hooks/useNewWords";
import { useProgressData } from "@/src/hooks/useProgressData";
import { spacing } from "@/src/theme/metrics";

import { LessonListItem } from "./LessonListItem";
import { LessonProgressRow } from "./LessonProgressRow";
import { ProgressOverview } from "./ProgressOverview";
import { WordProgressRow } from "./WordProgressRow";

const LIST_NAMES = ["lessons", "newWords"] as const;
/** The rows that a phone shows under the overview. The others follow a frame later. */
const FIRST_ROW_COUNT = 2;

type Item = Lesson | NewWord;

export function ProgressScreen() {
  const { t } = useTranslation();
  const { lessons } = useBook();
  const data = useProgressData();
  const newWords = useNewWords();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>("lessons");
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const isReady = data !== undefined;
  const selectedItems = listName === "lessons" ? lessons : sortBy(newWords ?? [], ["mastery"]);
  const rowCount = useDelayedValue(Infinity, FIRST_ROW_COUNT);
  const items: Item[] = isReady ? selectedItems.slice(0, rowCount) : [];

  const header = (
    <View style={screenStyles.column}>
      <ScreenTitle title={t("progress.title")} />
      {isReady && (
        <>
          <ProgressOverview data={data} />
          <View style={[styles.switcher, listName === "newWords" && styles.switcherAboveCard]}>
            <SegmentedControl
              label={t("progress.details")}
              values={LIST_NAMES}
              selectedValue={listName}
              getLabel={(name) => t(`progress.lists.${name}`)}
              onChange={setListName}
            />
          </View>
          {listName === "newWords" && newWords?.length === 0 && (
            <EmptyState
              pose="searching"
              title={t("progress.noNewWordsTitle")}
              message={t("progress.noNewWordsMessage")}
            />
          )}
        </>
      )}
    </View>
  );

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (isNewWord(item) ? `word/${item.wordId}` : `lesson/${item.id}`)}
        getItemType={(item) => (isNewWord(item) ? "word" : "lesson")}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) => (
          <View style={screenStyles.column}>
            {isNewWord(item) ? (
              <CardCell isFirst={index === 0} isLast={index === items.length - 1}>
                <WordProgressRow newWord={item} />
              </CardCell>
            ) : (
              <LessonListItem lesson={item}>
                <LessonProgressRow lesson={item} />
              </LessonListItem>
            )}
          </View>
        )}
      />
    </Screen>
  );
}

function isNewWord(item: Item): item is NewWord {
  return "wordId" in item;
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
  switcher: { marginTop: spacing.md },
  switcherAboveCard: { marginBottom: spacing.sm },
});
