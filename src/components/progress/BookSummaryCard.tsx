import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { ProgressRing } from "@/src/components/ui/ProgressRing";
import { Text } from "@/src/components/ui/Text";
import type { ProgressByLessonId } from "@/src/domain/lessonProgress";
import { summarizeBook } from "@/src/domain/progressSummary";
import { getStudyMinutes } from "@/src/domain/studyTime";
import { useBook } from "@/src/hooks/useBook";
import { spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { useTheme } from "@/src/theme/useTheme";

type Props = { progressByLessonId: ProgressByLessonId; totalSeconds: number };

export function BookSummaryCard({ progressByLessonId, totalSeconds }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isTablet, isLandscapePhone } = useLayout();
  const { lessons } = useBook();
  const { percent, finishedLessonCount } = summarizeBook(lessons, progressByLessonId);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t("progress.bookPercent", { percent })}>
        <ProgressRing percent={percent} size={108} strokeWidth={11} color={colors.brand}>
          <Text variant="title" maxFontSizeMultiplier={1.2}>{`${percent}%`}</Text>
        </ProgressRing>
      </View>
      <View style={[styles.totals, (isTablet || isLandscapePhone) && styles.totalsRow]}>
        <Total
          label={t("progress.totalTime")}
          value={getStudyMinutes(totalSeconds)}
          suffix={t("progress.minuteUnit")}
        />
        <Total
          label={t("progress.lessonsFinished")}
          value={finishedLessonCount}
          suffix={t("progress.ofLessonCount", { count: lessons.length })}
        />
      </View>
    </Card>
  );
}

function Total({ label, value, suffix }: { label: string; value: number; suffix: string }) {
  return (
    <View accessible role="group" aria-label={`${label} ${value} ${suffix}`}>
      <Text variant="caption" isSecondary>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text variant="display">{value}</Text>
        <Text variant="caption" isSecondary>
          {suffix}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.xl },
  totals: { flex: 1, gap: spacing.xxs },
  totalsRow: { flexDirection: "row", justifyContent: "space-evenly" },
  valueRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", gap: spacing.xs },
});
