import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/src/components/ui/IconButton";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useBook } from "@/src/hooks/useBook";
import { useOpenLesson } from "@/src/hooks/useOpenLesson";
import { useLessonPlayer, usePlayerState } from "@/src/hooks/usePlayer";
import { useSetting } from "@/src/hooks/useSettings";
import { MAX_COLUMN_WIDTH, MIN_TOUCH_TARGET, radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

import { PlayButton } from "./PlayButton";

export function MiniPlayer() {
  const sentenceId = usePlayerState((state) => (state.status === "idle" ? null : state.sentenceId));
  return sentenceId && <ActiveMiniPlayer sentenceId={sentenceId} />;
}

function ActiveMiniPlayer({ sentenceId }: { sentenceId: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const book = useBook();
  const sentence = book.getSentence(sentenceId);
  const lesson = book.getLesson(sentence.lessonId);
  const unitColors = useUnitColors(lesson.unit);
  const status = usePlayerState((state) => state.status);
  const { toggle, stop } = useLessonPlayer();
  const openLesson = useOpenLesson();
  const isChinese = useSetting("readingMode") === "zh";
  const text = isChinese ? sentence.zh : sentence.en;
  const title = isChinese ? lesson.titleZh : lesson.title;

  return (
    <View style={styles.container}>
      <View style={[styles.player, { backgroundColor: unitColors.player }]}>
        <Touchable
          aria-label={t("player.openLesson", { text, title })}
          onPress={() => openLesson(lesson)}
          style={styles.texts}
        >
          <Text variant="label" color={colors.onPlayer} numberOfLines={1}>
            {text}
          </Text>
          <Text variant="caption" color={colors.onPlayer} numberOfLines={1}>
            {title}
          </Text>
        </Touchable>
        <PlayButton
          status={status}
          size={MIN_TOUCH_TARGET}
          color={colors.onPlayer}
          onPress={toggle}
        />
        <IconButton icon={X} color={colors.onPlayer} label={t("player.stop")} onPress={stop} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: MAX_COLUMN_WIDTH,
    alignSelf: "center",
    padding: spacing.sm,
  },
  player: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.md,
  },
  texts: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.sm },
});
