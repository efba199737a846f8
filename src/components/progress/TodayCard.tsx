import type { LucideIcon } from "lucide-react-native";
import Headphones from "lucide-react-native/icons/headphones";
import ListChecks from "lucide-react-native/icons/list-checks";
import PencilLine from "lucide-react-native/icons/pencil-line";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "@/src/components/ui/Card";
import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import type { DaySummary, HeardLesson } from "@/src/domain/progressSummary";
import type { AttemptKind } from "@/src/domain/records";
import { useStudyTimeLabel } from "@/src/hooks/useStudyTime";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { REDUCED_MAX_FONT_SCALE } from "@/src/theme/typography";
import { useTheme } from "@/src/theme/useTheme";

import { CardHeader } from "./CardHeader";

const PRACTICE_ICONS: Record<AttemptKind, LucideIcon> = {
  test: ListChecks,
  spelling: PencilLine,
  cloze: TextCursorInput,
};

type Props = { summary: DaySummary; seconds: number };

export function TodayCard({ summary, seconds }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { heardLessons, practiceResults, testedWordCount, correctCount } = summary;

  return (
    <Card style={styles.card}>
      <CardHeader title={t("progress.today")} seconds={seconds} />
      {heardLessons.length + practiceResults.length === 0 ? (
        <Text isSecondary>{t("progress.todayEmpty")}</Text>
      ) : (
        <View style={styles.counters}>
          <Counter label={t("progress.lessonsHeard")} value={heardLessons.length} />
          <Counter label={t("progress.wordsTested")} value={testedWordCount} />
          <Counter label={t("progress.rightAnswers")} value={correctCount} />
        </View>
      )}
      {heardLessons.map((heardLesson) => (
        <HeardLessonRow key={heardLesson.lesson.id} {...heardLesson} />
      ))}
      {practiceResults.map(({ kind, ...counts }) => (
        <ActivityRow
          key={kind}
          icon={PRACTICE_ICONS[kind]}
          title={t(`progress.attemptKinds.${kind}`)}
          result={t("progress.rightOfTotal", counts)}
        />
      ))}
    </Card>
  );
}

function Counter({ label, value }: { label: string; value: number }) {
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${label} ${value}`} style={styles.counter}>
      <Text variant="title">{value}</Text>
      <Text
        variant="caption"
        isSecondary
        maxFontSizeMultiplier={REDUCED_MAX_FONT_SCALE}
        style={styles.counterLabel}
      >
        {label}
      </Text>
    </View>
  );
}

function HeardLessonRow({ lesson, seconds }: HeardLesson) {
  return <ActivityRow icon={Headphones} title={lesson.title} result={useStudyTimeLabel(seconds)} />;
}

type ActivityRowProps = { icon: LucideIcon; title: string; result: string };

function ActivityRow({ icon, title, result }: ActivityRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="group" aria-label={`${title}, ${result}`} style={styles.activity}>
      <Icon icon={icon} size={18} color={colors.secondaryText} />
      <Text variant="label" style={styles.activityTitle}>
        {title}
      </Text>
      <Text variant="caption" isSecondary>
        {result}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  counters: { flexDirection: "row", gap: spacing.sm },
  counter: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  counterLabel: { textAlign: "center" },
  activity: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  activityTitle: { flex: 1 },
}));
