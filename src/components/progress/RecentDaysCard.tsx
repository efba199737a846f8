import { sumBy } from "es-toolkit/math/sumBy";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Text } from "@/src/components/ui/Text";
import { getStudyMinutes, type StudyDay } from "@/src/domain/studyTime";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

import { CardHeader } from "./CardHeader";

const WEEKDAY_KEYS = ["sun", "mon", "tue", "wed", "thu", "fri", "sat"] as const;
const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;
/** Keeps one minute from filling the chart in a quiet week. */
const MIN_SCALE_MINUTES = 10;

type Props = { days: StudyDay[] };

export function RecentDaysCard({ days }: Props) {
  const { t } = useTranslation();
  const scaleMinutes = Math.max(
    MIN_SCALE_MINUTES,
    ...days.map((day) => getStudyMinutes(day.seconds)),
  );

  return (
    <Card style={styles.card}>
      <CardHeader title={t("progress.recentDays")} seconds={sumBy(days, (day) => day.seconds)} />
      <View style={styles.chart}>
        {days.map((day, index) => (
          <DayBar
            key={day.dayStart}
            day={day}
            isToday={index === days.length - 1}
            scaleMinutes={scaleMinutes}
          />
        ))}
      </View>
    </Card>
  );
}

type DayBarProps = { day: StudyDay; isToday: boolean; scaleMinutes: number };

function DayBar({ day, isToday, scaleMinutes }: DayBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { tint } = useUnitColors(1);
  const minutes = getStudyMinutes(day.seconds);
  const weekdayKey = WEEKDAY_KEYS[new Date(day.dayStart).getDay()]!;
  const name = isToday ? t("progress.today") : t(`progress.weekdays.${weekdayKey}`);
  const barColor = isToday ? colors.brand : tint;
  const barStyle = {
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / scaleMinutes),
    backgroundColor: minutes === 0 ? colors.divider : barColor,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${name} ${t("common.minutes", { count: minutes })}`}
      style={styles.day}
    >
      <Text variant="caption" isSecondary={!isToday} maxFontSizeMultiplier={1.2}>
        {minutes}
      </Text>
      <View style={[styles.bar, barStyle]} />
      <Text variant="tag" isSecondary={!isToday} maxFontSizeMultiplier={1} numberOfLines={1}>
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chart: { flexDirection: "row", alignItems: "flex-end", marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: "center", gap: spacing.xs },
  bar: { width: "80%", maxWidth: 56, borderRadius: radii.sm },
});
