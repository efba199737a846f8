import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CharacterAvatar } from "@/src/components/art/CharacterAvatar";
import { Oriole } from "@/src/components/art/Oriole";
import { DeferredContent } from "@/src/components/ui/DeferredContent";
import { Highlight } from "@/src/components/ui/Highlight";
import { Text } from "@/src/components/ui/Text";
import type { Sentence } from "@/src/domain/content";
import { useBook } from "@/src/hooks/useBook";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import { radii, spacing } from "@/src/theme/metrics";
import { useLayout } from "@/src/theme/useLayout";
import { lightTheme, ThemeContext, useUnitColors } from "@/src/theme/useTheme";

type Props = {
  sentence: Sentence;
  isHighlighted: boolean;
  isTranslationVisible: boolean;
  /** The English line. Without it, the translation takes its size. */
  children?: ReactNode;
};

/** A sentence's speaker, highlight and translation. */
export function SentenceFrame({ sentence, isHighlighted, isTranslationVisible, children }: Props) {
  const book = useBook();
  const unitColors = useUnitColors(book.getLesson(sentence.lessonId).unit);
  const textStyle = useLessonTextStyle();
  const { isCompact } = useLayout();
  const hasSpeakers = book.getSentences(sentence.lessonId).some(({ speakerId }) => speakerId);

  return (
    <Highlight
      style={[
        styles.frame,
        isCompact && styles.compactFrame,
        isHighlighted && { backgroundColor: unitColors.soft },
      ]}
    >
      {hasSpeakers && <Speaker sentence={sentence} />}
      <View style={styles.lines}>
        {children}
        {isTranslationVisible && (
          <Text
            isSecondary={Boolean(children)}
            color={isHighlighted ? unitColors.strong : undefined}
            style={children ? textStyle.zh : textStyle.en}
          >
            {sentence.zh}
          </Text>
        )}
      </View>
    </Highlight>
  );
}

/** The mascot stands for the narrator. Like the characters, it is the same in both themes. */
function Speaker({ sentence }: Pick<Props, "sentence">) {
  const book = useBook();
  const { isCompact, isTablet } = useLayout();
  const phoneSize = isCompact ? 28 : 34;
  const size = isTablet ? 42 : phoneSize;

  return (
    <View style={[styles.speaker, { width: size, height: size }]}>
      <DeferredContent>
        {sentence.speakerId ? (
          <CharacterAvatar face={book.getCharacter(sentence.speakerId).face} size={size} />
        ) : (
          <ThemeContext value={lightTheme}>
            <Oriole size={size * 0.76} />
          </ThemeContext>
        )}
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: "row", gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  compactFrame: { gap: spacing.sm, padding: spacing.sm, borderRadius: radii.md },
  speaker: {
    borderRadius: radii.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: lightTheme.colors.brandSoft,
  },
  lines: { flex: 1, gap: spacing.xxs, minHeight: 32 },
});
