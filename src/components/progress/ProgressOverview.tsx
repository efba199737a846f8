import { StyleSheet, View } from "react-native";

import type { ProgressData } from "@/src/hooks/useProgressData";
import { spacing } from "@/src/theme/metrics";

import { BookSummaryCard } from "./BookSummaryCard";
import { FirstDayCard } from "./FirstDayCard";
import { RecentDaysCard } from "./RecentDaysCard";
import { TodayCard } from "./TodayCard";

type Props = { data: ProgressData };

export function ProgressOverview({ data }: Props) {
  const { progressByLessonId, totalSeconds, recentDays, todaySummary } = data;
  const isFirstDay =
    totalSeconds === 0 && progressByLessonId.size === 0 && todaySummary.testedWordCount === 0;

  if (isFirstDay) return <FirstDayCard />;
  return (
    <View style={styles.cards}>
      <BookSummaryCard progressByLessonId={progressByLessonId} totalSeconds={totalSeconds} />
      <RecentDaysCard days={recentDays} />
      <TodayCard summary={todaySummary} seconds={recentDays.at(-1)?.seconds ?? 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
