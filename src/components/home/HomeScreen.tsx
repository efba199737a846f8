import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { chunk } from "es-toolkit/array/chunk";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AdSlot } from "@/src/components/ads/AdSlot";
import { Button } from "@/src/components/ui/Button";
import { EmptyState } from "@/src/components/ui/EmptyState";
import { Screen } from "@/src/components/ui/Screen";
import type { Lesson, Unit } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";
import { useFavouriteLessonIds } from "@/src/hooks/useFavourites";
import { spacing } from "@/src/theme/metrics";

import { ContinueCard } from "./ContinueCard";
import { HomeHeader } from "./HomeHeader";
import { LessonFilter } from "./LessonFilter";
import { UnitCard } from "./UnitCard";

const MIN_UNIT_CARD_WIDTH = 370;

type UnitSection = { unit: Unit; lessons: Lesson[] };

export function HomeScreen() {
  const { t } = useTranslation();
  const book = useBook();
  const favouriteLessonIds = useFavouriteLessonIds() ?? [];
  const [isFavouritesOnly, setIsFavouritesOnly] = useState(false);
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_UNIT_CARD_WIDTH));
  const listRef = useRef<FlashListRef<UnitSection[]>>(null);
  useScrollToTop(listRef);

  const lessons = isFavouritesOnly
    ? book.lessons.filter((lesson) => favouriteLessonIds.includes(lesson.id))
    : book.lessons;
  const sections = book.info.units
    .map((unit) => ({ unit, lessons: lessons.filter((lesson) => lesson.unit === unit.number) }))
    .filter((section) => section.lessons.length > 0);

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={chunk(sections, columnCount)}
        maintainVisibleContentPosition={NO_POSITION_CORRECTION}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <HomeHeader />
            <ContinueCard />
            <LessonFilter
              isFavouritesOnly={isFavouritesOnly}
              favouriteCount={favouriteLessonIds.length}
              onChange={setIsFavouritesOnly}
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            pose="searching"
            title={t("home.noFavouritesTitle")}
            message={t("home.noFavouritesMessage")}
          >
            <Button label={t("home.showAllLessons")} onPress={() => setIsFavouritesOnly(false)} />
          </EmptyState>
        }
        renderItem={({ item: rowSections, index: rowIndex }) => (
          <>
            <View style={styles.row}>
              {Array.from({ length: columnCount }, (_value, columnIndex) => {
                const section = rowSections[columnIndex];
                return (
                  <View key={columnIndex} style={styles.cell}>
                    {section && <UnitCard {...section} isReviewVisible={!isFavouritesOnly} />}
                  </View>
                );
              })}
            </View>
            {rowIndex === 0 && <AdSlot style={styles.ad} />}
          </>
        )}
      />
    </Screen>
  );
}

const NO_POSITION_CORRECTION = { disabled: true };

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  row: { flexDirection: "row", gap: spacing.lg, marginBottom: spacing.lg },
  cell: { flex: 1 },
  ad: { marginBottom: spacing.lg },
});
