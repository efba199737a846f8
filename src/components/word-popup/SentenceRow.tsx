import ChevronRight from "lucide-react-native/icons/chevron-right";
import Lock from "lucide-react-native/icons/lock";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/src/components/ui/Icon";
import { Text } from "@/src/components/ui/Text";
import { Touchable } from "@/src/components/ui/Touchable";
import { useAccentColors } from "@/src/components/word/useAccentColors";
import { isWordToken, type Sentence, type Token } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii, spacing } from "@/src/theme/metrics";
import { useTheme, useUnitColors } from "@/src/theme/useTheme";

type Props = {
  sentence: Sentence;
  /** The word or phrase to mark. */
  wordId: string;
  /** A locked row is not a button. */
  isLocked: boolean;
  onPress: () => void;
};

export function SentenceRow({ sentence, wordId, isLocked, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const book = useBook();
  const lesson = book.getLesson(sentence.lessonId);
  const unitColors = useUnitColors(lesson.unit);
  const accentColors = useAccentColors();
  const isMarked = (token: Token) =>
    isWordToken(token) && (token.wordId === wordId || token.phraseId === wordId);
  const origin = isLocked ? t("common.locked") : t("common.unit", { number: lesson.unit });

  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="tag" color={isLocked ? colors.secondaryText : unitColors.main}>
          {`${origin} · ${lesson.title}`}
        </Text>
        <Text>
          {book.getTokens(sentence.id).map((token) => (
            <Fragment key={token.index}>
              {isMarked(token) ? (
                <Text color={accentColors.main} style={styles.mark}>
                  {token.surface}
                </Text>
              ) : (
                token.surface
              )}
              {token.hasTrailingSpace && " "}
            </Fragment>
          ))}
        </Text>
        <Text variant="caption" isSecondary>
          {sentence.zh}
        </Text>
      </View>
      <Icon icon={isLocked ? Lock : ChevronRight} size={20} color={colors.secondaryText} />
    </>
  );

  return isLocked ? (
    <View accessible style={styles.row}>
      {content}
    </View>
  ) : (
    <Touchable onPress={onPress} style={[styles.row, styles.openRow]}>
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  openRow: { backgroundColor: colors.inset, borderColor: colors.inset },
  texts: { flex: 1, gap: spacing.xxs },
  mark: { fontWeight: "800" },
}));
