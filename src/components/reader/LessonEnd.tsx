import ArrowRight from "lucide-react-native/icons/arrow-right";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AdSlot } from "@/src/components/ads/AdSlot";
import { Oriole } from "@/src/components/art/Oriole";
import { Chip } from "@/src/components/ui/Chip";
import { Text } from "@/src/components/ui/Text";
import type { Lesson } from "@/src/domain/content";
import { getLessonPercent } from "@/src/domain/lessonProgress";
import { useBook } from "@/src/hooks/useBook";
import { useLessonProgress } from "@/src/hooks/useLessonProgress";
import { useOpenLesson } from "@/src/hooks/useOpenLesson";
import { useIsLessonLocked, useSetting } from "@/src/hooks/useSettings";
import { spacing } from "@/src/theme/metrics";
import { useUnitColors } from "@/src/theme/useTheme";

type Props = { lesson: Lesson };

export function LessonEnd({ lesson }: Props) {
  const { t } = useTranslation();
  const { lessons } = useBook();
  const isComplete = getLessonPercent(lesson, useLessonProgress(lesson.id)) === 100;
  const nextLesson = lessons[lessons.indexOf(lesson) + 1];

  return (
    <View style={styles.container}>
      <AdSlot />
      <View style={styles.ending}>
        <Oriole pose={isComplete ? "cheering" : "reading"} size={72} />
        <Text variant="label" isSecondary>
          {t(isComplete ? "reader.lessonComplete" : "reader.lessonEnd")}
        </Text>
        {nextLesson && <NextLessonButton lesson={nextLesson} />}
      </View>
    </View>
  );
}

function NextLessonButton({ lesson }: Props) {
  const { t } = useTranslation();
  const openLesson = useOpenLesson();
  const unitColors = useUnitColors(lesson.unit);
  const isLocked = useIsLessonLocked(lesson);
  const title = useSetting("readingMode") === "zh" ? lesson.titleZh : lesson.title;

  return (
    <Chip
      icon={isLocked ? Lock : ArrowRight}
      label={t("reader.nextLesson", { title })}
      colors={{ background: unitColors.soft, foreground: unitColors.strong }}
      onPress={() => openLesson(lesson)}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom padding keeps the last control clear of the button that returns to the sentence.
  container: { paddingHorizontal: spacing.sm, paddingTop: spacing.lg, paddingBottom: 64 },
  ending: { alignItems: "center", gap: spacing.xs, marginTop: spacing.lg },
});
