import { View } from "react-native";

import { Text } from "@/src/components/ui/Text";
import type { WordToken } from "@/src/domain/content";
import { useLessonTextStyle } from "@/src/hooks/useLessonTextStyle";
import type { Concealment } from "@/src/hooks/useRecitation";
import { createThemedStyles } from "@/src/theme/createThemedStyles";
import { radii } from "@/src/theme/metrics";
import { useFontScale } from "@/src/theme/useFontScale";

const LETTER_WIDTH_EM = 0.5;

type Props = {
  token: WordToken;
  concealment: Concealment;
};

/** A blank about as long as the word, after its first letter when that is the prompt. */
export function ConcealedWord({ token, concealment }: Props) {
  const styles = useStyles();
  const fontStyle = useLessonTextStyle().en;
  const visibleText = concealment === "initials" ? token.surface.charAt(0) : "";
  const fontScale = useFontScale();
  const fontSize = fontStyle.fontSize * fontScale;
  const lineHeight = fontStyle.lineHeight * fontScale;
  const blankWidth = (token.surface.length - visibleText.length) * fontSize * LETTER_WIDTH_EM;

  return (
    <View style={[styles.word, { minHeight: lineHeight }]}>
      <Text style={fontStyle}>{visibleText}</Text>
      <View style={[styles.blank, { width: blankWidth, marginBottom: lineHeight / 5 }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  word: { flexDirection: "row", alignItems: "flex-end" },
  blank: { height: 2, borderRadius: radii.pill, backgroundColor: colors.secondaryText },
}));
